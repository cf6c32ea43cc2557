import { useState, type ReactElement } from "react";

import { useAppDispatch } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { deleteAccount, type NotesChoice } from "@/store/account/signOut";

import { Banner } from "../ui/Banner";
import { NotesChoices } from "./NotesChoices";
import { OwnCodeSheet } from "./OwnCodeSheet";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [choice, setChoice] = useState<NotesChoice>("keep");
  return (
    <OwnCodeSheet
      danger
      title={t("account.delete.action")}
      submitLabel={t("account.delete.confirm")}
      onSubmit={(typed) => dispatch(deleteAccount(typed, choice))}
      onClose={onClose}
    >
      <Banner warning message={t("account.delete.message")} />
      <NotesChoices choice={choice} removeHint={t("account.notesHere.removeForGoodHint")} onChange={setChoice} />
    </OwnCodeSheet>
  );
}
