import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { ViewfinderCircleIcon } from "react-native-heroicons/outline";

import { MAX_FONT_SCALE, RADIUS, SPACE } from "@/constants/theme";
import { formatCoordinates } from "@/domain/places/coordinates";
import { isSamePosition, type Position } from "@/domain/places/geo";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import type { PlaceDraft } from "@/store/places/actions";
import { locateUser, refreshPosition } from "@/store/places/locate";
import { selectPlaces, selectSavedPlaces } from "@/store/places/slice";

import { Chip } from "../ui/Chip";
import { ErrorText } from "../ui/ErrorText";
import { Field } from "../ui/Field";
import { MaxFontScale } from "../ui/Text";
import { PlaceMap } from "./PlaceMap";

const SHORT_SCREEN = 760;

interface Props {
  draft: PlaceDraft;
  /** What the draft's coordinates say, if anything. */
  pin: Position | null;
  /** Why they were refused. */
  error: string | undefined;
  onChange: (fields: Partial<PlaceDraft>) => void;
}

/** The four ways to a pin: the current position, a saved place, a tap on the map, and pasted coordinates. */
export function PinPicker({ draft, pin, error, onChange }: Props): ReactElement {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const act = useAction();
  const { position } = useAppSelector(selectPlaces);
  const savedPlaces = useAppSelector(selectSavedPlaces);
  const picked = savedPlaces.find((place) => pin && place.name === draft.name && isSamePosition(place, pin));
  const { height, fontScale } = useWindowDimensions();
  const mapHeight = height < SHORT_SCREEN ? 170 : 230;
  const moves = useRef(0);

  const here = useSubmit(async () => {
    const asked = moves.current;
    const found = await dispatch(locateUser());
    // A slow fix does not replace a pin that was set meanwhile.
    if (moves.current === asked) movePin(formatCoordinates(found));
  });

  function movePin(coordinates: string, fields?: Partial<PlaceDraft>): void {
    moves.current += 1;
    here.clearError();
    // A saved place's name stays behind, or Save would move that place.
    onChange({ coordinates, ...(picked && { name: "" }), ...fields });
  }

  useEffect(() => void act(refreshPosition()), [act]);

  return (
    <View style={styles.picker}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip} contentContainerStyle={styles.chips}>
        <Chip
          icon={ViewfinderCircleIcon}
          label={t(here.busy ? "places.locating" : "places.here")}
          aria-busy={here.busy}
          onPress={here.submit}
        />
        {savedPlaces.map((place) => (
          <Chip
            key={place.id}
            label={place.name}
            selected={place === picked}
            aria-current={place === picked}
            numberOfLines={1}
            style={styles.savedPlace}
            onPress={() => movePin(formatCoordinates(place), { name: place.name, radiusM: place.radiusM })}
          />
        ))}
      </ScrollView>
      <ErrorText message={here.error} />
      <View style={[styles.map, { height: mapHeight, backgroundColor: palette.ground }]}>
        <MaxFontScale value={MAX_FONT_SCALE.bar}>
          <PlaceMap
            circle={pin && { ...pin, radiusM: draft.radiusM }}
            user={position}
            savedPlaces={savedPlaces.filter((place) => place !== picked)}
            onPick={(tapped) => movePin(formatCoordinates(tapped))}
          />
        </MaxFontScale>
      </View>
      <View style={styles.fields}>
        <Field
          label={t("places.coordinates")}
          placeholder={t("places.coordinatesHint")}
          value={draft.coordinates}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={(typed) => movePin(typed)}
          style={{ flexGrow: 3, flexShrink: 1, flexBasis: 170 * fontScale }}
        />
        <Field
          label={t("places.name")}
          placeholder={t("places.nameOptional")}
          value={draft.name}
          onChangeText={(name) => onChange({ name })}
          style={{ flexGrow: 2, flexShrink: 1, flexBasis: 100 * fontScale }}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.sm },
  strip: { marginHorizontal: -SPACE.lg, marginTop: -SPACE.sm },
  chips: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
  map: { borderRadius: RADIUS.bar, overflow: "hidden" },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, marginTop: SPACE.xs },
  savedPlace: { maxWidth: 240 },
});
