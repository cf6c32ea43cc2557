import type { ComponentProps, ReactElement } from "react";

import { t } from "@/libs/i18n";

import { Field } from "../ui/Field";

export function PassphraseField({
  isNew,
  ...props
}: Partial<ComponentProps<typeof Field>> & { isNew?: boolean }): ReactElement {
  return (
    <Field
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      label={t("backup.passphrase.label")}
      {...props}
    />
  );
}
