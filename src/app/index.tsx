import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BoardList } from "@/components/boards/BoardList";
import { FirstRun } from "@/components/boards/FirstRun";
import { BoardCanvas } from "@/components/canvas/BoardCanvas";
import { Ground } from "@/components/navigation/Ground";
import { Pane } from "@/components/navigation/Pane";
import { Rail } from "@/components/navigation/Rail";
import { useAppSelector } from "@/hooks/store";
import { useIsWide } from "@/hooks/useIsWide";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import { selectCurrentBoard } from "@/store/boards/selectors";

import BoardsRoute from "./boards";

export default function HomeRoute(): ReactElement {
  const board = useAppSelector(selectCurrentBoard);
  const isFirstRun = useAppSelector((state) => state.resident.boards.length === 0);
  const wide = useIsWide();
  const palette = usePalette();

  if (isFirstRun) return <FirstRun />;
  if (!board) return <BoardsRoute />;
  return (
    <Ground style={styles.home}>
      {wide && (
        <View style={[styles.side, { borderColor: palette.raised }]}>
          <Rail current="boards" />
          <Pane title={t("common.sections.boards")}>
            <BoardList besideCanvas />
          </Pane>
        </View>
      )}
      <BoardCanvas board={board} />
    </Ground>
  );
}

const styles = StyleSheet.create({
  home: { flexDirection: "row" },
  side: { width: 380, flexDirection: "row", borderRightWidth: 1 },
});
