import { useState, type ReactElement } from "react";
import { KeyIcon, LockClosedIcon, LockOpenIcon } from "react-native-heroicons/outline";

import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { choosePasscode, removePasscode, selectPasscodeHash } from "@/store/lock/passcode";

import { MenuSheet } from "../ui/MenuSheet";
import { Row } from "../ui/Row";

export function PasscodeRow(): ReactElement {
  const isSet = useAppSelector(selectPasscodeHash) !== null;
  const act = useAction();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Row
        chevron
        icon={LockClosedIcon}
        label={t("lock.passcode")}
        value={t(isSet ? "lock.on" : "lock.off")}
        onPress={() => (isSet ? setOpen(true) : act(choosePasscode()))}
      />
      {open && (
        <MenuSheet
          title={t("lock.passcode")}
          onClose={() => setOpen(false)}
          items={[
            { icon: KeyIcon, label: t("lock.change"), onPress: () => act(choosePasscode()) },
            { icon: LockOpenIcon, label: t("lock.turnOff"), danger: true, onPress: () => act(removePasscode()) },
          ]}
        />
      )}
    </>
  );
}
