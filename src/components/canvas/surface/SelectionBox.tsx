import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { RADIUS } from "@/constants/theme";
import { toScreen } from "@/domain/canvas/camera";
import { boxBetween, shifted, type BoardPoint } from "@/domain/canvas/geometry";
import { usePalette } from "@/hooks/usePalette";

import type { Pilot } from "../camera/useCamera";

export function SelectionBox({ pilot, from }: { pilot: Pilot; from: BoardPoint }): ReactElement {
  const { view } = pilot;
  const { camera, dragged } = pilot.rig;
  const { text } = usePalette();
  const drawn = useAnimatedStyle(() => {
    const box = boxBetween(from, shifted(from, dragged.get()));
    const { x, y } = toScreen(camera.get(), view, box);
    return { left: x, top: y, width: box.width * camera.get().zoom, height: box.height * camera.get().zoom };
  });
  return <Animated.View style={[styles.box, { borderColor: text, backgroundColor: `${text}1F` }, drawn]} />;
}

const styles = StyleSheet.create({
  box: { position: "absolute", borderWidth: 1.5, borderRadius: RADIUS.small, pointerEvents: "none" },
});
