import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
  type PanGesture,
  type TouchData,
} from "react-native-gesture-handler";

import { t } from "@/libs/i18n";

import type { TouchSurfaceProps } from "./props";

const stillDown = ({ allTouches, changedTouches }: GestureTouchEvent): TouchData[] =>
  allTouches.filter(({ id }) => !changedTouches.some((lifted) => lifted.id === id));

function everyTouch({ pen, onAction }: TouchSurfaceProps): PanGesture {
  const report = (fingers: readonly TouchData[]): void =>
    onAction({ type: "touch", fingers: [...fingers].sort((a, b) => a.id - b.id), time: performance.now(), pen });
  return Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onTouchesDown(({ allTouches }) => report(allTouches))
    .onTouchesMove(({ allTouches }) => report(allTouches))
    .onTouchesUp((event) => report(stillDown(event)))
    .onFinalize(() => report([]));
}

export function TouchSurface({ pen, onAction }: TouchSurfaceProps): ReactElement {
  const gesture = useMemo(() => everyTouch({ pen, onAction }), [pen, onAction]);
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t("drawing.surface")} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
