import { useState, type ReactElement } from "react";

import { useAppDispatch } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { addLinkCard } from "@/store/links/actions";

import { Dialog } from "../ui/Dialog";
import { Field } from "../ui/Field";

export function LinkDialog({ noteId, onClose }: { noteId: string; onClose: () => void }): ReactElement {
  const [address, setAddress] = useState("");
  const dispatch = useAppDispatch();
  const adding = useSubmit(() => dispatch(addLinkCard(noteId, address)).then(onClose));
  const cancel = { label: t("common.cancel"), kind: "quiet", onPress: onClose } as const;

  return (
    <Dialog
      title={t("links.add")}
      onDismiss={onClose}
      actions={[cancel, { label: t("links.add"), onPress: adding.submit, busy: adding.busy }]}
    >
      <Field
        autoFocus
        label={t("links.address")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        value={address}
        error={adding.error}
        onChange={adding.clearError}
        onChangeText={setAddress}
        onSubmitEditing={() => void adding.submit()}
      />
    </Dialog>
  );
}
