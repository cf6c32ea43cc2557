import { useState } from "react";

import { formatCoordinates } from "@/domain/places/coordinates";
import type { LocationReminder } from "@/domain/records";
import type { PlaceDraft } from "@/store/places/actions";

const BLANK: PlaceDraft = { coordinates: "", name: "", radiusM: 200, trigger: "enter", active: true };

/** By note: what was entered for a new reminder, so that a sheet closed by a slip opens again as it was. */
const unsaved = new Map<string, PlaceDraft>();

interface Drafting {
  draft: PlaceDraft;
  change(fields: Partial<PlaceDraft>): void;
  forget(): void;
}

export function usePlaceDraft(noteId: string, place: LocationReminder | undefined): Drafting {
  const [draft, setDraft] = useState<PlaceDraft>(() =>
    place ? { ...place, coordinates: formatCoordinates(place) } : (unsaved.get(noteId) ?? BLANK)
  );
  return {
    draft,
    change(fields) {
      setDraft((current) => ({ ...current, ...fields }));
      if (!place) unsaved.set(noteId, { ...BLANK, ...unsaved.get(noteId), ...fields });
    },
    forget: () => unsaved.delete(noteId),
  };
}
