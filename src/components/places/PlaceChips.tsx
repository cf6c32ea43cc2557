import { useState, type ReactElement } from "react";
import { ExclamationTriangleIcon, MapPinIcon } from "react-native-heroicons/outline";

import type { LocationReminder } from "@/domain/records";
import { useAppSelector } from "@/hooks/store";
import { useNoteParts } from "@/hooks/useNoteParts";
import { t } from "@/libs/i18n";
import { selectPlaceStatus } from "@/store/places/slice";

import { Chip } from "../ui/Chip";
import { PlaceSheet } from "./PlaceSheet";
import { placeLabel } from "./words";

function PlaceChip({ place, onPress }: { place: LocationReminder; onPress: () => void }): ReactElement {
  const status = useAppSelector((state) => selectPlaceStatus(state, place));
  const label = placeLabel(place);
  return (
    <Chip
      onNote
      icon={status === "noPermission" || status === "locationOff" ? ExclamationTriangleIcon : MapPinIcon}
      label={status === "watching" ? label : t("places.labelWithStatus", { label, status: t(`places.status.${status}`) })}
      onPress={onPress}
    />
  );
}

/** A chip for each of a note's location reminders, to go in a `ChipRow`. */
export function PlaceChips({ noteId }: { noteId: string }): ReactElement {
  const [editing, setEditing] = useState<LocationReminder>();
  const places = useNoteParts("locationReminders", noteId);

  return (
    <>
      {places?.map((place) => (
        <PlaceChip key={place.id} place={place} onPress={() => setEditing(place)} />
      ))}
      {editing && <PlaceSheet noteId={noteId} place={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
