import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { BellSlashIcon, ClockIcon, ExclamationTriangleIcon, MapPinIcon, SignalIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import type { ListedPlace } from "@/domain/places/list";
import { useAction, useAppSelector } from "@/hooks/store";
import { t, titleOf } from "@/libs/i18n";
import { selectPlaceStatus } from "@/store/places/slice";

import { NoteTile } from "../canvas/NoteTile";
import { openNote } from "../navigation/openNote";
import { Pill } from "../ui/Pill";
import { formatDistance, placeLabel } from "./words";

const STATUS_ICONS = {
  watching: SignalIcon,
  waiting: ClockIcon,
  off: BellSlashIcon,
  noPermission: ExclamationTriangleIcon,
  locationOff: ExclamationTriangleIcon,
};

export function PlaceRow({ face, place, distance }: ListedPlace): ReactElement {
  const act = useAction();
  const status = useAppSelector((state) => place && selectPlaceStatus(state, place));
  const tile = { face, style: styles.tile, onPress: () => act(openNote(face.id)) };
  if (!place || !status) return <NoteTile {...tile} />;

  const label = placeLabel(place);
  const state = t(`places.status.${status}`);
  const howFar =
    distance !== null &&
    (distance <= place.radiusM ? t("places.youAreHere") : t("places.away", { distance: formatDistance(distance) }));

  return (
    <NoteTile
      {...tile}
      aria-label={[titleOf(face), label, howFar, state].filter(Boolean).join(", ")}
      text={label}
      pills={
        <>
          {howFar && <Pill icon={MapPinIcon} label={howFar} />}
          <Pill icon={STATUS_ICONS[status]} label={state} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, marginHorizontal: SPACE.sm, marginBottom: SPACE.md },
});
