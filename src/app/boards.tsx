import type { ReactElement } from "react";

import { BoardList } from "@/components/boards/BoardList";
import { RailScreen } from "@/components/navigation/RailScreen";

export default function BoardsRoute(): ReactElement {
  return (
    <RailScreen section="boards">
      <BoardList />
    </RailScreen>
  );
}
