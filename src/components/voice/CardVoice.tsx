import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { PlayIcon } from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import { TYPE } from "@/constants/theme";
import { isVoice } from "@/domain/attachments/kinds";
import type { NoteFace } from "@/domain/notes/face";
import { formatLength } from "@/domain/voice/clips";
import { drawnLevels } from "@/domain/voice/levels";

import { useCardAttachment } from "../attachments/useCardAttachment";
import { Icon } from "../ui/icons";
import { barsIn, Waveform } from "./Waveform";

/** The card's padding, the icon and the length. A card is not measured, so that it mounts cheaply. */
const TAKEN_WIDTH = 88;

/** A card's first voice memo, as one row. */
export function CardVoice({ face }: { face: NoteFace }): ReactElement {
  const clip = face.attachments.find(isVoice);
  const levels = useCardAttachment(clip?.id)?.levels;
  return (
    <View style={styles.row}>
      <Icon glyph={PlayIcon} size={18} color={ON_NOTE.ink} />
      <Waveform
        levels={levels ? drawnLevels(levels) : []}
        bars={barsIn(face.width - TAKEN_WIDTH)}
        played={1}
        height={22}
        color={ON_NOTE.muted}
      />
      <Text allowFontScaling={false} style={styles.length}>
        {formatLength(clip?.durationSec ?? null)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 24, flexDirection: "row", alignItems: "center", gap: 7 },
  length: { ...TYPE.detail, color: ON_NOTE.ink },
});
