import type { Storage } from "redux-persist";

import type { Billing } from "../billing";
import type { Sql } from "../database";
import type { CloudSettings } from "../firebase/settings";
import type { MediaStore } from "../media";
import type { Notifier } from "../notifier/types";

/** What the app takes from the device, and what a setting or a test may put something else in place of. */
export interface Adapters {
  now(): number;
  newId(): string;
  getHardwareId(): Promise<string | null>;
  openDatabase(): Promise<Sql>;
  /** Small device state only: Android cannot read a value of over 2 MB back from it. */
  keyValues: Storage;
  media: MediaStore;
  notifier: Notifier;
  /** Null in a build with no Firebase project. */
  cloud: CloudSettings | null;
  /** Null in a build that takes no purchases. */
  billing: Billing | null;
}
