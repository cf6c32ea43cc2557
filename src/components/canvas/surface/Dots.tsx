import { memo, useId, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { toScreen } from "@/domain/canvas/camera";
import { clamp } from "@/domain/canvas/geometry";
import { usePalette } from "@/hooks/usePalette";

import type { Pilot } from "../camera/useCamera";
import { inBrowser } from "../inBrowser";

const SPACING = 24;
const FADE = { gone: 0.5, whole: 0.8 };

/** The sheet is drawn for a power of two and stretched up to the next. */
function drawnZoomFor(zoom: number): number {
  "worklet";
  return 2 ** Math.floor(Math.log2(Math.max(FADE.gone, zoom)));
}

/** One sheet of dots, a little larger than the view, which slides by less than their spacing. */
export const Dots = memo(function Dots({ pilot }: { pilot: Pilot }): ReactElement {
  const { view } = pilot;
  const { camera, zoom } = pilot.rig;
  const palette = usePalette();
  const id = useId();
  const [drawnZoom, setDrawnZoom] = useState(() => drawnZoomFor(zoom.get()));
  useAnimatedReaction(
    () => drawnZoomFor(zoom.get()),
    (now, last) => {
      if (now !== last) scheduleOnRN(setDrawnZoom, now);
    }
  );

  const following = useAnimatedStyle(() => {
    const shown = Math.max(FADE.gone, camera.get().zoom);
    const opacity = clamp((shown - FADE.gone) / (FADE.whole - FADE.gone), 0, 1);
    const { x, y } = toScreen(camera.get(), view, { x: 0, y: 0 });
    const back = (place: number): number =>
      opacity === 0 ? 0 : Math.round(place - SPACING * shown * Math.ceil(place / (SPACING * shown)));
    return { opacity, transform: [{ translateX: back(x) }, { translateY: back(y) }, { scale: shown / drawnZoom }] };
  });

  const step = SPACING * drawnZoom;
  const size = { width: view.width + step, height: view.height + step };
  return (
    <Animated.View aria-hidden style={[styles.sheet, size, following]}>
      <Svg {...size}>
        <Defs>
          <Pattern id={id} width={step} height={step} patternUnits="userSpaceOnUse">
            <Circle cx={step / 2} cy={step / 2} r={Math.sqrt(Math.min(2, drawnZoom))} fill={palette.line} />
          </Pattern>
        </Defs>
        <Rect {...size} fill={`url(#${id})`} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    left: 0,
    top: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
    ...inBrowser({ willChange: "transform, opacity" }),
  },
});
