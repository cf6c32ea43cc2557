import { clamp } from "es-toolkit/math";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { RADIUS, SIZE } from "@/constants/theme";
import { formatDuration, formatLength } from "@/domain/voice/clips";
import { t } from "@/libs/i18n";

const STEP_SECONDS = 5;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** How many steps each key, and each of a screen reader's actions, moves. */
const STEPS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  End: Infinity,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
};

interface Props {
  label: string;
  seconds: number;
  length: number;
  onSeek: (seconds: number) => void;
  children: ReactNode;
}

/** Makes a waveform a slider, for fingers, keys and screen readers. */
export function SeekBar({ label, seconds, length, onSeek, children }: Props): ReactElement {
  const [width, setWidth] = useState(1);
  const seekTo = ({ x }: { x: number }): void => onSeek(clamp(x / width, 0, 1) * length);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(seekTo),
    Gesture.Tap().runOnJS(true).onStart(seekTo)
  );

  function step(name: string): void {
    const steps = STEPS[name];
    if (steps && length > 0) onSeek(clamp(seconds + steps * Math.min(STEP_SECONDS, length / 5), 0, length));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(length)}
        aria-valuenow={Math.floor(seconds)}
        aria-valuetext={t("media.voice.positionValue", { position: formatDuration(seconds), length: formatLength(length) })}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...{ onKeyDown: ({ key }: { key: string }) => step(key) }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: SIZE.target, borderRadius: RADIUS.small },
});
