import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { CARD, insetsOf } from "@/domain/canvas/cardLayout";
import { previewText, type PreviewLine } from "@/domain/notes/preview";
import { t } from "@/libs/i18n";

import { targetProps } from "../input/target";

interface Props {
  noteId: string;
  line: PreviewLine;
  /** The card's left edge and the line's top. It lies beside its card, as a button may hold no other control. */
  left: number;
  top: number;
}

export function CardCheckbox({ noteId, line, left, top }: Props): ReactElement {
  const checked = line.task?.checked === true;
  return (
    <View
      {...targetProps(`${noteId}:${line.task?.index}`, previewText([line]) || t("canvas.emptyTask"))}
      role="checkbox"
      aria-checked={checked}
      tabIndex={0}
      style={[styles.target, { left: left + insetsOf(line).mark, top: top - 2.5 }]}
    >
      <View style={[styles.box, checked && styles.checked]}>{checked && <View style={styles.tick} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: CARD.padding + CARD.lead,
    height: 24,
    paddingLeft: CARD.padding,
    justifyContent: "center",
    cursor: "pointer",
  },
  box: {
    width: CARD.checkbox,
    height: CARD.checkbox,
    borderRadius: 5,
    borderWidth: 1.3,
    borderColor: ON_NOTE.ink,
    alignItems: "center",
    justifyContent: "center",
  },
  checked: { backgroundColor: ON_NOTE.ink },
  tick: {
    width: 4.5,
    height: 8.5,
    marginTop: -2,
    borderRightWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: ON_NOTE.onPin,
    transform: [{ rotate: "42deg" }],
  },
});
