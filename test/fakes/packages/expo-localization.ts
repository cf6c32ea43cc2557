export const preferences = { languageTag: "en-GB", uses24hourClock: true, firstWeekday: 2 };

export const getLocales = () => [{ languageTag: preferences.languageTag, languageCode: "en", regionCode: "GB" }];

export const getCalendars = () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, ...preferences }];
