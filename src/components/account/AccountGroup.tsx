import { router } from "expo-router";
import type { ReactElement } from "react";
import { CloudIcon, ExclamationTriangleIcon, UserIcon } from "react-native-heroicons/outline";

import { useAppSelector, useServices } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectAccount, selectSignInProblem } from "@/store/account/slice";

import { SyncStatusRow } from "../sync/SyncStatusRow";
import { Group } from "../ui/Group";
import { Row } from "../ui/Row";
import { TileRow } from "../ui/TileRow";

function SignedOutRow(): ReactElement {
  const { cloud } = useServices();
  const problem = useAppSelector(selectSignInProblem);
  if (!cloud) {
    return <TileRow icon={CloudIcon} color="sand" title={t("account.notSetUp.title")} detail={t("account.notSetUp.message")} />;
  }
  return (
    <TileRow
      icon={problem ? ExclamationTriangleIcon : CloudIcon}
      color={problem ? "apricot" : "sky"}
      title={t("account.invitation.title")}
      detail={problem ?? t("account.invitation.message")}
      onPress={() => router.push("/sign-in")}
    />
  );
}

/** The top of Settings. */
export function AccountGroup(): ReactElement {
  const account = useAppSelector(selectAccount);
  return (
    <Group>
      {account === null && <SignedOutRow />}
      {account && <SyncStatusRow />}
      {account && <Row icon={UserIcon} label={t("account.title")} chevron onPress={() => router.push("/settings/account")} />}
    </Group>
  );
}
