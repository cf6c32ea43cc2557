import { createAction } from "@reduxjs/toolkit";

import { changesOf, type RecordOf, type RecordType } from "@/domain/records";
import type { Commit } from "@/libs/database";

/** Dispatched for every commit, whoever made it. Slices that mirror records listen to this. */
export const committed = createAction<Commit>("library/committed");

export function updatesOf<T extends RecordType>(type: T, commit: Commit): [string, RecordOf<T> | null][] {
  return changesOf(type, commit.changes).map(({ id, after }) => [id, after]);
}
