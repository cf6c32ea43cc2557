import type { LocationReminder } from "@/domain/records";

import type { Reader } from "./reader";
import { selectJson } from "./sql";

/** The location reminders that are switched on and out of the Trash, in a steady order. */
export function readArmedPlaces(reader: Reader): Promise<LocationReminder[]> {
  return selectJson(
    reader,
    `SELECT r.data AS json FROM records r JOIN live_faces f ON f.id = r.parent_id
     WHERE r.type = 'locationReminders' AND r.data ->> 'active' ORDER BY r.id`
  );
}
