import pLimit, { type LimitFunction } from "p-limit";

import type { Library } from "@/libs/database";

import type { AppThunk } from "../root";

/** Gives a wrapper under which thunks run one at a time. */
export function takingTurns(): (work: AppThunk) => AppThunk {
  const queues = new WeakMap<Library, LimitFunction>();
  return (work) =>
    (dispatch, _getState, { library }) => {
      const queue = queues.get(library) ?? pLimit(1);
      queues.set(library, queue);
      return queue(() => dispatch(work));
    };
}
