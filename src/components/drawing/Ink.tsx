import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { ON_NOTE } from "@/constants/noteColors";
import { seenBy } from "@/domain/canvas/camera";
import type { Size } from "@/domain/canvas/geometry";
import { ERASER_REACH, type Easel, type Slots } from "@/domain/drawing/easel";
import { runsOf, viewBoxOf } from "@/domain/drawing/picture";
import type { Shape } from "@/domain/drawing/shapes";

import { Runs } from "./Runs";

/** A drawing with more shapes is moved as a picture during a pinch, and drawn sharp again after it. */
const REDRAWN_WHILE_MOVING = 150;

const areSame = (one: Slots, other: Slots): boolean =>
  one.length === other.length && one.every((shape, index) => shape === other[index]);

/** A path of its own, so that erasing it repaints only where it was. */
const Stroke = memo(function Stroke({ shape }: { shape: Shape }): ReactElement {
  return <Runs runs={runsOf([shape])} />;
});

const DryInk = memo(
  function DryInk({ slots, viewBox }: { slots: Slots; viewBox: string }): ReactElement {
    return (
      <View style={styles.sheet}>
        <Svg width="100%" height="100%" viewBox={viewBox}>
          {slots.map((shape, index) => shape && <Stroke key={index} shape={shape} />)}
        </Svg>
      </View>
    );
  },
  (before, after) => before.viewBox === after.viewBox && areSame(before.slots, after.slots)
);

/** Three sheets, so that nothing old is painted again: what was there, what was added, and the stroke in hand. */
export function Ink({ easel, size }: { easel: Easel; size: Size }): ReactElement {
  const { gesture, camera } = easel;
  const [opened] = useState(easel.slots.length);
  const mark = gesture?.kind === "marking" ? gesture : undefined;
  const { slots } = mark ?? easel;
  const drawnFrom = gesture?.kind === "moving" && slots.length > REDRAWN_WHILE_MOVING ? gesture.from : camera;
  const viewBox = viewBoxOf(seenBy(drawnFrom, size));
  const transform = [
    { translateX: (drawnFrom.x - camera.x) * camera.zoom },
    { translateY: (drawnFrom.y - camera.y) * camera.zoom },
    { scale: camera.zoom / drawnFrom.zoom },
  ];

  return (
    <View aria-hidden style={[styles.sheet, { transform }]}>
      <DryInk slots={slots.slice(0, opened)} viewBox={viewBox} />
      <DryInk slots={slots.slice(opened)} viewBox={viewBox} />
      <View style={styles.sheet}>
        <Svg width="100%" height="100%" viewBox={viewBox}>
          {mark?.shape && <Stroke shape={mark.shape} />}
          {mark?.shape === null && (
            <Circle
              cx={mark.last.x}
              cy={mark.last.y}
              r={ERASER_REACH / camera.zoom}
              fill={ON_NOTE.panel}
              stroke={ON_NOTE.muted}
              strokeWidth={1 / camera.zoom}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hiding the back face makes a browser keep a sheet as a picture of its own.
  sheet: { position: "absolute", inset: 0, backfaceVisibility: "hidden", pointerEvents: "none" },
});
