export const MB = 1_000_000;

/** Every limit that the app states. Input past one is refused quickly, with a message that names it. */
export const LIMITS = {
  boardNameLength: 60,
  tagNameLength: 30,
  placeNameLength: 60,
  frameNameLength: 60,
  noteCharacters: 1_000_000,
  alarmsPerNote: 5,
  notificationSlots: 64,
  watchedRegions: 20,
  radiusMetres: { min: 100, max: 1000 },
  textZoom: { min: 50, max: 1000 },
  canvasZoom: { min: 0.05, max: 8 },
  mergedClips: { min: 2, max: 20 },
  passcodeDigits: { min: 4, max: 6 },
  undoSteps: 200,
  trashDays: 30,
  recentSearches: 10,
  attachmentBytes: 100 * 2 ** 20,
  syncedFileBytes: 20 * 2 ** 20,
  pastedBytes: 20 * MB,
  pastedDepth: 200,
  linkPreviewBytes: 2 * MB,
  linkPreviewMs: 10_000,
  importedNotes: 100_000,
  zipRecordsEntryBytes: 50 * MB,
} as const;
