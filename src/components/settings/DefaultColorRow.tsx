import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SwatchIcon } from "react-native-heroicons/outline";

import { NOTE_COLORS, ON_NOTE, type NoteColor } from "@/constants/noteColors";
import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { changeSetting, selectDefaultColor } from "@/store/settings/settings";

import { ColorGrid } from "../ui/ColorGrid";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

export function DefaultColorRow(): ReactElement {
  const color = useAppSelector(selectDefaultColor);
  const act = useAction();
  const [open, setOpen] = useState(false);
  const label = t("settings.defaultColor");

  const saveColor = (selectedColor: NoteColor): Promise<void> =>
    act(async (dispatch) => {
      await dispatch(changeSetting("defaultColor", selectedColor));
      setOpen(false);
    });

  return (
    <>
      <Row
        chevron
        icon={SwatchIcon}
        label={label}
        aria-label={`${label}, ${t(`common.colours.${color}`)}`}
        trailing={<View style={[styles.swatch, { backgroundColor: NOTE_COLORS[color] }]} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Text tone="muted">{t("settings.defaultColorHint")}</Text>
          <ColorGrid value={color} onChange={saveColor} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 22, height: 22, borderRadius: 7, borderWidth: 1, borderColor: ON_NOTE.chip },
});
