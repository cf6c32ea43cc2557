export const getLocales = () => [{ languageTag: "en-GB", languageCode: "en", regionCode: "GB" }];

export const getCalendars = () => [
  { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: true, firstWeekday: 2 },
];
