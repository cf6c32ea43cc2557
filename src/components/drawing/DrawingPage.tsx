import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ArrowsPointingOutIcon, ArrowUturnLeftIcon, ArrowUturnRightIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NOTE_COLORS, ON_NOTE, paperColor } from "@/constants/noteColors";
import { INKS, PEN_WIDTHS } from "@/constants/pens";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import type { Pen } from "@/domain/drawing/easel";
import type { Drawing } from "@/domain/records";
import { useFace } from "@/hooks/useFace";
import { t } from "@/libs/i18n";

import { Banner } from "../ui/Banner";
import { IconButton } from "../ui/IconButton";
import { Layer } from "../ui/Layer";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Ink } from "./Ink";
import { PenBar } from "./PenBar";
import { TouchSurface } from "./TouchSurface";
import { useEasel } from "./useEasel";

export interface DrawingPageProps {
  noteId: string;
  /** The drawing to go on with. Without one, a new drawing begins. */
  drawing?: Drawing;
  onClose: () => void;
}

const FIRST_PEN: Pen = { tool: "pen", color: INKS[0].color, width: PEN_WIDTHS[1].width };

export default function DrawingPage({ noteId, drawing, onClose }: DrawingPageProps): ReactElement | null {
  const face = useFace(noteId);
  const insets = useSafeAreaInsets();
  const { easel, send, failure, finish } = useEasel(noteId, drawing);
  const [pen, setPen] = useState(FIRST_PEN);
  const blank = !easel.slots.some(Boolean);
  const done = async (): Promise<void> => void ((await finish()) && onClose());
  if (!face) return null;

  const commands = [
    { type: "undo", icon: ArrowUturnLeftIcon, label: t("common.undo"), disabled: easel.undo.length === 0 },
    { type: "redo", icon: ArrowUturnRightIcon, label: t("common.redo"), disabled: easel.redo.length === 0 },
    { type: "fit", icon: ArrowsPointingOutIcon, label: t("drawing.fit"), disabled: blank },
  ] as const;
  const clearance = { top: insets.top + SPACE.sm, left: insets.left + SPACE.sm, right: insets.right + SPACE.lg };

  return (
    <Layer label={t("drawing.name")} onDismiss={done}>
      <View
        style={[styles.page, { backgroundColor: paperColor(face.bgValue) }]}
        onLayout={({ nativeEvent: { layout } }) => send({ type: "resize", size: layout })}
      >
        {blank && !easel.gesture && (
          <Text tone="mutedInk" style={styles.hint}>
            {t("drawing.hint")}
          </Text>
        )}
        {easel.size && <Ink easel={easel} size={easel.size} />}
        <TouchSurface pen={pen} onAction={send} />
        <View style={[styles.top, clearance]}>
          <View style={styles.header}>
            <View style={[styles.commands, { backgroundColor: paperColor(face.bgValue) }]}>
              {commands.map(({ type, ...command }) => (
                <IconButton key={type} {...command} color={ON_NOTE.ink} onPress={() => send({ type })} />
              ))}
            </View>
            <Touchable onPress={done} style={styles.done}>
              <Text variant="strong" style={styles.doneLabel}>
                {t("common.done")}
              </Text>
            </Touchable>
          </View>
          {failure !== undefined && (
            <Banner warning message={failure} action={{ label: t("drawing.leave"), onPress: onClose }} />
          )}
        </View>
        <PenBar pen={pen} onChange={setPen} drawing={easel.gesture !== null} />
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", alignItems: "center", justifyContent: "center" },
  hint: { maxWidth: 240, textAlign: "center" },
  top: { position: "absolute", gap: SPACE.sm, pointerEvents: "box-none" },
  header: { flexDirection: "row", justifyContent: "space-between", pointerEvents: "box-none" },
  commands: { flexDirection: "row", borderRadius: RADIUS.bar },
  done: {
    minHeight: SIZE.target,
    paddingHorizontal: 20,
    justifyContent: "center",
    borderRadius: RADIUS.bar,
    backgroundColor: ON_NOTE.ink,
  },
  doneLabel: { color: NOTE_COLORS.snow },
});
