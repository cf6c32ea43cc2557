import type { ReactElement, ReactNode } from "react";
import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Scene } from "../camera/useScene";

/** Android paints an SVG into a bitmap, and ends the app if that is over 100 MB, as a fling on a dense screen would make it. */
const MOST_PIXELS = Platform.OS === "android" ? 6_000_000 : Infinity;

/** A picture of the scene's region, in screen points. It is never much larger than the screen, however far out. */
export function Sketch({ scene: { sketched, origin }, children }: { scene: Scene; children: ReactNode }): ReactElement {
  const { region, zoom } = sketched;
  const scale = Math.min(zoom, Math.sqrt(MOST_PIXELS / (region.width * region.height)) / PixelRatio.get());
  const size = { width: Math.ceil(region.width * scale), height: Math.ceil(region.height * scale) };
  const viewBox = scale < zoom ? `0 0 ${(size.width * zoom) / scale} ${(size.height * zoom) / scale}` : undefined;
  const transform = [{ translateX: region.x - origin.x }, { translateY: region.y - origin.y }, { scale: 1 / scale }];
  return (
    <View aria-hidden style={[styles.sketch, size, { transform }]}>
      <Svg {...size} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sketch: { position: "absolute", left: 0, top: 0, transformOrigin: "left top", pointerEvents: "none" },
});
