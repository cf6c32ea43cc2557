import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import type { Holdings } from "@/libs/database/holdings";
import { t } from "@/libs/i18n";
import { formatNumber } from "@/libs/locale";

import { Group } from "../ui/Group";
import { Text } from "../ui/Text";

/** A leading row, and under it how many boards, notes and files a library or a backup holds. */
export function HoldingsGroup({ holdings, children }: { holdings: Holdings; children: ReactElement }): ReactElement {
  return (
    <Group>
      {children}
      <View role="list" style={styles.figures}>
        {(["boards", "notes", "media"] as const).map((kind) => (
          <View key={kind} accessible role="listitem" style={styles.figure}>
            <Text variant="heading">{formatNumber(holdings[kind])}</Text>
            <Text variant="detail" tone="muted">
              {t(`backup.holds.${kind}`, { count: holdings[kind] })}
            </Text>
          </View>
        ))}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", paddingVertical: SPACE.md, gap: SPACE.sm },
  figure: { flex: 1, alignItems: "center" },
});
