import { Refusal } from "../refusal";

export class NotABackup extends Refusal {
  /** `reason` is in the user's words. */
  constructor(readonly reason: string) {
    super("backup.invalid.message", { reason });
  }
}
