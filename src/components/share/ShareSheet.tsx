import { useState, type ReactElement } from "react";

import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import type { SharedItem } from "@/domain/share/item";
import { kindOf } from "@/domain/transfer/sources";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { createBoard } from "@/store/boards/actions";
import { selectBoards, selectCurrentBoard } from "@/store/boards/selectors";
import { discardShare } from "@/store/share/actions";
import { saveShare } from "@/store/share/save";
import { importShared } from "@/store/transfer/actions";

import { BoardChoices } from "../boards/BoardChoices";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Field } from "../ui/Field";
import { Sheet } from "../ui/Sheet";
import { SharePreview } from "./SharePreview";

/** Shows what came in, and saves it as a note on the board that the user picks. Closing it lets the item go. */
export default function ShareSheet({ item, waiting }: { item: SharedItem; waiting: number }): ReactElement {
  const dispatch = useAppDispatch();
  const act = useAction();
  const boards = useAppSelector(selectBoards);
  const lastUsed = useAppSelector(selectCurrentBoard);
  const [chosenId, setChosenId] = useState<string>();
  const [boardName, setBoardName] = useState("");
  const board = boards.find(({ id }) => id === chosenId) ?? lastUsed ?? boards[0];

  const { submit, busy, error } = useSubmit(async () =>
    dispatch(saveShare(item.id, board ?? (await dispatch(createBoard(boardName)))))
  );

  const footer = (
    <>
      <ErrorText message={error} />
      <Button label={t("common.save")} busy={busy} onPress={submit} />
    </>
  );

  return (
    <Sheet
      title={t("share.title")}
      aside={waiting > 0 ? t("share.waiting", { count: waiting }) : undefined}
      footer={footer}
      onClose={() => void act(discardShare(item.id))}
    >
      <SharePreview item={item} />
      {item.refusal !== "" && <Banner warning message={item.refusal} />}
      {item.files.some(({ name }) => kindOf(name)) && (
        <Banner
          message={t("transfer.import.offer")}
          action={{ label: t("transfer.import.fromShare"), onPress: () => act(importShared(item)) }}
        />
      )}
      {board ? (
        <BoardChoices chosen={[board.id]} onChoose={setChosenId} />
      ) : (
        <Field
          label={t("share.boardName")}
          value={boardName}
          onChangeText={setBoardName}
          onSubmitEditing={() => void submit()}
        />
      )}
    </Sheet>
  );
}
