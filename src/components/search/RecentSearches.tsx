import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ClockIcon } from "react-native-heroicons/outline";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import { searchesCleared } from "@/store/device/slice";

import { Icon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function RecentSearches({
  queries,
  onPick,
}: {
  queries: readonly string[];
  onPick: (query: string) => void;
}): ReactElement {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  return (
    <View role="group" aria-label={t("search.recent.title")} style={[styles.panel, { backgroundColor: palette.surface }]}>
      <View style={styles.header}>
        <Text aria-hidden variant="label" tone="muted" style={styles.words}>
          {t("search.recent.title")}
        </Text>
        <Touchable aria-label={t("search.recent.clearAll")} onPress={() => dispatch(searchesCleared())} style={styles.row}>
          <Text variant="label" tone="accent">
            {t("search.recent.clear")}
          </Text>
        </Touchable>
      </View>
      {queries.map((query) => (
        <Touchable key={query} onPress={() => onPick(query)} style={styles.row}>
          <Icon glyph={ClockIcon} size={20} color={palette.muted} />
          <Text numberOfLines={1} style={styles.words}>
            {query}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.bar, paddingBottom: SPACE.sm },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.lg },
  row: { minHeight: SIZE.target, paddingHorizontal: SPACE.lg, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
});
