import { useState, type ReactElement } from "react";

import { useAppDispatch } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { signOut, type NotesChoice } from "@/store/account/signOut";
import { readHeldOnlyHere } from "@/store/sync/account";

import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Sheet } from "../ui/Sheet";
import { NotesChoices } from "./NotesChoices";
import { OnlyHereWarning } from "./OnlyHereWarning";
import { useLoaded } from "./useLoaded";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const held = useLoaded(readHeldOnlyHere());
  const [choice, setChoice] = useState<NotesChoice>("keep");
  const { submit, busy, error } = useSubmit(() => dispatch(signOut(choice)));
  const removing = choice === "remove";

  return (
    <Sheet title={t("account.signOut.action")} onClose={onClose}>
      {held.value && <OnlyHereWarning held={held.value} />}
      <NotesChoices choice={choice} removeHint={t("account.notesHere.removeHint")} onChange={setChoice} />
      <Button
        kind={removing ? "danger" : "accent"}
        label={t(removing ? "account.signOut.remove" : "account.signOut.action")}
        disabled={removing && !held.value}
        busy={busy}
        onPress={submit}
      />
      <ErrorText message={error ?? held.error} />
    </Sheet>
  );
}
