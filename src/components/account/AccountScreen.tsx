import { useState, type ReactElement } from "react";
import { ArrowRightOnRectangleIcon, TrashIcon, UserIcon } from "react-native-heroicons/outline";

import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectAccount } from "@/store/account/slice";

import { Screen } from "../navigation/Screen";
import { Group } from "../ui/Group";
import { Row } from "../ui/Row";
import { TileRow } from "../ui/TileRow";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { Passkeys } from "./Passkeys";
import { SignOutSheet } from "./SignOutSheet";
import { useLeaveWhen } from "./useLeaveWhen";

export function AccountScreen(): ReactElement {
  const account = useAppSelector(selectAccount);
  const [sheet, setSheet] = useState<"signOut" | "delete">();
  const close = (): void => setSheet(undefined);
  useLeaveWhen(account === null);

  return (
    <Screen title={t("account.title")}>
      {account && (
        <>
          <Group>
            <TileRow icon={UserIcon} color="sky" title={account.address} detail={t("account.codesGoHere")} />
          </Group>
          <Passkeys />
          <Group>
            <Row
              icon={ArrowRightOnRectangleIcon}
              label={t("account.signOut.action")}
              chevron
              onPress={() => setSheet("signOut")}
            />
            <Row danger icon={TrashIcon} label={t("account.delete.action")} chevron onPress={() => setSheet("delete")} />
          </Group>
          {sheet === "signOut" && <SignOutSheet onClose={close} />}
          {sheet === "delete" && <DeleteAccountSheet onClose={close} />}
        </>
      )}
    </Screen>
  );
}
