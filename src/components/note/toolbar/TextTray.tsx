import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { TEXT_COLORS, TEXT_FONTS } from "@/constants/textStyles";
import { FONT, SPACE } from "@/constants/theme";
import { TEXT_MARKS, type FormatCommand, type Formats } from "@/editor/messages";
import { t } from "@/libs/i18n";

import { Text } from "../../ui/Text";
import { BoldIcon, ClearIcon, ItalicIcon, StrikeIcon, UnderlineIcon } from "./glyphs";
import { BAR, Tool, ToolRow } from "./Tool";

const MARK_ICONS = { bold: BoldIcon, italic: ItalicIcon, underline: UnderlineIcon, strike: StrikeIcon };

const COLORS = Object.entries({ ink: null, ...TEXT_COLORS }) as ["ink" | keyof typeof TEXT_COLORS, string | null][];
const FONTS = Object.entries({ sans: null, ...TEXT_FONTS }) as ["sans" | keyof typeof TEXT_FONTS, string | null][];

/** A phone takes one family where a browser takes a list. */
const familyOf = (fonts: string): string | undefined =>
  Platform.select({ ios: fonts.split(", ")[0], android: fonts.split(", ").at(-1), default: fonts });

const Swatch = ({ color }: { color: string | null }): ReactElement => (
  <View style={[styles.swatch, { backgroundColor: color ?? ON_NOTE.ink }]} />
);

export interface TrayProps {
  formats: Formats;
  format: (command: FormatCommand) => void;
}

export function TextTray({ formats, format }: TrayProps): ReactElement {
  const [choosing, setChoosing] = useState<"color" | "font">();
  const chooser = (name: "color" | "font"): object => ({
    "aria-expanded": choosing === name,
    onPress: () => setChoosing(choosing === name ? undefined : name),
  });

  return (
    <>
      {choosing === "color" && (
        <ToolRow>
          {COLORS.map(([name, value]) => (
            <Tool
              key={name}
              label={t(`editor.colors.${name}`)}
              on={formats.color === value}
              onPress={() => format({ name: "color", value })}
            >
              <Swatch color={value} />
            </Tool>
          ))}
        </ToolRow>
      )}
      {choosing === "font" && (
        <ToolRow>
          {FONTS.map(([name, value]) => (
            <Tool
              key={name}
              label={t(`editor.fonts.${name}`)}
              on={formats.font === value}
              onPress={() => format({ name: "font", value })}
              style={styles.font}
            >
              <Text style={[styles.word, { fontFamily: value ? familyOf(value) : FONT.regular }]}>
                {t(`editor.fonts.${name}`)}
              </Text>
            </Tool>
          ))}
        </ToolRow>
      )}
      <ToolRow>
        {TEXT_MARKS.map((mark) => (
          <Tool
            key={mark}
            icon={MARK_ICONS[mark]}
            label={t(`editor.marks.${mark}`)}
            on={formats.marks.includes(mark)}
            onPress={() => format({ name: "mark", mark })}
          />
        ))}
        <Tool label={t("editor.textColor")} {...chooser("color")}>
          <Swatch color={formats.color} />
        </Tool>
        <Tool label={t("editor.font")} {...chooser("font")}>
          <Text variant="label" style={styles.word}>
            {t("editor.font")}
          </Text>
        </Tool>
      </ToolRow>
    </>
  );
}

export const ClearTool = ({ format }: Pick<TrayProps, "format">): ReactElement => (
  <Tool icon={ClearIcon} label={t("editor.clearFormatting")} onPress={() => format({ name: "clear" })} />
);

const styles = StyleSheet.create({
  swatch: { width: 24, height: 24, borderRadius: 12, borderWidth: 2, borderColor: BAR.text },
  font: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  word: { color: BAR.text },
});
