import { useState, type ReactElement, type ReactNode } from "react";

import type { SentCode } from "@/domain/account/contract";
import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { callServer } from "@/store/account/server";
import { selectAccount } from "@/store/account/slice";

import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { CodeForm, type CodeUse } from "./CodeForm";

interface Props extends CodeUse {
  title: string;
  onClose: () => void;
  /** Shown until the code is sent. */
  children?: ReactNode;
}

/** Sends a fresh code to the signed-in account's own address, and asks for it. */
export function OwnCodeSheet({ title, onClose, children, ...use }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const address = useAppSelector(selectAccount)?.address ?? "";
  const [sent, setSent] = useState<SentCode>();
  const send = (): Promise<void> => dispatch(callServer("requestCode", { address })).then(setSent);
  const { submit, busy, error } = useSubmit(send);

  return (
    <Sheet title={title} onClose={onClose}>
      {sent ? (
        <CodeForm {...use} sent={sent} onResend={send} />
      ) : (
        <>
          {children}
          <Text tone="muted">{t("account.confirm.willSend", { address })}</Text>
          <Button label={t("account.form.send")} busy={busy} onPress={submit} />
          <ErrorText message={error} />
        </>
      )}
    </Sheet>
  );
}
