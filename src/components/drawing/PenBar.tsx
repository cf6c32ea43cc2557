import { memo, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ArrowUpRightIcon, PencilIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NOTE_COLORS } from "@/constants/noteColors";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { clamp } from "@/domain/canvas/geometry";
import type { Pen } from "@/domain/drawing/easel";
import { SHAPE_TYPES } from "@/domain/drawing/shapes";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { IconButton } from "../ui/IconButton";
import { outlineGlyph } from "../ui/icons";
import { Touchable } from "../ui/Touchable";
import { PenTray } from "./PenTray";

const TOOLS = [...SHAPE_TYPES, "eraser"] as const;

const ICONS = {
  pen: PencilIcon,
  line: outlineGlyph("M4.5 19.5l15-15"),
  rect: outlineGlyph("M5 5.5h14a1.5 1.5 0 0 1 1.5 1.5v10a1.5 1.5 0 0 1-1.5 1.5H5A1.5 1.5 0 0 1 3.5 17V7A1.5 1.5 0 0 1 5 5.5z"),
  circle: outlineGlyph("M20.5 12a8.5 8.5 0 1 1-17 0 8.5 8.5 0 0 1 17 0z"),
  arrow: ArrowUpRightIcon,
  eraser: outlineGlyph("M20.5 20H8l-4-4a2 2 0 0 1 0-2.8l8.7-8.7a2 2 0 0 1 2.8 0l4.5 4.5a2 2 0 0 1 0 2.8L11.8 20M8 9.2l7.3 7.3"),
};

interface Props {
  pen: Pen;
  onChange: (pen: Pen) => void;
  /** The tray gets out of the way when a stroke begins. */
  drawing: boolean;
}

export const PenBar = memo(function PenBar({ pen, onChange, drawing }: Props): ReactElement {
  const palette = usePalette();
  const [trayOpen, setTrayOpen] = useState(false);
  const width = clamp(useWindowDimensions().width - 2 * SPACE.lg, (TOOLS.length + 1) * SIZE.target + SPACE.sm, 400);
  const bottom = useSafeAreaInsets().bottom + SPACE.lg;
  if (drawing && trayOpen) setTrayOpen(false);

  return (
    <View style={[styles.bar, { width, bottom, backgroundColor: palette.surface, boxShadow: palette.shadow }]}>
      {trayOpen && (
        <PenTray
          pen={pen}
          onChange={(style) => onChange({ ...pen, ...style, tool: pen.tool === "eraser" ? "pen" : pen.tool })}
        />
      )}
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t("drawing.tool")} style={[styles.row, styles.tools]}>
          {TOOLS.map((tool) => (
            <IconButton
              key={tool}
              role="radio"
              icon={ICONS[tool]}
              label={t(`drawing.tools.${tool}`)}
              active={tool === pen.tool}
              aria-checked={tool === pen.tool}
              onPress={() => onChange({ ...pen, tool })}
            />
          ))}
        </View>
        <Touchable
          aria-label={t("drawing.style")}
          aria-expanded={trayOpen}
          onPress={() => setTrayOpen(!trayOpen)}
          style={styles.style}
        >
          <View style={[styles.nib, { backgroundColor: pen.color, borderWidth: 10 - pen.width / 2 }]} />
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { position: "absolute", padding: SPACE.xs, borderRadius: RADIUS.bar },
  row: { flexDirection: "row" },
  tools: { flex: TOOLS.length, justifyContent: "space-between" },
  style: { flex: 1, alignItems: "center", justifyContent: "center" },
  nib: { width: 28, height: 28, borderRadius: 14, borderColor: NOTE_COLORS.sand },
});
