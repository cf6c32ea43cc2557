import type { ExternalCalendar } from "./types";

export const externalCalendar = (): ExternalCalendar => ({
  kind: "file",
  download: async (entry, now) => (await import("./icsFile")).handOverIcs([entry], entry.title, now),
});
