import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { resampleLevels } from "@/domain/voice/levels";

const BAR = { width: 3, pitch: 5.5 };

export const barsIn = (width: number): number => Math.min(200, Math.max(1, Math.floor(width / BAR.pitch)));

interface Props {
  levels: readonly number[];
  height: number;
  color: string;
  /** The share of the bars, from the left, that is drawn at full strength. */
  played?: number;
  /** Without it, as many as fit. */
  bars?: number;
}

export function Waveform({ levels, height, color, played = 0, bars }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const count = bars ?? barsIn(width);
  const strokes = resampleLevels(levels, count).map((level, index) => {
    const length = Math.max(1, level * level * (height - BAR.width));
    return `M${index + 0.5} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const split = Math.round(played * count);
  const pen = { stroke: color, strokeWidth: BAR.width, strokeLinecap: "round", vectorEffect: "non-scaling-stroke" } as const;

  return (
    <View
      aria-hidden
      style={styles.waveform}
      onLayout={bars ? undefined : ({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height} viewBox={`0 0 ${count} ${height}`} preserveAspectRatio="none">
        <Path {...pen} d={strokes.slice(0, split).join("")} />
        <Path {...pen} d={strokes.slice(split).join("")} strokeOpacity={0.45} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flex: 1, justifyContent: "center", pointerEvents: "none" },
});
