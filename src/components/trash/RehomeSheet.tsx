import type { ReactElement } from "react";

import { useAction, useAppSelector } from "@/hooks/store";
import type { TrashItem } from "@/libs/database/trash";
import { t, titleOf } from "@/libs/i18n";
import { selectBoardNames } from "@/store/boards/selectors";
import { restoreFromTrash } from "@/store/trash/actions";

import { BoardChoices } from "../boards/BoardChoices";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** Asks where a note should go when its own board is in the Trash. */
export function RehomeSheet({ note, onClose }: { note: TrashItem; onClose: () => void }): ReactElement {
  const board = useAppSelector(selectBoardNames).get(note.boardId ?? "");
  const act = useAction();

  function restoreTo(boardId: string | undefined): void {
    onClose();
    void act(restoreFromTrash(note, boardId));
  }

  return (
    <Sheet title={t("trash.rehome.title")} onClose={onClose}>
      <Text tone="muted">{t("trash.rehome.message", { name: titleOf(note) })}</Text>
      <BoardChoices chosen={[]} onChoose={restoreTo} />
      {board !== undefined && (
        <Button kind="quiet" label={t("trash.rehome.withBoard", { board })} onPress={() => restoreTo(note.boardId)} />
      )}
    </Sheet>
  );
}
