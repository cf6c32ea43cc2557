import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { ON_NOTE, paperColor } from "@/constants/noteColors";
import { FONT, RADIUS } from "@/constants/theme";
import { FRAME_NAME, frameNameBox } from "@/domain/canvas/hit";
import { framesToMount } from "@/domain/canvas/scene";
import type { Frame } from "@/domain/records";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import type { Scene } from "../camera/useScene";
import { targetProps } from "../input/target";
import { markOf, Ring } from "./Ring";

interface Props {
  frames: readonly Frame[];
  scene: Scene;
}

/** The frames' grounds, which lie under everything. */
export function Frames({ frames, scene, marked }: Props & { marked: ReadonlySet<string> }): ReactElement[] {
  const palette = usePalette();
  const { origin, sketched, restingZoom } = scene;
  return framesToMount(frames, sketched).map(({ id, x, y, width, height, color }) => {
    const tint = color === null ? palette.muted : paperColor(color);
    const look = {
      backgroundColor: `${tint}26`,
      borderColor: color === null ? `${tint}66` : tint,
      borderWidth: Math.max(2, 1 / restingZoom),
    };
    return (
      <View key={id} style={[styles.frame, { left: x - origin.x, top: y - origin.y, width, height }]}>
        <View style={[styles.ground, look]} />
        {marked.has(id) && <Ring mark={markOf(id, marked)} radius={RADIUS.plus} />}
      </View>
    );
  });
}

function FrameName({ frame, scene, zoom }: { frame: Frame; scene: Scene; zoom: SharedValue<number> }): ReactElement {
  const palette = usePalette();
  const { origin, restingZoom } = scene;
  const steady = useAnimatedStyle(() => ({ transform: [{ scale: Math.max(1, 1 / zoom.get()) }] }));
  const place = {
    left: frame.x - origin.x,
    top: frame.y - origin.y - FRAME_NAME.height,
    width: frameNameBox(frame, restingZoom).width * Math.min(1, restingZoom),
  };
  const [backgroundColor, color] =
    frame.color === null ? [palette.raised, palette.text] : [paperColor(frame.color), ON_NOTE.ink];
  return (
    <Animated.View style={[styles.place, place, steady]}>
      <View {...targetProps(frame.id, t("canvas.frame.label", { name: frame.name }))} style={[styles.tab, { backgroundColor }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, { color }]}>
          {frame.name}
        </Text>
      </View>
    </Animated.View>
  );
}

/** The frames' names, which lie over the cards and stay readable from far out. */
export function FrameNames({ frames, scene, zoom }: Props & { zoom: SharedValue<number> }): ReactElement[] {
  return framesToMount(frames, scene.sketched).map((frame) => (
    <FrameName key={frame.id} frame={frame} scene={scene} zoom={zoom} />
  ));
}

const styles = StyleSheet.create({
  frame: { position: "absolute", pointerEvents: "none" },
  ground: { flex: 1, borderRadius: RADIUS.plus },
  place: { position: "absolute", height: FRAME_NAME.height, paddingBottom: 6, transformOrigin: "left bottom" },
  tab: {
    flex: 1,
    paddingHorizontal: FRAME_NAME.padding,
    borderRadius: RADIUS.small,
    justifyContent: "center",
    cursor: "pointer",
  },
  name: { fontFamily: FONT.bold, fontSize: FRAME_NAME.fontSize, textAlign: "center" },
});
