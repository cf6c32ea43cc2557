import type { UnknownAction } from "@reduxjs/toolkit";

import { StorageFault } from "@/libs/database";
import { explain } from "@/libs/i18n";

import { libraryFailed, noticeShown } from "./slice";

/** Tells the user what went wrong. */
export function reportFailure(error: unknown): UnknownAction {
  if (error instanceof StorageFault && error.kind === "damaged") return libraryFailed(error.kind);
  return noticeShown({ text: explain(error) });
}
