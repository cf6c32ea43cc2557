import type { Storage } from "redux-persist";

import type { Sql } from "../database";

/** What the app takes from the device, and what a setting or a test may put something else in place of. */
export interface Adapters {
  now(): number;
  newId(): string;
  openDatabase(): Promise<Sql>;
  /** Small device state only: Android cannot read a value of over 2 MB back from it. */
  keyValues: Storage;
}
