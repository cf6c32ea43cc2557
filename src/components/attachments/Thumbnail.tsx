import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { PhotoIcon } from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import type { StoredFile } from "@/domain/attachments/kinds";
import { useMediaUri } from "@/hooks/useMediaUri";

import { Icon } from "../ui/icons";

interface Props {
  photo: StoredFile | undefined;
  /** Lays the photo itself over the small picture, for where that would look soft. */
  sharp?: boolean;
}

/** A photo, cropped to fill its parent. */
export function Thumbnail({ photo, sharp = false }: Props): ReactElement {
  const whole = useMediaUri(sharp || !photo?.thumbnail ? photo?.fileKey : null);
  return (
    <View aria-hidden style={styles.frame}>
      {photo?.thumbnail === null && whole === null && <Icon glyph={PhotoIcon} color={ON_NOTE.muted} />}
      {[photo?.thumbnail, whole].map(
        (uri, layer) =>
          uri && <Image key={layer} source={{ uri }} resizeMethod="resize" fadeDuration={0} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: ON_NOTE.chip, pointerEvents: "none" },
});
