import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { menuSet, selectMenu } from "@/store/canvas/slice";

import { TagSheet } from "../../tags/TagSheet";
import type { Pilot } from "../camera/useCamera";
import { DuplicateSheet, MoveSheet } from "./BoardSheets";
import { ConnectorMenu } from "./ConnectorMenu";
import { FrameDialog } from "./FrameDialog";
import { ItemMenu } from "./ItemMenu";
import { ShortcutsSheet } from "./ShortcutsSheet";
import { ToolsMenu } from "./ToolsMenu";

/** Whichever sheet or dialog is open over the canvas. */
export function Menus({ pilot, boardId }: { pilot: Pilot; boardId: string }): ReactElement | null {
  const menu = useAppSelector(selectMenu);
  const dispatch = useAppDispatch();
  const close = (): void => void dispatch(menuSet(null));

  switch (menu?.kind) {
    case undefined:
      return null;
    case "items":
    case "colour":
      return <ItemMenu ids={menu.ids} coloursOnly={menu.kind === "colour"} onClose={close} />;
    case "tags":
      return <TagSheet noteIds={menu.ids} onClose={close} />;
    case "duplicate":
      return <DuplicateSheet ids={menu.ids} boardId={boardId} onClose={close} />;
    case "move":
      return <MoveSheet ids={menu.ids} boardId={boardId} onClose={close} />;
    case "connector":
    case "connectorLabel":
      return <ConnectorMenu id={menu.id} labelling={menu.kind === "connectorLabel"} onClose={close} />;
    case "newFrame":
      return <FrameDialog pilot={pilot} at={menu.at} onClose={close} />;
    case "frameName":
      return <FrameDialog pilot={pilot} id={menu.id} onClose={close} />;
    case "board":
      return <ToolsMenu pilot={pilot} at={menu.at} onClose={close} />;
    case "shortcuts":
      return <ShortcutsSheet onClose={close} />;
  }
}
