import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { t } from "@/libs/i18n";

import { IconTile } from "../ui/IconTile";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import type { SheetName } from "./EditorSheet";
import { useInserts } from "./useInserts";

interface Props {
  noteId: string;
  onSheet: (sheet: SheetName) => void;
  onClose: () => void;
}

export function InsertSheet({ noteId, onSheet, onClose }: Props): ReactElement {
  const inserts = Object.values(useInserts(noteId, onSheet));
  const cellWidth = useHasLargeText() ? "50%" : "33.33%";
  return (
    <Sheet title={t("editor.insertTitle")} onClose={onClose}>
      <View style={styles.grid}>
        {inserts.map(({ name, icon, color, onPress }) => (
          <Touchable
            key={name}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={[styles.cell, { width: cellWidth }]}
          >
            <IconTile icon={icon} color={color} size={52} />
            <Text variant="label" style={styles.label}>
              {t(`editor.inserts.${name}.name`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { paddingVertical: SPACE.sm, alignItems: "center", gap: 6 },
  label: { maxWidth: "100%", textAlign: "center" },
});
