import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Scene } from "../camera/useScene";

/** A picture of the scene's region, in screen points. It is never much larger than the screen, however far out. */
export function Sketch({ scene: { sketched, origin }, children }: { scene: Scene; children: ReactNode }): ReactElement {
  const { region, zoom } = sketched;
  const size = { width: Math.ceil(region.width * zoom), height: Math.ceil(region.height * zoom) };
  const transform = [{ translateX: region.x - origin.x }, { translateY: region.y - origin.y }, { scale: 1 / zoom }];
  return (
    <View aria-hidden style={[styles.sketch, size, { transform }]}>
      <Svg {...size}>{children}</Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sketch: { position: "absolute", left: 0, top: 0, transformOrigin: "left top", pointerEvents: "none" },
});
