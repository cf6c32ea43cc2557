export const TRIES = 5;
const WAIT_MS = 60_000;

/** The wait is kept as what is left of it and never as a time of day, so that changing the clock does not end it. */
export interface Tries {
  wrong: number;
  waitMs: number;
}

export const NO_TRIES: Tries = { wrong: 0, waitMs: 0 };

export const afterWrongTry = ({ wrong }: Tries): Tries =>
  wrong + 1 < TRIES ? { wrong: wrong + 1, waitMs: 0 } : { wrong: 0, waitMs: WAIT_MS };

export const afterWaiting = (tries: Tries, ms: number): Tries => ({ ...tries, waitMs: Math.max(0, tries.waitMs - ms) });
