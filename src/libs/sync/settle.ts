import { partition } from "es-toolkit/array";
import { mapValues } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";

import { ERASED, isTrashed, keyOf, nextStamp, parentIdOf, stampDevice, type Entry } from "@/domain/records";
import { differInWriting, merge, type Merged } from "@/domain/sync/merge";

import type { Transaction } from "../database";
import { keepLosingCopy, keepVersions } from "../database/history";
import { renewPartsStamp } from "../database/recover";
import { readQueuedConnectorErasures, readQueuedErasures, readStandings, removeFrom, wantAgain } from "./ledger";
import type { RecordDocument } from "./remote";

export interface Arrival {
  document: RecordDocument;
  remote: Entry;
}

interface Settled extends Merged {
  local: Entry | undefined;
  remote: Entry;
  /** This device had a change of its own waiting. */
  queued: boolean;
  /** The copy that is not a tombstone was moved to the Trash after the base. */
  isTrashedSinceBase: boolean;
}

const idsOf = (settled: readonly Settled[]): string[] => settled.map(({ entry }) => entry.id);

async function decide(tx: Transaction, arrivals: readonly Arrival[]): Promise<Settled[]> {
  const documents = arrivals.map(({ document }) => document);
  const standingOf = await readStandings(tx, documents);
  const stored = new Map((await tx.entries(documents)).map((entry) => [keyOf(entry), entry]));
  return arrivals.flatMap(({ document, remote }) => {
    const { rev, base, baseParentId, queued } = standingOf(document);
    if (document.rev <= rev) return [];
    const local = stored.get(keyOf(remote));
    const merged =
      local && queued ? merge({ local, remote, base, baseParentId, seen: document.seen }, tx.author) : { entry: remote };
    const survivor = remote.value ? remote : local;
    const isTrashedSinceBase = survivor !== undefined && isTrashed(survivor) && survivor.stamps.trash !== base.trash;
    return [{ ...merged, local, remote, queued, isTrashedSinceBase }];
  });
}

/** Sets all stamps of `entry` to 1 ms after its latest, so that it wins against a tombstone but not against a later edit. */
function incrementStamps(tx: Transaction, entry: Entry): Entry {
  const hasOwnStamp = Object.values(entry.stamps).some((stamp) => stampDevice(stamp) === tx.author.deviceId);
  // A copy from a backup can predate stamps of this device that the server has seen, so it needs an unseen device id.
  const deviceId = hasOwnStamp ? tx.author.deviceId : tx.newId();
  const stamp = nextStamp(entry.stamps, { deviceId, now: 0 });
  return { ...entry, stamps: mapValues(entry.stamps, () => stamp) };
}

/** A record that outlives a deletion from elsewhere keeps what it holds here as a fresh change, but for what is in the Trash. */
async function holdOnToParts(tx: Transaction, ids: readonly string[]): Promise<void> {
  const held = await tx.entries(await tx.dependents(ids));
  const retained = held.filter((entry) => !isTrashed(entry));
  // A note's other stamps stay, or this copy would overwrite a later edit, move or lock.
  const [notes, others] = partition(retained, ({ type }) => type === "notes");
  const noteIds = notes.map(({ id }) => id);
  await renewPartsStamp(tx, noteIds);
  const restamped = others.map((entry) => incrementStamps(tx, entry));
  await tx.put(restamped, { queue: true });
}

/** Drops the queued tombstones of the descendants and connectors of `revived`, and marks those records to be fetched again. */
async function cancelDependentErasures(tx: Transaction, revived: readonly Settled[]): Promise<void> {
  if (revived.length === 0) return;
  const descendants = await readQueuedErasures(tx, idsOf(revived));
  // A connector's tombstone has no endpoints, but it shares its stamp with the endpoint that was erased in the same commit.
  const endpoints = revived.filter(({ entry }) => entry.type === "notes" || entry.type === "frames");
  const erasureStamps = endpoints.flatMap(({ local }) => local?.stamps[ERASED] ?? []);
  const dependents = [...descendants, ...(await readQueuedConnectorErasures(tx, erasureStamps))];
  await removeFrom(tx, "outbox", dependents);
  await wantAgain(tx, dependents);
}

/** Stores records from the server, merged with the changes that wait here, and keeps every text that they replace. */
export async function settle(tx: Transaction, arrivals: readonly Arrival[]): Promise<void> {
  if (arrivals.length === 0) return;
  const all = await decide(tx, arrivals);
  const notes = all.filter(({ entry }) => entry.type === "notes" && entry.value);

  // Each device keeps its own text. Keeping another's would make a version of every pause in its typing.
  const replacesOwnText = ({ local, entry }: Settled): boolean =>
    Boolean(local?.value && stampDevice(local.stamps.content ?? "") === tx.author.deviceId && differInWriting(local, entry));
  await keepVersions(tx, idsOf(notes.filter(replacesOwnText)));

  const entriesWhere = (holds: (one: Settled) => boolean): Entry[] => all.filter(holds).map(({ entry }) => entry);
  const changed = entriesWhere(({ entry, local }) => !isEqual(entry.stamps, local?.stamps));
  const agreed = entriesWhere(({ entry, remote, queued }) => queued && isEqual(entry.stamps, remote.stamps));
  await tx.put(changed, { queue: false });
  await removeFrom(tx, "outbox", agreed);
  await removeFrom(tx, "sync_wanted", entriesWhere(Boolean));

  for (const { loser } of all) {
    if (loser) await keepLosingCopy(tx, loser.type === "notes" ? loser.id : (parentIdOf(loser.type, loser.value) ?? ""), loser);
  }

  const deletedThere = all.filter(({ entry, remote }) => entry.value && !remote.value);
  const deletedHere = all.filter(({ entry, local }) => entry.value && local?.value === null);
  const survivors = [...deletedThere, ...deletedHere.filter(({ queued }) => queued)];
  const recovered = idsOf(survivors.filter(({ isTrashedSinceBase }) => !isTrashedSinceBase));
  await holdOnToParts(tx, idsOf(deletedThere));
  await cancelDependentErasures(tx, deletedHere);
  await tx.update("notes", recovered, { deletedAt: null });
}
