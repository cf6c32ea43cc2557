import type { ExternalCalendar } from "./types";

export const externalCalendar = (): ExternalCalendar => ({
  kind: "file",
  async download(entry, now) {
    const { icsOf, ICS_MIME } = await import("@/domain/calendar/ics");
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([icsOf([entry], now)], { type: ICS_MIME }));
    link.download = `${entry.title}.ics`;
    link.click();
    URL.revokeObjectURL(link.href);
  },
});
