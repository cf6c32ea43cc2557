import type { ReactElement } from "react";

import { useAppDispatch } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { callServer } from "@/store/account/server";

import { OwnCodeSheet } from "./OwnCodeSheet";

/** Has whoever holds the device prove that the signed-in account is theirs. */
export function ConfirmByCode({ onConfirmed, onClose }: { onConfirmed: () => void; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <OwnCodeSheet
      title={t("account.confirm.title")}
      submitLabel={t("account.confirm.action")}
      onSubmit={(typed) => dispatch(callServer("confirmCode", typed)).then(onConfirmed)}
      onClose={onClose}
    />
  );
}
