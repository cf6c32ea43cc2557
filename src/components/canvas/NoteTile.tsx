import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LockClosedIcon } from "react-native-heroicons/outline";

import { ON_NOTE, paperColor } from "@/constants/noteColors";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import type { NoteFace } from "@/domain/notes/face";
import { previewText } from "@/domain/notes/preview";
import { t, titleOf } from "@/libs/i18n";

import { linkName } from "../links/LinkFace";
import { Icon } from "../ui/icons";
import { PinBadge } from "../ui/PinBadge";
import { Text } from "../ui/Text";
import { Touchable, type TouchableProps } from "../ui/Touchable";
import { noteLabel } from "./noteLabel";

interface Props extends Omit<TouchableProps, "children"> {
  face: NoteFace;
  /** In place of the note's title and of its first words: strings or nested `Text`. A locked note shows no `text`. */
  title?: ReactNode;
  text?: ReactNode;
  pills?: ReactNode;
}

/** The first lines of `face` on one line or, if it has no text, the names of its link and attachments. */
function summarizeNote({ lines, link, attachments }: NoteFace): string {
  const texts = lines.map((line) => previewText([line])).filter(Boolean);
  const names = [link && linkName(link), ...attachments.map(({ name }) => name)].filter(Boolean);
  return (texts.length > 0 ? texts : names).join(" · ");
}

/** A note as a row of a list. */
export function NoteTile({ face, title, text, pills, style, ...props }: Props): ReactElement {
  const words = text ?? summarizeNote(face);
  return (
    <Touchable
      aria-label={noteLabel(face)}
      {...props}
      style={[styles.tile, { backgroundColor: paperColor(face.bgValue) }, style]}
    >
      <Text variant="cardTitle" tone="ink" numberOfLines={2}>
        {title ?? titleOf(face)}
      </Text>
      {face.locked ? (
        <View style={styles.row}>
          <Icon glyph={LockClosedIcon} size={15} color={ON_NOTE.ink} />
          <Text variant="small" tone="ink">
            {t("common.locked")}
          </Text>
        </View>
      ) : (
        words !== "" && (
          <Text variant="small" tone="ink" numberOfLines={2}>
            {words}
          </Text>
        )
      )}
      {Boolean(pills) && <View style={[styles.row, styles.pills]}>{pills}</View>}
      {face.pinned && <PinBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: SIZE.target,
    padding: SPACE.md,
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: ON_NOTE.chip,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  pills: { flexWrap: "wrap", marginTop: SPACE.xs },
});
