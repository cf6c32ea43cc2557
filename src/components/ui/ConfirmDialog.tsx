import type { ReactElement } from "react";

import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";

import { Dialog } from "./Dialog";
import { ErrorText } from "./ErrorText";

interface Props {
  title: string;
  /** Names what will go. */
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onClose }: Props): ReactElement {
  const { submit, busy, error } = useSubmit(() => onConfirm().then(onClose));
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[
        { label: t("common.cancel"), kind: "quiet", onPress: onClose, disabled: busy },
        { label: confirmLabel, kind: "danger", onPress: submit, busy },
      ]}
    >
      <ErrorText message={error} />
    </Dialog>
  );
}
