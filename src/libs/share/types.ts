import type { SharedWords } from "@/domain/share/words";

import type { LocalFile } from "../files/file";

/** What another app, a drop or a paste hands over, as it came. */
export interface Incoming extends SharedWords {
  files?: readonly LocalFile[];
}

/** A share that the system holds for the app. */
export interface WaitingShare {
  /** The same until it is cleared, so that a restart in between does not take it twice. */
  id: string;
  read(): Promise<Incoming>;
  clear(): Promise<unknown>;
}
