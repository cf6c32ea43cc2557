import { pick } from "es-toolkit/object";

import { LIMITS } from "@/domain/limits";
import { checkedName, tidyName } from "@/domain/names";
import { parseCoordinates } from "@/domain/places/coordinates";
import { isSamePosition } from "@/domain/places/geo";
import type { LocationReminder, SavedPlace } from "@/domain/records";
import { Refusal } from "@/domain/refusal";
import type { Transaction } from "@/libs/database";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";
import { askForLocation } from "./locate";
import { placeNameKey } from "./slice";

/** A reminder as it is typed into the sheet. */
export interface PlaceDraft extends Pick<LocationReminder, "name" | "radiusM" | "trigger" | "active"> {
  coordinates: string;
}

async function savedAs(tx: Transaction, named: { name: string }): Promise<string[]> {
  return (await tx.all("savedPlaces")).filter((place) => placeNameKey(place) === placeNameKey(named)).map(({ id }) => id);
}

async function keepAsSavedPlace(tx: Transaction, place: Omit<SavedPlace, "id">): Promise<void> {
  const ids = await savedAs(tx, place);
  await (ids.length > 0 ? tx.update("savedPlaces", ids, place) : tx.create("savedPlaces", place));
}

/** Adds a reminder to a note, or changes `existing`. Naming a pin makes it a saved place, unless the note is locked. */
export const savePlace =
  (noteId: string, draft: PlaceDraft, existing?: LocationReminder): AppThunk =>
  async (dispatch) => {
    const position = parseCoordinates(draft.coordinates);
    const name = tidyName(draft.name) && checkedName(draft.name, LIMITS.placeNameLength);
    if (draft.active && !(await dispatch(askForLocation()))) throw new Refusal("places.refused.notSaved");

    const place = { ...position, name, radiusM: draft.radiusM };
    const isNewPin = existing?.name !== name || !isSamePosition(existing, position);
    await dispatch(
      commit(async (tx) => {
        const note = await tx.get("notes", noteId);
        if (!note) throw new Refusal("common.noteGone");
        const base = existing ?? { id: tx.newId(), noteId, createdAt: tx.now };
        await tx.save("locationReminders", [{ ...base, ...place, ...pick(draft, ["trigger", "active"]) }]);
        if (name && isNewPin && !note.locked) await keepAsSavedPlace(tx, place);
      })
    );
  };

export const removePlace = (id: string): AppThunk =>
  commit((tx) => tx.erase("locationReminders", [id]), { notice: t("places.removed") });

/** Reminders have their own copy of the place, and keep it. */
export const forgetSavedPlace = (place: SavedPlace): AppThunk =>
  commit(async (tx) => tx.erase("savedPlaces", await savedAs(tx, place)), {
    notice: t("places.saved.forgotten", { name: place.name }),
  });

export const renameSavedPlace = (place: SavedPlace, typed: string): AppThunk =>
  commit(async (tx) => {
    const name = checkedName(typed, LIMITS.placeNameLength);
    const holders = await savedAs(tx, { name });
    if (holders.length > 0 && !holders.includes(place.id)) throw new Refusal("places.saved.nameTaken");
    await tx.update("savedPlaces", await savedAs(tx, place), { name });
  });
