import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ArrowUturnLeftIcon, DocumentTextIcon, Squares2X2Icon } from "react-native-heroicons/outline";

import { RADIUS, SPACE } from "@/constants/theme";
import { daysLeft } from "@/domain/trash";
import { useAppSelector } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import type { TrashItem } from "@/libs/database/trash";
import { t, titleOf } from "@/libs/i18n";
import { formatDay } from "@/libs/locale";
import { selectBoardNames } from "@/store/boards/selectors";

import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface Props {
  item: TrashItem;
  now: number;
  onRestore: () => void;
  onErase: () => void;
}

export function TrashRow({ item, now, onRestore, onErase }: Props): ReactElement {
  const palette = usePalette();
  const board = useAppSelector(selectBoardNames).get(item.boardId ?? "") ?? "";
  const isBoard = item.type === "boards";
  const name = titleOf(item);

  return (
    <View style={[styles.row, { backgroundColor: palette.surface }]}>
      <View style={styles.head}>
        <IconTile icon={isBoard ? Squares2X2Icon : DocumentTextIcon} color={item.bgValue ?? "sand"} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {isBoard ? t("trash.boardWith", { count: item.notes }) : t("trash.noteFrom", { board })}
          </Text>
          <Text variant="detail" tone="muted">
            {t("trash.dates", { day: formatDay(item.deletedAt, now), count: daysLeft(item.deletedAt, now) })}
          </Text>
        </View>
      </View>
      <ChipRow>
        <Chip
          icon={ArrowUturnLeftIcon}
          label={t("trash.restore")}
          aria-label={t("trash.restoreNamed", { name })}
          onPress={onRestore}
        />
        <Chip label={t("trash.erase")} aria-label={t("trash.eraseNamed", { name })} onPress={onErase} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    marginHorizontal: SPACE.sm,
    marginBottom: SPACE.md,
    padding: SPACE.md,
    paddingBottom: SPACE.sm,
    gap: SPACE.xs,
    borderRadius: RADIUS.bar,
  },
  head: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
});
