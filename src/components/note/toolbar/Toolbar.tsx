import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ListBulletIcon, PlusIcon } from "react-native-heroicons/outline";

import { PALETTES, RADIUS, SPACE } from "@/constants/theme";
import type { FormatCommand } from "@/editor/messages";
import { t } from "@/libs/i18n";

import { Text } from "../../ui/Text";
import type { SheetName } from "../EditorSheet";
import { KEEPS_FOCUS } from "../keepsFocus";
import { useInserts } from "../useInserts";
import type { OpenEditor } from "../useOpenEditor";
import { LinkTray } from "./LinkTray";
import { ListTray } from "./ListTray";
import { ClearTool, TextTray } from "./TextTray";
import { BAR, Tool, ToolRow } from "./Tool";
import { ZoomTools } from "./ZoomTools";

/** Under this width, seven targets do not fit. */
const ROOM_FOR_ALL = 350;

interface Props {
  editor: OpenEditor;
  onSheet: (sheet: SheetName) => void;
  /** Says how much of the note's foot it covers. */
  onCover: (height: number) => void;
}

export function Toolbar({ editor: { note, formats, page }, onSheet, onCover }: Props): ReactElement {
  const [tray, setTray] = useState<"text" | "lists">();
  const { photo, voice, drawing, alarm } = useInserts(note.id, onSheet);
  const atHand = useWindowDimensions().width < ROOM_FOR_ALL ? [photo, voice, alarm] : [photo, voice, drawing, alarm];
  const opener = (name: typeof tray): object => ({
    "aria-expanded": tray === name,
    onPress: () => setTray(tray === name ? undefined : name),
  });

  function format(command: FormatCommand): void {
    page.send({ type: "format", command });
    page.focus();
  }

  return (
    <View onLayout={({ nativeEvent }) => onCover(nativeEvent.layout.height)} style={styles.place}>
      <View role="toolbar" aria-label={t("editor.toolbar")} style={styles.bar} {...KEEPS_FOCUS}>
        {formats.link !== null && <LinkTray url={formats.link} format={format} />}
        {tray === "text" && (
          <>
            <TextTray formats={formats} format={format} />
            <ToolRow>
              <ClearTool format={format} />
              <ZoomTools note={note} />
            </ToolRow>
          </>
        )}
        {tray === "lists" && <ListTray formats={formats} format={format} />}
        {(tray !== undefined || formats.link !== null) && <View style={styles.rule} />}
        <ToolRow>
          <Tool accent icon={PlusIcon} label={t("editor.insert")} onPress={() => onSheet("insert")} />
          <Tool label={t("editor.textStyle")} {...opener("text")}>
            <Text aria-hidden variant="strong" style={{ color: tray === "text" ? BAR.accent : BAR.text }}>
              {t("editor.textStyleSample")}
            </Text>
          </Tool>
          <Tool icon={ListBulletIcon} label={t("editor.lists")} {...opener("lists")} />
          {atHand.map(({ name, icon, onPress }) => (
            <Tool key={name} icon={icon} label={t(`editor.inserts.${name}.action`)} onPress={onPress} />
          ))}
        </ToolRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    padding: SPACE.xs,
    gap: SPACE.xs,
    borderRadius: RADIUS.bar,
    backgroundColor: BAR.surface,
    boxShadow: PALETTES.day.shadow,
  },
  rule: { height: 1, marginHorizontal: SPACE.sm, backgroundColor: BAR.line },
});
