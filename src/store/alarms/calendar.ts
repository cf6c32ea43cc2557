import { isEqual } from "es-toolkit/predicate";

import { eventsOf } from "@/domain/calendar/events";
import type { Alarm } from "@/domain/records";
import { externalCalendar } from "@/libs/calendar";
import type { WordedEvent } from "@/libs/calendar/types";
import { readActiveAlarms, readLiveFaces } from "@/libs/database/alarms";

import type { AppThunk } from "../root";
import { takingTurns } from "./turns";
import { alarmWords } from "./words";

const LINKS = "calendarEvents";

/**
 * For each alarm that was added to the calendar on this device, its events' ids by what they say. Other devices leave
 * it alone, since they often share the calendar and would add it again.
 */
type Links = Record<string, Record<string, string>>;

const inTurn = takingTurns();

/** Keeps the phone's calendar in step with the alarms that were added to it, and from now on with `addedId` too. */
export const reconcileCalendar = (addedId?: string): AppThunk =>
  inTurn(async (_dispatch, _getState, { library, now }) => {
    const calendar = externalCalendar();
    if (calendar.kind !== "device") return;
    const stored = (await library.read((reader) => reader.deviceValue<Links>(LINKS))) ?? {};
    const links: Links = { ...(addedId && { [addedId]: {} }), ...stored };
    if (Object.keys(links).length === 0 || !(await calendar.hasAccess())) return;

    const alarms = (await library.read(readActiveAlarms)).filter(({ id, inCalendar }) => inCalendar && id in links);
    const faces = await library.read((reader) => readLiveFaces(reader, alarms));
    const eventsFor = (alarmId: string): WordedEvent[] => {
      const alarm = alarms.find(({ id }) => id === alarmId);
      const face = alarm && faces.get(alarm.noteId);
      return face ? eventsOf(alarm, now(), calendar).map((event) => ({ ...event, ...alarmWords(face) })) : [];
    };

    try {
      for (const alarmId of Object.keys(links)) {
        const wanted = new Map(eventsFor(alarmId).map((event) => [JSON.stringify(event), event]));
        const held = (links[alarmId] = { ...links[alarmId] });
        for (const [content, eventId] of Object.entries(held)) {
          if (wanted.has(content)) continue;
          await calendar.remove(eventId, JSON.parse(content) as WordedEvent);
          delete held[content];
        }
        for (const [content, event] of wanted) held[content] ??= await calendar.add(event);
      }
    } finally {
      if (!isEqual(links, stored)) await library.write("upkeep", (tx) => tx.setDeviceValue(LINKS, links));
    }
  });

/** Hands a saved alarm to the calendar. `before` is how it was until then. */
export const addToCalendar =
  (alarm: Alarm, before: Alarm | undefined): AppThunk =>
  async (dispatch, _getState, { library, now }) => {
    const calendar = externalCalendar();
    if (calendar.kind === "device") return dispatch(reconcileCalendar(before?.inCalendar ? undefined : alarm.id));
    const [face] = await library.read((reader) => reader.faces([alarm.noteId]));
    if (face && alarm.active) await calendar.download({ alarm, ...alarmWords(face) }, now());
  };
