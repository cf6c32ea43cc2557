import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import type { Attachment } from "@/domain/records";
import { formatLength } from "@/domain/voice/clips";
import { usePalette } from "@/hooks/usePalette";

import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { PlayButton } from "./PlayButton";
import { usePlayback } from "./usePlayback";

interface Props {
  clip: Attachment;
  /** Its place among the chosen, from 1, or 0. */
  place: number;
  disabled: boolean;
  onPress: () => void;
}

/** A clip to listen to and to choose for a merge. */
export function ClipChoice({ clip, place, ...props }: Props): ReactElement {
  const palette = usePalette();
  const { playing, toggle } = usePlayback(clip);
  const colors = place ? { backgroundColor: palette.accent, borderColor: palette.accent } : { borderColor: palette.muted };
  const mark = (
    <View style={[styles.mark, colors]}>
      <Text variant="label" tone="onAccent">
        {place || ""}
      </Text>
    </View>
  );
  return (
    <View style={styles.choice}>
      <PlayButton name={clip.name} playing={playing} onPress={toggle} />
      <Row
        {...props}
        role="checkbox"
        aria-checked={place > 0}
        label={clip.name}
        value={formatLength(clip.durationSec)}
        trailing={mark}
        style={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: "row", alignItems: "center", marginLeft: -SPACE.md },
  row: { flex: 1 },
  mark: { minWidth: 28, minHeight: 28, borderRadius: 14, borderWidth: 1.5, alignItems: "center", justifyContent: "center" },
});
