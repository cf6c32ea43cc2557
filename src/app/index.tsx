import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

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

const MIN_WIDTH_FOR_FULL_SIDEBAR = 1000;

export default function HomeRoute(): ReactElement {
  const board = useAppSelector(selectCurrentBoard);
  const isFirstRun = useAppSelector((state) => state.resident.boards.length === 0);
  const wide = useIsWide();
  const isSidebarCompact = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_SIDEBAR;
  const palette = usePalette();

  if (isFirstRun) return <FirstRun />;
  if (!board) return <BoardsRoute />;
  return (
    <Ground style={styles.home}>
      {wide && (
        <View style={[styles.side, { width: isSidebarCompact ? 300 : 380, borderColor: palette.raised }]}>
          <Rail current="boards" />
          <Pane title={t("common.sections.boards")}>
            <BoardList besideCanvas compact={isSidebarCompact} />
          </Pane>
        </View>
      )}
      <BoardCanvas board={board} />
    </Ground>
  );
}

const styles = StyleSheet.create({
  home: { flexDirection: "row" },
  side: { flexDirection: "row", borderRightWidth: 1 },
});
