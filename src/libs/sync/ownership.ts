import { nextStamp, type RecordKey } from "@/domain/records";
import { BEFORE_SIGN_IN_TIME } from "@/domain/sync/merge";

import { selectJson, type Reader, type Transaction } from "../database";

const OWNER = "syncOwner";
export const LAST_SYNC = "lastSyncAt";

/** The account that the library was last synced with. Its cursors, revisions and queue mean nothing to another. */
export const readOwner = (reader: Reader): Promise<string | undefined> => reader.deviceValue(OWNER);

/** Forgets all that was known of the server, so that every record counts as held only here. */
export async function forgetServer(tx: Transaction): Promise<void> {
  for (const table of ["sync_bases", "sync_wanted", "sync_blobs", "sync_cursors", "outbox"])
    await tx.run(`DELETE FROM ${table}`);
  // What was deleted in one account must not be deleted in the next.
  await tx.run("DELETE FROM records WHERE data IS NULL");
  await tx.run("INSERT INTO outbox (type, id) SELECT type, id FROM records");
  await tx.setDeviceValue(LAST_SYNC, undefined);
}

/** Stamps this device's passcode as set before the sign-in, so that `merge` prefers the account's. */
export async function backdatePasscode(tx: Transaction): Promise<void> {
  const passcode = await tx.entry("settings", "passcodeHash");
  if (!passcode?.value) return;
  // A new id keeps the stamp distinct from one that this device made at an earlier sign-in.
  const content = nextStamp({}, { deviceId: tx.newId(), now: BEFORE_SIGN_IN_TIME });
  await tx.put([{ ...passcode, stamps: { content } }], { queue: true });
  // The server refuses a push from revision 0, which forces a merge.
  await tx.run("UPDATE sync_bases SET rev = 0 WHERE type = ? AND id = ?", passcode.type, passcode.id);
}

/** Hands the library to an account, which gets a copy of all that it holds. */
export async function giveLibrary(tx: Transaction, uid: string): Promise<void> {
  await forgetServer(tx);
  await backdatePasscode(tx);
  await tx.setDeviceValue(OWNER, uid);
}

/** Empties the library on this device alone: no tombstone stays that a server could hear of. */
export async function emptyLibrary(tx: Transaction): Promise<void> {
  await tx.run("DELETE FROM records WHERE type = 'versions'");
  await tx.run("DELETE FROM refs");
  const keys = await selectJson<RecordKey>(tx, "SELECT json_object('type', type, 'id', id) AS json FROM records");
  await tx.apply(keys.map((key) => ({ ...key, value: null })));
  await forgetServer(tx);
  await tx.setDeviceValue(OWNER, undefined);
}

/** Gives the library to an account that signs in. False if it holds another account's records: the user must choose. */
export async function claimLibrary(tx: Transaction, uid: string): Promise<boolean> {
  const owner = await readOwner(tx);
  if (owner === uid) return true;
  if (owner !== undefined) {
    const held = await tx.select("SELECT 1 FROM records WHERE type != 'settings' AND data IS NOT NULL LIMIT 1");
    if (held.length > 0) return false;
    await emptyLibrary(tx);
  }
  await giveLibrary(tx, uid);
  return true;
}
