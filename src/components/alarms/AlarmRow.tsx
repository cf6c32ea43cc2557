import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChevronRightIcon, LockClosedIcon } from "react-native-heroicons/outline";

import { ON_NOTE, paperColor } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import type { NoteFace } from "@/domain/notes/face";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatTime } from "@/libs/locale";
import { alarmWords } from "@/store/alarms/words";

import { Icon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface Props {
  face: NoteFace;
  at: number;
  detail: string;
  onPress: () => unknown;
}

/** A time and its note, on the note's colour. */
export function AlarmRow({ face, at, detail, onPress }: Props): ReactElement {
  const { title } = alarmWords(face);
  const time = formatTime(at);
  const hasLargeText = useHasLargeText();
  const timeLabel = (
    <Text variant="strong" tone="ink" style={styles.time}>
      {time}
    </Text>
  );
  return (
    <Touchable
      aria-label={`${title}, ${time}, ${detail}`}
      onPress={onPress}
      style={[styles.row, { backgroundColor: paperColor(face.bgValue) }]}
    >
      {!hasLargeText && timeLabel}
      <View style={styles.words}>
        {hasLargeText && timeLabel}
        <Text variant="cardTitle" tone="ink" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="ink">
          {detail}
        </Text>
      </View>
      <Icon glyph={face.locked ? LockClosedIcon : ChevronRightIcon} size={16} color={ON_NOTE.ink} strokeWidth={2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    marginBottom: SPACE.md,
    padding: SPACE.md,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    flexDirection: "row",
    alignItems: "center",
  },
  time: { fontVariant: ["tabular-nums"] },
  words: { flex: 1 },
});
