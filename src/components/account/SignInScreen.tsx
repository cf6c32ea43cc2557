import { useState, type ReactElement } from "react";
import { ChatBubbleLeftIcon, CloudIcon, EnvelopeIcon } from "react-native-heroicons/outline";

import type { SentCode } from "@/domain/account/contract";
import { useAppDispatch, useAppSelector, useServices } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { requestSignInCode, signInWithCode } from "@/store/account/signIn";
import { selectAccount } from "@/store/account/slice";

import { Screen } from "../navigation/Screen";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Text } from "../ui/Text";
import { AddressForm, type AddressDraft } from "./AddressForm";
import { CodeForm } from "./CodeForm";
import { Pitch } from "./Pitch";
import { useLeaveWhen } from "./useLeaveWhen";

function SignInSteps(): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<AddressDraft>({ method: "email", email: "", phone: "" });
  const [sent, setSent] = useState<SentCode>();
  const send = (address: string): Promise<void> => dispatch(requestSignInCode(address)).then(setSent);

  if (!sent) {
    return (
      <Pitch icon={CloudIcon} color="sky" title={t("account.form.title")}>
        <Text tone="muted">{t("account.form.message")}</Text>
        <AddressForm draft={draft} onChange={setDraft} onSend={send} />
      </Pitch>
    );
  }
  return (
    <Pitch icon={sent.address.includes("@") ? EnvelopeIcon : ChatBubbleLeftIcon} color="sky" title={t("account.code.title")}>
      <CodeForm
        sent={sent}
        submitLabel={t("account.signIn")}
        onSubmit={(typed) => dispatch(signInWithCode(typed))}
        onResend={() => send(sent.address)}
      />
      <Button kind="plain" label={t("account.form.otherAddress")} onPress={() => setSent(undefined)} />
    </Pitch>
  );
}

export function SignInScreen(): ReactElement {
  const { cloud } = useServices();
  useLeaveWhen(Boolean(useAppSelector(selectAccount)));

  return (
    <Screen title={t("account.signIn")}>
      {cloud ? (
        <SignInSteps />
      ) : (
        <EmptyState icon={CloudIcon} color="sand" title={t("account.notSetUp.title")} message={t("account.notSetUp.message")} />
      )}
    </Screen>
  );
}
