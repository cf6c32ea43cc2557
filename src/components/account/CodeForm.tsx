import { useState, type ReactElement } from "react";

import { CODE_DIGITS } from "@/domain/account/code";
import type { SentCode, TypedCode } from "@/domain/account/contract";
import { Refusal } from "@/domain/refusal";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";

import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Text } from "../ui/Text";
import { CodeField } from "./CodeField";

export interface CodeUse {
  submitLabel: string;
  /** What cannot be undone waits for its button. Otherwise the last digit sends the code. */
  danger?: boolean;
  onSubmit: (typed: TypedCode) => Promise<unknown>;
}

interface Props extends CodeUse {
  sent: SentCode;
  onResend: () => Promise<unknown>;
}

export function CodeForm({ sent, submitLabel, danger = false, onSubmit, onResend }: Props): ReactElement {
  const [code, setCode] = useState("");
  const [resent, setResent] = useState(false);
  const checking = useSubmit(async (typed: string) => {
    if (typed.length < CODE_DIGITS) throw new Refusal("account.code.incomplete");
    await onSubmit({ ...sent, code: typed });
  });
  const resending = useSubmit(async () => {
    await onResend();
    setResent(true);
    setCode("");
    checking.clearError();
  });

  function type(typed: string): void {
    if (typed === code) return;
    setCode(typed);
    checking.clearError();
    if (typed.length === CODE_DIGITS && !danger) void checking.submit(typed);
  }

  return (
    <>
      <Text tone="muted" aria-live="polite">
        {t(resent ? "account.code.sentAgain" : "account.code.sent", { address: sent.address })}
      </Text>
      <CodeField code={code} error={checking.error} onChange={type} />
      <Button
        kind={danger ? "danger" : "accent"}
        label={submitLabel}
        busy={checking.busy}
        onPress={() => checking.submit(code)}
      />
      <Button kind="quiet" label={t("account.code.resend")} busy={resending.busy} onPress={resending.submit} />
      <ErrorText message={resending.error} />
    </>
  );
}
