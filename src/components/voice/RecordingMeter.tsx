import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FONT, RADIUS, SPACE } from "@/constants/theme";
import { formatDuration } from "@/domain/voice/clips";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import type { MemoState } from "@/store/voice/record";

import { Text } from "../ui/Text";
import { Waveform } from "./Waveform";

const BARS = 44;
const SILENCE = Array<number>(BARS).fill(0);

/** The length so far, and the last seconds' loudness moving past. */
export function RecordingMeter({ state }: { state: MemoState | undefined }): ReactElement {
  const palette = usePalette();
  const live = state?.stage === "recording";
  const levels = [...SILENCE, ...(state?.latestLevels ?? [])].slice(-BARS);
  return (
    <View style={[styles.meter, { backgroundColor: palette.ground }]}>
      <View style={styles.stage}>
        {live && <View style={[styles.dot, { backgroundColor: palette.danger }]} />}
        <Text aria-live="polite" variant="label" tone="muted">
          {t(`media.voice.stage.${state?.stage ?? "ready"}`)}
        </Text>
      </View>
      <Text role="timer" style={styles.length}>
        {formatDuration(state?.seconds ?? 0)}
      </Text>
      <View style={styles.levels}>
        <Waveform levels={levels} bars={BARS} played={live ? 1 : 0} height={56} color={live ? palette.accent : palette.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { padding: SPACE.lg, gap: SPACE.xs, alignItems: "center", borderRadius: RADIUS.bar },
  stage: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  length: { fontFamily: FONT.bold, fontSize: 44, lineHeight: 52, fontVariant: ["tabular-nums"] },
  levels: { flexDirection: "row", width: "100%", maxWidth: 290 },
});
