import { millisecondsInDay } from "date-fns/constants";

import { LIMITS } from "@/domain/limits";
import { readTrash } from "@/libs/database/trash";
import { readUnchangedSince } from "@/libs/sync/ledger";

import type { AppThunk } from "../root";
import { eraseFromTrash } from "../trash/actions";

/** Erases what the server has seen lie in the Trash, untouched, for 30 days. No device's clock has a say in it. */
export const purgeTrashByServerClock =
  (serverNow: number): AppThunk =>
  async (_dispatch, _getState, { library }) => {
    await library.write("upkeep", async (tx) => {
      const expired = new Set(
        await readUnchangedSince(tx, await readTrash(tx), serverNow - LIMITS.trashDays * millisecondsInDay)
      );
      if (expired.size > 0) await eraseFromTrash(tx, ({ id }) => expired.has(id));
    });
  };
