import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { signOut } from "@/store/account/signOut";
import { selectAccount } from "@/store/account/slice";
import type { AppThunk } from "@/store/root";
import { joinAccount, readHeldOnlyHere } from "@/store/sync/account";
import { selectNeedsLibraryChoice } from "@/store/sync/slice";

import { Dialog } from "../ui/Dialog";
import { ErrorText } from "../ui/ErrorText";
import { OnlyHereWarning } from "./OnlyHereWarning";
import { useLoaded } from "./useLoaded";

function Question({ address }: { address: string }): ReactElement {
  const dispatch = useAppDispatch();
  const held = useLoaded(readHeldOnlyHere());
  const { submit, busy, error } = useSubmit((answer: AppThunk) => dispatch(answer));
  const backOut = (): Promise<void> => submit(signOut("keep"));

  return (
    <Dialog
      title={t("account.switch.title")}
      message={held.value && t("account.switch.message", { count: held.value.notes, address })}
      onDismiss={backOut}
      actions={[
        { label: t("account.switch.copy"), disabled: busy, onPress: () => submit(joinAccount("copy")) },
        {
          label: t("account.switch.remove"),
          kind: "danger",
          disabled: busy || !held.value,
          onPress: () => submit(joinAccount("remove")),
        },
        { label: t("account.switch.cancel"), kind: "quiet", disabled: busy, onPress: backOut },
      ]}
    >
      {held.value && <OnlyHereWarning held={held.value} />}
      <ErrorText message={error ?? held.error} />
    </Dialog>
  );
}

/** Asks before one account's notes reach another. */
export function AccountSwitch(): ReactElement | null {
  const account = useAppSelector(selectAccount);
  const undecided = useAppSelector(selectNeedsLibraryChoice);
  return account && undecided ? <Question address={account.address} /> : null;
}
