import { mapValues, pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";

import { isBlank } from "../notes/blank";
import {
  declarationOf,
  ERASED_LOCKED,
  isTrashed,
  nextStamp,
  parentIdOf,
  PARTS,
  stampDevice,
  stampTime,
  type Author,
  type Entry,
  type Fields,
  type RecordType,
  type Stamp,
  type Stamps,
} from "../records";
import { hasSeen, type Seen } from "./seen";

/** The stamp time of a passcode that was set before its library joined the account. */
export const BEFORE_SIGN_IN_TIME = 0;

/** Two copies of a record, of which the local one has a change that is not known to be on the server. */
export interface Copies {
  local: Entry;
  remote: Entry;
  /** The stamps of the copy last seen from the server. Empty if there was none. */
  base: Stamps;
  /** The parent id of that copy, or null. */
  baseParentId: string | null;
  seen: Seen;
}

export interface Merged {
  entry: Entry;
  /** The copy whose writing lost, and must become a version. */
  loser?: Entry;
}

/** A copy, with the groups that changed without the other side's knowledge. */
interface Side {
  entry: Entry;
  value: Fields | null;
  changed: string[];
}

interface GroupOverride {
  group: string;
  fields: Partial<Fields>;
}

/** What a person wrote or drew, and so is never dropped. These fields lie in the group `content`. */
const WRITING: Partial<Record<RecordType, string[]>> = { notes: ["title", "body"], drawings: ["shapes"] };
const REMINDER_TYPES: readonly RecordType[] = ["alarms", "locationReminders"];

export function differInWriting(one: Entry, other: Entry): boolean {
  const fields = WRITING[one.type] ?? [];
  return !isEqual(pick(one.value as Fields, fields), pick(other.value as Fields, fields));
}

function sideOf(entry: Entry, base: Stamps, isKnown: (stamp: Stamp) => boolean): Side {
  const changed = Object.entries(entry.stamps).filter(([group, stamp]) => stamp !== base[group] && !isKnown(stamp));
  return { entry, value: entry.value, changed: changed.map(([group]) => group) };
}

/** `winner` with each stamp above those of the copy that it beat, so that no third device decides otherwise. */
function raisedAbove(winner: Entry, beaten: Entry, author: Author): Entry {
  const raised = nextStamp({ ...winner.stamps, ...beaten.stamps }, author);
  const isAbove = (stamp: Stamp): boolean => Object.values(beaten.stamps).every((other) => stamp > other);
  return { ...winner, stamps: mapValues(winner.stamps, (stamp) => (isAbove(stamp) ? stamp : raised)) };
}

/** A new conflict badge stands for a text that exists only as a version. */
const raisedBadge = ({ value, changed }: Side): boolean => changed.includes("conflict") && Boolean(value?.conflictVersionId);

const isTrashedBlank = ({ entry, changed }: Side): boolean =>
  changed.includes("trash") && isTrashed(entry) && entry.type === "notes" && entry.value !== null && isBlank(entry.value);

const isEditedOutsideTrash = ({ entry, changed }: Side): boolean => changed.includes("content") && !isTrashed(entry);

const isReparented = ({ entry, value, changed }: Side, baseParentId: string | null): boolean =>
  changed.includes("placement") && baseParentId !== null && parentIdOf(entry.type, value) !== baseParentId;

/**
 * Whether `side` wins against a concurrent tombstone. It does after a content edit, a change to an active reminder,
 * a restore from the Trash or a backup, or a move away from `baseParentId`, whose deletion may have caused the tombstone.
 * It does not after a drag or a pin.
 */
function outlivesDeletion(side: Side, baseParentId: string | null): boolean {
  const { entry, value, changed } = side;
  const wrote = entry.type in WRITING && (changed.includes("content") || changed.includes(PARTS));
  const setReminder = REMINDER_TYPES.includes(entry.type) && changed.length > 0 && value?.active === true;
  const leftTrash = changed.includes("trash") && value?.deletedAt === null;
  const reparented = isReparented(side, baseParentId);
  const changedAllGroups = changed.length === Object.keys(entry.stamps).length;
  return wrote || setReminder || leftTrash || reparented || raisedBadge(side) || changedAllGroups;
}

/** Locks `survivor` if `tombstone` is that of a locked note, and is later than the survivor's `lock` stamp. */
function inheritLock(survivor: Entry, tombstone: Entry, author: Author): Entry {
  if (survivor.type !== "notes" || !survivor.value || survivor.value.locked) return survivor;
  if ((tombstone.stamps[ERASED_LOCKED] ?? "") <= (survivor.stamps.lock ?? "")) return survivor;
  const lock = nextStamp({ ...survivor.stamps, ...tombstone.stamps }, author);
  return { ...survivor, value: { ...survivor.value, locked: true }, stamps: { ...survivor.stamps, lock } };
}

/** The exceptions to last-writer-wins, whose result is `merged`. */
function listOverrides(mine: Side, theirs: Side, merged: Fields, baseParentId: string | null): GroupOverride[] {
  const sides = [mine, theirs];
  const { type } = mine.entry;
  const overrides: GroupOverride[] = [];
  // `placement` holds both the board and the position, so a later drag would otherwise revert a move to another board.
  const reparented = sides.find((side) => isReparented(side, baseParentId));
  if (reparented && parentIdOf(type, merged) === baseParentId) {
    const placementFields = declarationOf(type).groups.placement ?? [];
    overrides.push({ group: "placement", fields: pick(reparented.value as Fields, placementFields) });
  }
  // The editor trashes a new note that was emptied, which must not take another device's text along.
  if (sides.some(isTrashedBlank) && sides.some(isEditedOutsideTrash))
    overrides.push({ group: "trash", fields: { deletedAt: null } });
  if (raisedBadge(mine) && merged.conflictVersionId !== mine.value?.conflictVersionId)
    overrides.push({ group: "conflict", fields: { conflictVersionId: mine.value?.conflictVersionId } });
  return overrides;
}

/** The later stamp takes each group. Fields and groups that this release does not know stay as the server has them. */
function mergeGroups(mine: Side, theirs: Side, baseParentId: string | null, author: Author): Merged {
  const [local, remote] = [mine.entry, theirs.entry];
  const isLater = (group: string): boolean => (local.stamps[group] ?? "") > (remote.stamps[group] ?? "");
  const value = { ...theirs.value };
  const stamps = { ...remote.stamps };
  const { groups } = declarationOf(local.type);
  for (const [group, fields] of Object.entries(groups)) {
    if (!isLater(group)) continue;
    Object.assign(value, pick(mine.value as Fields, fields));
    Object.assign(stamps, pick(local.stamps, [group]));
  }
  if (isLater(PARTS)) Object.assign(stamps, pick(local.stamps, [PARTS]));
  for (const { group, fields } of listOverrides(mine, theirs, value as Fields, baseParentId)) {
    Object.assign(value, fields);
    stamps[group] = nextStamp(stamps, author);
  }

  const entry = { ...remote, value, stamps } as Entry;
  const bothWrote = [mine, theirs].every(({ changed }) => changed.includes("content")) && differInWriting(local, remote);
  return bothWrote ? { entry, loser: isLater("content") ? remote : local } : { entry };
}

/** Settles a record three-way. */
export function merge({ local, remote, base, baseParentId, seen }: Copies, author: Author): Merged {
  const mine = sideOf(local, base, (stamp) => hasSeen(seen, stamp));
  const theirs = sideOf(remote, base, (stamp) => stampDevice(stamp) === author.deviceId);

  if (!remote.value) {
    const isRecovered = local.value !== null && outlivesDeletion(mine, baseParentId);
    return { entry: isRecovered ? raisedAbove(inheritLock(local, remote, author), remote, author) : remote };
  }
  if (!local.value) {
    const isRecovered = outlivesDeletion(theirs, baseParentId);
    return { entry: isRecovered ? inheritLock(remote, local, author) : raisedAbove(local, remote, author) };
  }
  if (declarationOf(local.type).archive) return { entry: remote };

  // Signing in never replaces the account's passcode, and an account with none takes this device's.
  const predatesSignIn = stampTime(local.stamps.content ?? "") === BEFORE_SIGN_IN_TIME;
  const joining = predatesSignIn || (Object.keys(base).length === 0 && theirs.changed.length > 0);
  if (joining && remote.type === "settings" && remote.id === "passcodeHash")
    return { entry: remote.value.value === null ? raisedAbove(local, remote, author) : remote };
  return mergeGroups(mine, theirs, baseParentId, author);
}
