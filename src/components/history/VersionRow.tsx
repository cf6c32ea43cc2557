import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { paperColor } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import type { ListedVersion } from "@/libs/database/versions";
import { t } from "@/libs/i18n";

import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useVersionLabels } from "./useVersionLabels";

interface Props {
  version: ListedVersion;
  /** A word that sets it apart, like "Latest". */
  mark?: string;
  onPress: () => void;
}

export function VersionRow({ version, mark, onPress }: Props): ReactElement {
  const palette = usePalette();
  const { summary, moment, device } = useVersionLabels(version);
  const details = [
    device,
    summary?.attachments && t("history.attachments", { count: summary.attachments }),
    summary?.drawings && t("history.drawings", { count: summary.drawings }),
  ];

  return (
    <Touchable onPress={onPress} style={[styles.row, { backgroundColor: palette.surface }]}>
      <View style={[styles.edge, { backgroundColor: summary ? paperColor(summary.bgValue) : palette.raised }]} />
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="strong" style={styles.moment}>
            {moment}
          </Text>
          {mark !== undefined && (
            <Text variant="tiny" style={[styles.mark, { backgroundColor: palette.raised }]}>
              {mark}
            </Text>
          )}
        </View>
        <Text variant="small" numberOfLines={2}>
          {[summary?.title, summary?.excerpt].filter(Boolean).join(" · ")}
        </Text>
        <Text variant="detail" tone="muted">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    minHeight: 87,
    marginHorizontal: SPACE.xs,
    marginBottom: SPACE.sm,
    padding: SPACE.md,
    gap: SPACE.md,
    borderRadius: RADIUS.bar,
    flexDirection: "row",
  },
  edge: { width: 6, borderRadius: 3 },
  words: { flex: 1, gap: 2 },
  head: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  moment: { flex: 1 },
  mark: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.small, overflow: "hidden" },
});
