// A phone's calendar, with the habits read in expo-calendar's native source.
import { Platform, showPermissionPrompt } from "./react-native";

export const deviceCalendar = { granted: true, events: new Map(), added: 0 };

export const getCalendarPermissions = async () => ({ granted: deviceCalendar.granted });
export const requestCalendarPermissions = () => showPermissionPrompt().then(getCalendarPermissions);

const writable = {
  allowsModifications: true,
  async createEvent({ recurrenceRule, ...event }) {
    if (!deviceCalendar.granted) throw new Error("Missing calendar permission");
    const id = `event${++deviceCalendar.added}`;
    const { frequency, interval, endDate } = recurrenceRule ?? {};
    const kept = Platform.OS === "android" ? recurrenceRule && { frequency, interval, endDate } : recurrenceRule;
    deviceCalendar.events.set(id, { ...event, recurrenceRule: kept });
    return { id };
  },
};

export function getDefaultCalendarSync() {
  if (Platform.OS === "android") throw new Error("getDefaultCalendar is not available on android");
  return writable;
}

export const getCalendars = async () => [{ title: "Holidays", allowsModifications: false }, writable];

export const ExpoCalendarEvent = {
  async get(id) {
    if (!deviceCalendar.events.has(id)) throw new Error("Event not found");
    const spanning = (futureEvents) => ({
      title: deviceCalendar.events.get(id).title,
      getOccurrenceSync: (options) => spanning(options.futureEvents),
      async delete() {
        const onlyFirstGoes = Platform.OS === "ios" && !futureEvents && deviceCalendar.events.get(id).recurrenceRule;
        if (!onlyFirstGoes) deviceCalendar.events.delete(id);
      },
    });
    return spanning(false);
  },
};
