import { Redirect } from "expo-router";
import { upperFirst } from "es-toolkit/string";
import type { ReactElement } from "react";
import { ArrowPathIcon } from "react-native-heroicons/outline";

import { useAction, useAppSelector } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { t } from "@/libs/i18n";
import { formatNumber } from "@/libs/locale";
import { selectAccount } from "@/store/account/slice";
import { syncNow } from "@/store/sync/link";
import { selectSyncStatus } from "@/store/sync/slice";

import { Screen } from "../navigation/Screen";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { Row } from "../ui/Row";
import { describeLastSync } from "./syncLooks";
import { SyncStatusRow } from "./SyncStatusRow";

export function SyncScreen(): ReactElement {
  const account = useAppSelector(selectAccount);
  const { problem, refused, unread, waiting, files, catchingUp, lastSyncAt } = useAppSelector(selectSyncStatus);
  const act = useAction();
  const now = useNow();
  if (account === null) return <Redirect href="/settings" />;

  return (
    <Screen title={t("sync.title")}>
      <Group>
        <SyncStatusRow leadsOn={false} />
      </Group>
      {problem && <Banner warning={problem !== "unreachable"} message={t(`sync.problem.${problem}`)} />}
      {refused > 0 && <Banner warning message={t("sync.problem.someRefused", { count: refused })} />}
      {unread > 0 && <Banner warning message={t("sync.problem.unread", { count: unread })} />}
      <Group>
        <Row label={t("sync.lastSync")} value={upperFirst(describeLastSync(lastSyncAt, now))} />
        <Row label={t("sync.toSend")} value={waiting > 0 ? t("sync.changes", { count: waiting }) : t("sync.nothing")} />
        {files > 0 && <Row label={t("sync.files")} value={formatNumber(files)} />}
      </Group>
      <Button icon={ArrowPathIcon} label={t("sync.now")} busy={catchingUp && !problem} onPress={() => act(syncNow())} />
    </Screen>
  );
}
