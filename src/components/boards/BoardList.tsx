import { usePathname } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PlusIcon, Squares2X2Icon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";
import type { Board } from "@/domain/records";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { t } from "@/libs/i18n";
import { createBoard, moveBoard } from "@/store/boards/actions";
import { selectBoards, selectCurrentBoard } from "@/store/boards/selectors";
import { openBoard } from "@/store/openBoard/load";

import { AdSlot } from "../billing/AdSlot";
import { goToCanvas } from "../navigation/goBack";
import { SearchLink } from "../search/SearchField";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { NameDialog } from "../ui/NameDialog";
import { PLUS_CLEARANCE, PlusButton } from "../ui/PlusButton";
import { SortableList } from "../ui/SortableList";
import { BoardMenu } from "./BoardMenu";
import { BoardRow } from "./BoardRow";

const MIN_WIDTH_FOR_THUMBNAILS = 360;

interface Props {
  /** Beside the canvas, the "+" belongs to notes, and a new board is the list's last row. */
  besideCanvas?: boolean;
  /** Omits the thumbnails. */
  compact?: boolean;
}

export function BoardList({ besideCanvas = false, compact = false }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const showsThumbnails = !compact && !hasLargeText && width >= MIN_WIDTH_FOR_THUMBNAILS;
  const boards = useAppSelector(selectBoards);
  const current = useAppSelector(selectCurrentBoard);
  const dispatch = useAppDispatch();
  const act = useAction();
  const insets = useSafeAreaInsets();
  const [creating, setCreating] = useState(false);
  const [menuFor, setMenuFor] = useState<Board>();

  // The home route renders the canvas itself. A late navigation to it would close a note that was opened meanwhile.
  const isHomeRoute = usePathname() === "/";
  const showCanvas = (): void => (isHomeRoute ? undefined : goToCanvas());

  return (
    <>
      <SearchLink />
      <SortableList
        items={boards}
        onMove={(board, index) => act(moveBoard(board.id, index))}
        renderRow={(board, isDragging) => (
          <View style={styles.cell}>
            <BoardRow
              board={board}
              current={board === current}
              showsThumbnail={showsThumbnails}
              onOpen={() => isDragging() || void act(openBoard(board.id)).then(showCanvas)}
              onMenu={() => isDragging() || setMenuFor(board)}
            />
          </View>
        )}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + PLUS_CLEARANCE }]}
        ListEmptyComponent={
          <EmptyState icon={Squares2X2Icon} title={t("boards.empty.title")} message={t("boards.empty.message")} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {besideCanvas && <Button kind="quiet" icon={PlusIcon} label={t("boards.new")} onPress={() => setCreating(true)} />}
            <AdSlot place="boards" />
          </View>
        }
      />
      {!besideCanvas && <PlusButton label={t("boards.new")} onPress={() => setCreating(true)} />}
      {creating && (
        <NameDialog
          title={t("boards.new")}
          label={t("boards.name")}
          submitLabel={t("boards.create")}
          onSubmit={(name) => dispatch(createBoard(name)).then(showCanvas)}
          onClose={() => setCreating(false)}
        />
      )}
      {menuFor && <BoardMenu board={menuFor} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  cell: { paddingBottom: SPACE.md },
  footer: { gap: SPACE.md },
});
