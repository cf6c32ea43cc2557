import type { ReactElement } from "react";
import { BellSlashIcon, MapPinIcon } from "react-native-heroicons/outline";

import type { LocationReminder } from "@/domain/records";
import { t } from "@/libs/i18n";

import { Pill } from "../ui/Pill";

/** A card's mark for its location reminders. */
export function PlacePill({ places }: { places: readonly LocationReminder[] }): ReactElement | null {
  if (places.length === 0) return null;
  const name = places.length === 1 && places[0]?.name;
  const icon = places.some(({ active }) => active) ? MapPinIcon : BellSlashIcon;
  return <Pill icon={icon} label={name || t("places.count", { count: places.length })} />;
}
