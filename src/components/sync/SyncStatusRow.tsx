import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAppSelector } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { t } from "@/libs/i18n";
import { selectAccount } from "@/store/account/slice";
import { selectSyncState, selectSyncStatus } from "@/store/sync/slice";

import { TileRow } from "../ui/TileRow";
import { describeLastSync, SYNC_LOOKS } from "./syncLooks";

/** How sync stands, for which account, and when it last got through. It leads to the details, unless it heads them. */
export function SyncStatusRow({ leadsOn = true }: { leadsOn?: boolean }): ReactElement {
  const address = useAppSelector(selectAccount)?.address;
  const state = useAppSelector(selectSyncState);
  const time = describeLastSync(useAppSelector(selectSyncStatus).lastSyncAt, useNow());

  return (
    <TileRow
      {...SYNC_LOOKS[state]}
      title={t(`sync.state.${state}`)}
      detail={t("sync.accountAndTime", { address, time })}
      onPress={leadsOn ? () => router.navigate("/settings/sync") : undefined}
    />
  );
}
