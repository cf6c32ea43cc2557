/**
 * Runs `work` one at a time. All calls made during a run share one further run, so each call's promise settles with
 * a run that began after it.
 */
export function coalesce<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;

  return () => {
    if (waiting) return waiting;
    const start = (): Promise<Result> => {
      waiting = undefined;
      return work();
    };
    last = waiting = last.then(start, start);
    return waiting;
  };
}
