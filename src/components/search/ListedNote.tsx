import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Squares2X2Icon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { fold } from "@/domain/search/fold";
import { useAction, useAppSelector } from "@/hooks/store";
import { selectBoardNames } from "@/store/boards/selectors";

import { noteLabel } from "../canvas/noteLabel";
import { NoteTile } from "../canvas/NoteTile";
import { openNote } from "../navigation/openNote";
import { TagPills } from "../tags/TagPills";
import { Pill } from "../ui/Pill";

interface Props extends ComponentProps<typeof NoteTile> {
  /** The board and tags whose names hold one of these are marked. */
  terms?: readonly string[];
}

/** A note in a list that spans the boards: it names its board and tags, and opens with the canvas left on its card. */
export function ListedNote({ face, terms = [], pills, onPress, style, "aria-label": label, ...props }: Props): ReactElement {
  const act = useAction();
  const board = useAppSelector(selectBoardNames).get(face.boardId) ?? "";
  const foundByBoard = !face.locked && terms.some((term) => fold(board).includes(term));

  return (
    <NoteTile
      {...props}
      face={face}
      aria-label={`${label ?? noteLabel(face)}, ${board}`}
      pills={
        <>
          <Pill icon={Squares2X2Icon} label={board} marked={foundByBoard} />
          {pills}
          {face.tagIds.length > 0 && <TagPills tagIds={face.tagIds} terms={terms} />}
        </>
      }
      onPress={() => {
        onPress?.();
        void act(openNote(face.id));
      }}
      style={[styles.tile, style]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, marginTop: SPACE.sm, marginBottom: SPACE.xs, marginHorizontal: SPACE.sm },
});
