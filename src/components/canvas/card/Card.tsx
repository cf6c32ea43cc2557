import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ON_NOTE, paperColor } from "@/constants/noteColors";
import { RADIUS } from "@/constants/theme";
import { layOutCard } from "@/domain/canvas/cardLayout";
import type { BoardPoint } from "@/domain/canvas/geometry";
import type { NoteFace } from "@/domain/notes/face";
import { t } from "@/libs/i18n";

import { ConflictBadge } from "../../history/ConflictBadge";
import { PinBadge } from "../../ui/PinBadge";
import { inBrowser } from "../inBrowser";
import { targetProps } from "../input/target";
import { noteLabel } from "../noteLabel";
import { Ring, type Mark } from "../surface/Ring";
import { CardCheckbox } from "./CardCheckbox";
import { CardParts } from "./CardParts";
import { CardWords } from "./CardWords";

interface Props {
  face: NoteFace;
  origin: BoardPoint;
  density: number;
  shadow: string;
  mark: Mark;
  opacity: number;
  /** A lifted card stays mounted in its place, so that its pictures need not load again when it is dropped. */
  hidden?: boolean;
}

export const Card = memo(function Card({ face, origin, density, shadow, mark, opacity, hidden }: Props): ReactElement {
  const layout = layOutCard(face);
  const [left, top] = [face.x - origin.x, face.y - origin.y];
  const paper = {
    left,
    top,
    width: face.width,
    height: face.height,
    backgroundColor: paperColor(face.bgValue),
    boxShadow: shadow,
    opacity,
  };
  const label = mark ? t("canvas.selection.item", { name: noteLabel(face) }) : noteLabel(face);
  return (
    <>
      <View {...targetProps(face.id, label)} style={[styles.card, paper, hidden && styles.hidden]}>
        <CardParts face={face} layout={layout} />
        <CardWords face={face} layout={layout} density={density} />
        {mark ? <Ring mark={mark} radius={RADIUS.card} /> : <View style={styles.grip} />}
        {face.pinned && <PinBadge />}
        {face.conflictVersionId !== null && <ConflictBadge />}
      </View>
      {!hidden &&
        layout.lines.map(
          ({ line, top: down }) =>
            line.task && <CardCheckbox key={down} noteId={face.id} line={line} left={left} top={top + down} />
        )}
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    borderRadius: RADIUS.card,
    ...inBrowser({ cursor: "pointer", outlineOffset: 3, contain: "layout size" }),
  },
  hidden: { display: "none" },
  grip: {
    position: "absolute",
    right: 4,
    bottom: 4,
    width: 11,
    height: 11,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderBottomRightRadius: RADIUS.small,
    borderColor: ON_NOTE.chip,
    ...inBrowser({ cursor: "nwse-resize" }),
  },
});
