import type { ReactElement, ReactNode } from "react";
import { PixelRatio, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { toScreen } from "@/domain/canvas/camera";
import type { BoardPoint } from "@/domain/canvas/geometry";

import type { Pilot } from "../camera/useCamera";
import { inBrowser } from "../inBrowser";

/**
 * Shows its children, placed in board units from `origin`, through the camera. A pan only slides a finished layer, by
 * whole pixels; the zoom is inside that layer, so a browser draws it afresh and text stays sharp.
 */
export function World({ pilot, origin, children }: { pilot: Pilot; origin: BoardPoint; children: ReactNode }): ReactElement {
  const { view } = pilot;
  const { camera, zoom } = pilot.rig;
  const pixels = PixelRatio.get();
  const slid = useAnimatedStyle(() => {
    const { x, y } = toScreen(camera.get(), view, origin);
    // Half pixels are common, and must not round up on one frame and down on the next.
    const whole = (length: number): number => Math.round(length * pixels + 0.001) / pixels;
    return { transform: [{ translateX: whole(x) }, { translateY: whole(y) }] };
  });
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: zoom.get() }] }));
  return (
    <Animated.View style={[styles.point, styles.layer, slid]}>
      <Animated.View style={[styles.point, scaled]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  point: { position: "absolute", left: 0, top: 0 },
  layer: inBrowser({ willChange: "transform" }),
});
