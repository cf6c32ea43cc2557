import { hasExpired, isClockInDoubt } from "@/domain/trash";

import type { AppThunk } from "../root";
import { eraseFromTrash } from "./actions";

const CHECKED_AT = "trashCheckedAt";

/** Erases what has been in the Trash for 30 days at a time that can be trusted: the server's, or one the user agreed to. */
export const purgeTrashAt =
  (trustedNow: number): AppThunk =>
  async (_dispatch, _getState, { library }) => {
    await library.write("upkeep", async (tx) => {
      await eraseFromTrash(tx, ({ deletedAt }) => hasExpired(deletedAt, trustedNow));
      await tx.setDeviceValue(CHECKED_AT, trustedNow);
    });
  };

/** Purges by the device's clock, unless that may have jumped. What has expired then stays, and the Trash asks. */
export const purgeTrashByDeviceClock =
  (): AppThunk =>
  async (dispatch, _getState, { library, now }) => {
    const checkedAt = await library.read((reader) => reader.deviceValue<number>(CHECKED_AT));
    if (!isClockInDoubt(checkedAt ?? now(), now())) await dispatch(purgeTrashAt(now()));
  };
