import { sortBy, uniqBy } from "es-toolkit/array";

import type { NoteFace } from "../notes/face";
import type { LocationReminder } from "../records";
import { distanceM, type Position } from "./geo";

export interface ListedPlace {
  face: NoteFace;
  /** Null for a locked note, whose face has no places. */
  place: LocationReminder | null;
  distance: number | null;
}

/** The reminders of these notes, nearest first. Locked notes come last, so that the order gives nothing away. */
export function listPlaces(faces: readonly NoteFace[], position: Position | null): ListedPlace[] {
  const rows = uniqBy(faces, ({ id }) => id).flatMap((face): ListedPlace[] =>
    face.places.length === 0
      ? [{ face, place: null, distance: null }]
      : face.places.map((place) => ({ face, place, distance: position && distanceM(position, place) }))
  );
  return sortBy(rows, [({ place }) => place === null, ({ distance }) => distance, ({ face }) => face.title.toLowerCase()]);
}
