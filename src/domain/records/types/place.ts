import * as v from "valibot";

import { LIMITS } from "../../limits";
import { between, declareRecord, id, instant, wholeBetween, type Declared } from "../declare";

const circle = {
  name: v.string(),
  lat: between(-90, 90),
  lng: between(-180, 180),
  radiusM: wholeBetween(LIMITS.radiusMetres.min, LIMITS.radiusMetres.max),
};

export const locationReminders = declareRecord(
  {
    content: { noteId: id, ...circle, trigger: v.picklist(["enter", "leave"]), createdAt: instant },
    wish: { active: v.boolean() },
  },
  { parent: "noteId", copied: () => ({ active: false }) }
);

export const savedPlaces = declareRecord({ content: circle });

export type LocationReminder = Declared<typeof locationReminders>;
export type SavedPlace = Declared<typeof savedPlaces>;
