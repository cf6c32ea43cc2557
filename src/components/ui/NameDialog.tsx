import { useState, type ReactElement } from "react";

import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";

import { Dialog } from "./Dialog";
import { Field } from "./Field";

interface Props {
  title: string;
  label: string;
  initial?: string;
  submitLabel: string;
  /** A refusal shows beside the field, and what was typed stays. */
  onSubmit: (typed: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one line of text. */
export function NameDialog({ title, label, initial = "", submitLabel, onSubmit, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState(initial);
  const { submit, busy, error, clearError } = useSubmit(() => onSubmit(typed).then(onClose));
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={[
        { label: t("common.cancel"), kind: "quiet", onPress: onClose },
        { label: submitLabel, onPress: submit, busy },
      ]}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label={label}
        value={typed}
        error={error}
        onChange={clearError}
        onChangeText={setTyped}
        onSubmitEditing={() => void submit()}
        submitBehavior="submit"
      />
    </Dialog>
  );
}
