import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import type { Attachment } from "@/domain/records";
import { formatDuration, formatLength } from "@/domain/voice/clips";
import { drawnLevels } from "@/domain/voice/levels";
import { t } from "@/libs/i18n";

import { Text } from "../ui/Text";
import { PlayButton } from "./PlayButton";
import { SeekBar } from "./SeekBar";
import { usePlayback } from "./usePlayback";
import { Waveform } from "./Waveform";

/** Play, a waveform to seek in, and the time, for a row on a note. */
export function VoicePlayer({ clip }: { clip: Attachment }): ReactElement {
  const { playing, seconds, toggle, seek } = usePlayback(clip);
  const { name } = clip;
  const length = Math.max(clip.durationSec ?? 0, seconds);
  return (
    <>
      <PlayButton name={name} playing={playing} color={ON_NOTE.ink} onPress={toggle} />
      <SeekBar label={t("media.voice.position", { name })} seconds={seconds} length={length} onSeek={seek}>
        <Waveform levels={drawnLevels(clip.levels)} played={length && seconds / length} height={24} color={ON_NOTE.ink} />
      </SeekBar>
      <Text variant="detail" tone="ink" style={styles.time}>
        {playing || seconds > 0 ? formatDuration(seconds) : formatLength(length)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 30, marginLeft: 10, textAlign: "right", fontVariant: ["tabular-nums"] },
});
