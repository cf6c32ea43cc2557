import type { ReactElement } from "react";
import { FingerPrintIcon } from "react-native-heroicons/outline";

import { Refusal } from "@/domain/refusal";
import { useAppDispatch } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { supportsPasskeys } from "@/libs/passkeys";
import { signInWithPasskey } from "@/store/account/signIn";

import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Field } from "../ui/Field";
import { Segmented } from "../ui/Segmented";

const METHODS = ["email", "phone"] as const;

/** Both addresses are kept, so that switching the method loses nothing that was typed. */
export interface AddressDraft {
  method: (typeof METHODS)[number];
  email: string;
  phone: string;
}

interface Props {
  draft: AddressDraft;
  onChange: (draft: AddressDraft) => void;
  onSend: (address: string) => Promise<unknown>;
}

export function AddressForm({ draft, onChange, onSend }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { method } = draft;
  const passkey = useSubmit(() => dispatch(signInWithPasskey()));
  const sending = useSubmit(async () => {
    if (!draft[method].trim()) throw new Refusal(method === "email" ? "account.refused.badEmail" : "account.refused.badPhone");
    await onSend(draft[method]);
  });

  function change(fields: Partial<AddressDraft>): void {
    sending.clearError();
    onChange({ ...draft, ...fields });
  }

  return (
    <>
      <Segmented
        label={t("account.form.method")}
        options={METHODS.map((value) => ({ value, label: t(`account.form.${value}`) }))}
        value={method}
        onChange={(chosen) => change({ method: chosen })}
      />
      <Field
        key={method}
        label={t(`account.form.${method}Label`)}
        placeholder={t(`account.form.${method}Example`)}
        inputMode={method === "email" ? "email" : "tel"}
        autoComplete={method === "email" ? "email" : "tel"}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        value={draft[method]}
        error={sending.error}
        onChangeText={(typed) => change({ [method]: typed })}
        onSubmitEditing={() => void sending.submit()}
      />
      <Button label={t("account.form.send")} busy={sending.busy} onPress={sending.submit} />
      {supportsPasskeys() && (
        <Button
          kind="quiet"
          icon={FingerPrintIcon}
          label={t("account.form.passkey")}
          busy={passkey.busy}
          onPress={passkey.submit}
        />
      )}
      <ErrorText message={passkey.error} />
    </>
  );
}
