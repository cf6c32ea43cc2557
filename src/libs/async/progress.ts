export interface Progress {
  step: "preparing" | "notes" | "files" | "checking" | "finishing";
  /** From 0 to 1 within the step, where it is known. */
  done?: number;
}

/** Hears how far the work is. To cancel, throw. "finishing" is the last call, after which nothing can be cancelled. */
export type Report = (progress: Progress) => void;

/** Starts a step, and gives the function that counts a part of `total` as done. */
export function begin(report: Report, step: Progress["step"], total: number): (amount: number) => void {
  let done = 0;
  report({ step, done });
  return (amount) => report({ step, done: Math.min(1, (done += amount) / (total || 1)) });
}
