import { useId, useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { MapPinIcon } from "react-native-heroicons/outline";
import Svg, { Circle, Pattern, Rect } from "react-native-svg";

import { SPACE } from "@/constants/theme";
import { isSamePosition, rounded, type Position } from "@/domain/places/geo";
import { frameAround, positionAt, showsWhole, type SketchFrame } from "@/domain/places/sketch";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { Icon } from "../../ui/icons";
import { Text } from "../../ui/Text";
import { subjectOf, type PlaceMapProps } from "./props";
import { PinMark, SavedMark, ScaleBar, UserMark } from "./SketchMarks";

function Dots(): ReactElement {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Pattern id={id} width={24} height={24} patternUnits="userSpaceOnUse">
        <Circle cx={12} cy={12} r={1} fill={usePalette().line} />
      </Pattern>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** The pin, its circle, the user and the saved places to scale, for a device with no map view. A tap moves the pin. */
export function Sketch(props: PlaceMapProps): ReactElement {
  const { circle, user, savedPlaces, onPick } = props;
  const palette = usePalette();
  const [size, setSize] = useState<LayoutRectangle>();
  const [tapped, setTapped] = useState<{ position: Position; frame: SketchFrame }>();

  // After a tap the picture holds still, so that the pin lands under the finger.
  const holdsStill = tapped && circle && isSamePosition(tapped.position, circle) && showsWhole(tapped.frame, circle);
  const subject = subjectOf(props);
  const fitted = subject && size?.width ? frameAround(subject, user, size.width, size.height) : null;
  const frame = holdsStill ? tapped.frame : fitted;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACE.md)
    .onStart((point) => {
      if (!frame) return;
      const position = rounded(positionAt(frame, point));
      setTapped({ position, frame });
      onPick(position);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={styles.sketch} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <Dots />
        {frame && subject && (
          <>
            {savedPlaces.map((place) => (
              <SavedMark key={place.id} frame={frame} place={place} subject={subject} />
            ))}
            {circle && <PinMark frame={frame} circle={circle} />}
            {user && <UserMark frame={frame} user={user} pin={circle} />}
            <ScaleBar frame={frame} />
          </>
        )}
        {!subject && <Icon glyph={MapPinIcon} size={32} color={palette.muted} />}
        {!circle && (
          <Text
            variant="small"
            tone="muted"
            style={[styles.hint, subject && [styles.corner, { backgroundColor: palette.ground }]]}
          >
            {t(subject ? "places.map.tapToPin" : "places.map.empty")}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sketch: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACE.sm },
  hint: { maxWidth: 240, textAlign: "center" },
  corner: { position: "absolute", top: SPACE.xs, left: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
});
