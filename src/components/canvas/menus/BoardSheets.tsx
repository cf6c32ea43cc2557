import { xor } from "es-toolkit/array";
import { useState, type ReactElement } from "react";

import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectBoards } from "@/store/boards/selectors";
import { duplicateItems, moveToBoard } from "@/store/canvas/copying";

import { BoardChoices } from "../../boards/BoardChoices";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";

interface Props {
  ids: readonly string[];
  boardId: string;
  onClose: () => void;
}

export function DuplicateSheet({ ids, boardId, onClose }: Props): ReactElement {
  const isOnlyBoard = useAppSelector(selectBoards).length === 1;
  const [chosen, setChosen] = useState(isOnlyBoard ? [boardId] : []);
  const act = useAction();

  function duplicate(): void {
    onClose();
    void act(duplicateItems(ids, chosen));
  }

  const footer = <Button label={t("common.duplicate")} disabled={chosen.length === 0} onPress={duplicate} />;

  return (
    <Sheet title={t("canvas.duplicateTo")} footer={footer} onClose={onClose}>
      <BoardChoices several chosen={chosen} onChoose={(id) => setChosen(xor(chosen, [id]))} />
    </Sheet>
  );
}

export function MoveSheet({ ids, boardId, onClose }: Props): ReactElement {
  const act = useAction();

  function move(toBoardId: string): void {
    onClose();
    void act(moveToBoard(ids, toBoardId));
  }

  return (
    <Sheet title={t("canvas.moveTo")} onClose={onClose}>
      <BoardChoices chosen={[]} except={boardId} onChoose={move} />
    </Sheet>
  );
}
