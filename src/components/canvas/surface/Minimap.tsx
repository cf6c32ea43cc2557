import { memo, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { paperColor } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import { seenBy } from "@/domain/canvas/camera";
import { encloses, type Box } from "@/domain/canvas/geometry";
import { mapOf, MINIMAP, windowOn } from "@/domain/canvas/minimap";
import { paperOf, sketchPaths } from "@/domain/canvas/sketch";
import type { NoteFace } from "@/domain/notes/face";
import { useAppSelector, useAppStore } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { useStableCallback } from "@/hooks/useStableCallback";
import { selectBounds } from "@/store/canvas/content";

import { PLUS_CLEARANCE } from "../../ui/PlusButton";
import type { Pilot } from "../camera/useCamera";
import { inBrowser } from "../inBrowser";

interface Mapped {
  faces: readonly NoteFace[];
  bounds: Box;
}

const Chart = memo(function Chart({ pilot, faces, bounds }: Mapped & { pilot: Pilot }): ReactElement {
  const { view } = pilot;
  const { camera, zoom } = pilot.rig;
  const { text, surface } = usePalette();
  const map = useMemo(() => mapOf(bounds), [bounds]);
  // On a large board the outline moves by a whole point on few frames, and is restyled only on those.
  const left = useDerivedValue(() => windowOn(map, seenBy(camera.get(), view)).x);
  const top = useDerivedValue(() => windowOn(map, seenBy(camera.get(), view)).y);
  const placed = useAnimatedStyle(() => ({ transform: [{ translateX: left.get() }, { translateY: top.get() }] }));
  const sized = useAnimatedStyle(() => {
    const { width, height } = windowOn(map, seenBy({ x: 0, y: 0, zoom: zoom.get() }, view));
    return { width, height };
  });
  return (
    <>
      <Svg {...MINIMAP}>
        {Array.from(sketchPaths(faces, map, paperOf), ([color, path]) => (
          <Path key={color} d={path} fill={paperColor(color)} />
        ))}
      </Svg>
      <Animated.View style={[styles.window, { borderColor: text, boxShadow: `0 0 0 1px ${surface}` }, placed, sized]} />
    </>
  );
});

/** The whole board in small, while the view moves and some of the board is outside it. It is drawn when first needed. */
export const Minimap = memo(function Minimap({ pilot }: { pilot: Pilot }): ReactElement {
  const { view } = pilot;
  const { camera, moving } = pilot.rig;
  const store = useAppStore();
  const bounds = useAppSelector(selectBounds);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  const [mapped, setMapped] = useState<Mapped | null>(null);

  const show = useStableCallback((wanted: boolean) => {
    setShown(wanted);
    if (wanted && bounds) setMapped({ faces: store.getState().openBoard.faces, bounds });
  });
  useAnimatedReaction(
    () => moving.get() && bounds !== null && !encloses(seenBy(camera.get(), view), bounds),
    (wanted, last) => {
      if (wanted !== last) scheduleOnRN(show, wanted);
    }
  );

  const fade = {
    opacity: shown ? 1 : 0,
    transitionProperty: "opacity",
    transitionDuration: 180,
    transitionDelay: shown ? 0 : 700,
  } as const;
  return (
    <Animated.View
      aria-hidden
      style={[styles.place, { right: insets.right + SPACE.lg, bottom: insets.bottom + PLUS_CLEARANCE }, fade]}
    >
      {mapped && (
        <View style={[styles.map, { backgroundColor: palette.surface, boxShadow: palette.shadow }]}>
          <Chart pilot={pilot} {...mapped} />
        </View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  place: { position: "absolute", pointerEvents: "none", ...inBrowser({ willChange: "opacity" }) },
  map: { ...MINIMAP, borderRadius: RADIUS.card, ...inBrowser({ contain: "layout size" }) },
  window: {
    position: "absolute",
    left: 0,
    top: 0,
    borderWidth: 1.5,
    borderRadius: 3,
    ...inBrowser({ willChange: "transform" }),
  },
});
