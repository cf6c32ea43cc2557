import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useAppSelector } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { t } from "@/libs/i18n";
import { selectAccount } from "@/store/account/slice";
import { selectSyncState, selectSyncStatus } from "@/store/sync/slice";

import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";
import { describeLastSync, SYNC_LOOKS } from "./syncLooks";

/** How sync stands, for which account, and when it last got through. */
export function SyncSummary({ trailing }: { trailing?: ReactNode }): ReactElement {
  const address = useAppSelector(selectAccount)?.address;
  const state = useAppSelector(selectSyncState);
  const time = describeLastSync(useAppSelector(selectSyncStatus).lastSyncAt, useNow());

  return (
    <View style={styles.summary}>
      <IconTile {...SYNC_LOOKS[state]} />
      <View style={styles.words}>
        <Text variant="strong">{t(`sync.state.${state}`)}</Text>
        <Text variant="detail" tone="muted">
          {t("sync.accountAndTime", { address, time })}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 14, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
});
