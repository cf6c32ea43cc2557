import { Image } from "expo-image";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SCENE } from "@/constants/illustrations";
import { illustrationOf, PHOTO_VEIL, type Background } from "@/domain/body/paper";
import { useMediaUri } from "@/hooks/useMediaUri";

function Photo({ fileKey }: { fileKey: string }): ReactElement {
  const uri = useMediaUri(fileKey);
  return (
    <View aria-hidden style={styles.fill}>
      {uri ? <Image accessibilityLabel="" source={{ uri }} contentFit="cover" style={styles.fill} /> : null}
      <View style={[styles.fill, styles.veil]} />
    </View>
  );
}

/** Fills its parent with a note's photo or illustration. A plain colour is the parent's own, from `paperColor`. */
export const NoteBackground = memo(function NoteBackground(background: Background): ReactElement | null {
  if (background.bgType === "photo") return <Photo fileKey={background.bgValue} />;
  const scene = illustrationOf(background);
  if (!scene) return null;
  return (
    <View aria-hidden style={[styles.fill, { backgroundColor: scene.sky }]}>
      <View style={styles.scene}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE.width} ${SCENE.height}`} preserveAspectRatio="xMidYMax slice">
          {scene.layers.map(([fill, path]) => (
            <Path key={path} d={path} fill={fill} />
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  veil: { backgroundColor: PHOTO_VEIL.color },
  scene: { position: "absolute", bottom: 0, width: "100%", aspectRatio: SCENE.width / SCENE.height },
});
