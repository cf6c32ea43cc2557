import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  ArrowDownIcon,
  ArrowUpIcon,
  ArrowUpTrayIcon,
  PencilIcon,
  Square2StackIcon,
  TrashIcon,
} from "react-native-heroicons/outline";

import type { Board } from "@/domain/records";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { duplicateBoard, moveBoard, renameBoard, trashBoard } from "@/store/boards/actions";
import { selectBoards, selectCurrentBoard } from "@/store/boards/selectors";

import { goToCanvas } from "../navigation/goBack";
import { BoardExport } from "../transfer";
import { NameDialog } from "../ui/NameDialog";
import { ProgressDialog } from "../ui/ProgressDialog";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";

export function BoardMenu({ board, onClose }: { board: Board; onClose: () => void }): ReactElement {
  const boards = useAppSelector(selectBoards);
  const isCurrent = useAppSelector(selectCurrentBoard)?.id === board.id;
  const dispatch = useAppDispatch();
  const act = useAction();
  const [stage, setStage] = useState<"menu" | "renaming" | "duplicating" | "exporting">("menu");
  const index = boards.findIndex(({ id }) => id === board.id);

  async function duplicate(): Promise<void> {
    setStage("duplicating");
    await act(duplicateBoard(board.id));
    onClose();
  }

  function moveTo(place: number): void {
    onClose();
    void act(moveBoard(board.id, place));
  }

  async function remove(): Promise<void> {
    onClose();
    await act(trashBoard(board));
    if (isCurrent) goToCanvas();
  }

  if (stage === "duplicating") return <ProgressDialog title={t("boards.duplicating", { name: board.name })} />;
  if (stage === "exporting") return <BoardExport board={board} onClose={onClose} />;
  if (stage === "renaming") {
    return (
      <NameDialog
        title={t("boards.renameTitle")}
        label={t("boards.name")}
        initial={board.name}
        submitLabel={t("common.rename")}
        onSubmit={(name) => dispatch(renameBoard(board.id, name))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={board.name} onClose={onClose}>
      <View>
        <Row icon={PencilIcon} label={t("common.rename")} onPress={() => setStage("renaming")} />
        <Row icon={Square2StackIcon} label={t("common.duplicate")} onPress={duplicate} />
        <Row icon={ArrowUpTrayIcon} label={t("transfer.export.action")} onPress={() => setStage("exporting")} />
        {index > 0 && <Row icon={ArrowUpIcon} label={t("boards.moveUp")} onPress={() => moveTo(index - 1)} />}
        {index < boards.length - 1 && (
          <Row icon={ArrowDownIcon} label={t("boards.moveDown")} onPress={() => moveTo(index + 1)} />
        )}
        <Row icon={TrashIcon} label={t("common.delete")} danger onPress={remove} />
      </View>
    </Sheet>
  );
}
