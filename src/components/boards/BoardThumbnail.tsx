import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { paperColor } from "@/constants/noteColors";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import type { CardOutline } from "@/libs/database/boardSummaries";

const SIDE = 64;
const INNER = 44;
const SMALLEST = 7;

/** A board in miniature, from a few of its real cards. */
export function BoardThumbnail({ outlines }: { outlines: readonly CardOutline[] }): ReactElement {
  const palette = usePalette();
  const [left, top] = [Math.min(...outlines.map(({ x }) => x)), Math.min(...outlines.map(({ y }) => y))];
  const width = Math.max(...outlines.map((card) => card.x + card.width)) - left;
  const height = Math.max(...outlines.map((card) => card.y + card.height)) - top;
  const scale = Math.min(0.14, INNER / Math.max(width, height));
  /** Where a card starts and how long it is along one axis, centred on its true place. */
  const span = (start: number, length: number, whole: number): [number, number] => {
    const drawn = Math.max(SMALLEST, length * scale);
    return [SIDE / 2 + (start + length / 2 - whole / 2) * scale - drawn / 2, drawn];
  };

  return (
    <View style={[styles.thumbnail, { backgroundColor: palette.ground }]}>
      {outlines.map((card, index) => {
        const [[x, across], [y, down]] = [span(card.x - left, card.width, width), span(card.y - top, card.height, height)];
        const box = { left: x, top: y, width: across, height: down };
        return <View key={index} style={[styles.card, box, { backgroundColor: paperColor(card.bgValue) }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIDE, height: SIDE, borderRadius: RADIUS.card, overflow: "hidden" },
  card: { position: "absolute", borderRadius: 2.5 },
});
