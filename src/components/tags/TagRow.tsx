import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { EllipsisVerticalIcon, HashtagIcon } from "react-native-heroicons/outline";

import { RADIUS, SPACE } from "@/constants/theme";
import { hashed } from "@/domain/tags/tags";
import { usePalette } from "@/hooks/usePalette";
import type { CountedTag } from "@/libs/database/tags";
import { t } from "@/libs/i18n";

import { IconButton } from "../ui/IconButton";
import { Icon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function TagRow({ tag, onMenu }: { tag: CountedTag; onMenu: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.row, { backgroundColor: palette.surface }]}>
      <Touchable
        aria-label={t("tags.counted", { tag: hashed(tag), count: tag.notes })}
        onPress={() => router.push({ pathname: "/search", params: { tag: tag.id } })}
        style={styles.open}
      >
        <View style={[styles.sign, { backgroundColor: palette.ground }]}>
          <Icon glyph={HashtagIcon} size={20} color={palette.accent} />
        </View>
        <View style={styles.words}>
          <Text variant="strong">{tag.name}</Text>
          <Text variant="detail" tone="muted">
            {t("common.notes", { count: tag.notes })}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={EllipsisVerticalIcon} label={t("tags.menu", { tag: hashed(tag) })} onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACE.xs,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.bar,
  },
  open: { flex: 1, flexDirection: "row", alignItems: "center", padding: 10, paddingRight: 0, gap: SPACE.md },
  sign: { width: 44, height: 44, borderRadius: RADIUS.card, alignItems: "center", justifyContent: "center" },
  words: { flex: 1 },
});
