import type { PulledAlarm, PullProgress } from "@/domain/alarms/pulled";
import type { NoteFace } from "@/domain/notes/face";
import { stampDevice, stampTime, type Alarm, type Stamp } from "@/domain/records";

import type { Commit } from "./library";
import type { Reader } from "./reader";
import { selectJson } from "./sql";

/** The alarms that are switched on, on notes outside the Trash. */
export function readActiveAlarms(reader: Reader): Promise<Alarm[]> {
  return selectJson(
    reader,
    `SELECT r.data AS json FROM records r CROSS JOIN live_faces f ON f.id = r.parent_id
     WHERE r.type = 'alarms' AND r.data ->> 'active' ORDER BY r.id`
  );
}

/**
 * Returns the active alarms that another device changed and that have not been reconciled, and the progress after
 * them. An alarm whose note has not arrived yet is deferred to a later call.
 */
export async function readPulledAlarms(
  reader: Reader,
  { syncCursor, deferredAlarmIds }: PullProgress,
  deviceId: string
): Promise<{ pulled: PulledAlarm[]; pullProgress: PullProgress }> {
  const rows = await selectJson<{ alarm: Alarm; stamp: Stamp; syncedAt: number; hasNote: number; isLive: number }>(
    reader,
    `SELECT json_object('alarm', json(r.data), 'stamp', (SELECT max(value) FROM json_each(r.stamps)), 'syncedAt', b.synced_at,
       'hasNote', f.id IS NOT NULL, 'isLive', EXISTS (SELECT 1 FROM live_faces WHERE id = f.id)) AS json
     FROM sync_bases b CROSS JOIN records r USING (type, id) LEFT JOIN faces f ON f.id = r.parent_id
     WHERE b.type = 'alarms' AND (b.synced_at > ? OR b.id IN (SELECT value FROM json_each(?))) AND r.data IS NOT NULL`,
    syncCursor,
    JSON.stringify(deferredAlarmIds)
  );
  return {
    pulled: rows
      .filter(({ alarm, stamp, isLive }) => alarm.active && isLive && stampDevice(stamp) !== deviceId)
      .map(({ alarm, stamp }) => ({ alarm, changedAt: stampTime(stamp) })),
    pullProgress: {
      syncCursor: Math.ceil(rows.reduce((latest, { syncedAt }) => Math.max(latest, syncedAt), syncCursor)),
      deferredAlarmIds: rows.filter(({ hasNote }) => !hasNote).map(({ alarm }) => alarm.id),
    },
  };
}

/** The faces of those of the notes that are outside the Trash. */
export async function readLiveFaces(
  reader: Reader,
  of: readonly { noteId: string | null }[]
): Promise<Map<string | null, NoteFace>> {
  if (of.length === 0) return new Map();
  const source = "SELECT face AS json FROM live_faces WHERE id IN (SELECT value FROM json_each(?))";
  const faces = await selectJson<NoteFace>(reader, source, JSON.stringify(of.map(({ noteId }) => noteId)));
  return new Map(faces.map((face) => [face.id, face]));
}

/** Whether a commit may have changed which alarms ring, or has hidden what they may say. */
export function changesAlarms({ types, changes }: Commit): boolean {
  return (
    types.has("alarms") ||
    changes.some(({ type, before, after }) => {
      if (type === "notes" && (before?.locked !== after?.locked || before?.boardId !== after?.boardId)) return true;
      return (type === "notes" || type === "boards") && before?.deletedAt !== after?.deletedAt;
    })
  );
}

/** Whether a commit changed the words of a note that may have alarms. A locked note's face does not tell. */
export function rewordsAlarms({ changes, faces }: Commit): boolean {
  return changes.some(({ type, id, before, after }) => {
    if (type !== "notes" || !(after?.locked || faces.get(id)?.alarms.length)) return false;
    return before?.title !== after?.title || before?.body !== after?.body;
  });
}
