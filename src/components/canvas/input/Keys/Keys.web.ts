import { router } from "expo-router";
import { use, useEffect } from "react";
import { tinykeys } from "tinykeys";

import { resized } from "@/domain/canvas/arrange";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { ScreenShown } from "@/hooks/useLibraryQuery";
import { useStableCallback } from "@/hooks/useStableCallback";
import { moveItems, place } from "@/store/canvas/arranging";
import { duplicateItems } from "@/store/canvas/copying";
import { menuSet, selectionSet, selectSelection } from "@/store/canvas/slice";
import { listViewSet } from "@/store/device/slice";
import { travel } from "@/store/undo/travel";

import type { Pilot } from "../../camera/useCamera";
import { useItemActions, type ItemAction } from "../../menus/useItemActions";
import { selectAll, writeNewNote } from "../intents";
import { COMMANDS, IN_LIST, REPEATING, SHORTCUTS, type Command, type Commands } from "../shortcuts";

const STEP = { pan: 80, move: 8, zoom: 1.25 };

const along = (key: string, length: number): { x: number; y: number } => ({
  x: length * (Number(key === "ArrowRight") - Number(key === "ArrowLeft")),
  y: length * (Number(key === "ArrowDown") - Number(key === "ArrowUp")),
});

function useCommands(pilot: Pilot, boardId: string): Commands {
  const selection = useAppSelector(selectSelection);
  const listed = useAppSelector((state) => state.device.listView);
  const { items, actions } = useItemActions(selection);
  const dispatch = useAppDispatch();
  const act = useAction();
  const ids = items.map(({ id }) => id);
  const run = (action: ItemAction | false) => (): unknown => action && action.onPress();

  return {
    newNote: () => act(writeNewNote(pilot.aimed())),
    newFrame: () => dispatch(menuSet({ kind: "newFrame" })),
    search: () => router.push("/search"),
    undo: () => act(travel("library", "undo")),
    redo: () => act(travel("library", "redo")),
    move: ({ key, shiftKey }) => {
      const stride = shiftKey ? 5 : 1;
      return ids.length > 0 ? act(moveItems(ids, along(key, STEP.move * stride))) : pilot.panBy(along(key, STEP.pan * stride));
    },
    zoomIn: () => pilot.zoomBy(STEP.zoom),
    zoomOut: () => pilot.zoomBy(1 / STEP.zoom),
    actualSize: () => pilot.zoomTo(1),
    fitAll: pilot.fitAll,
    list: () => dispatch(listViewSet(!listed)),
    select: () => dispatch(selectionSet(selection ? null : [])),
    selectAll: () => dispatch(selectAll()),
    resize: ({ key }) => act(place(items.map((item) => resized(item, along(key, 2 * STEP.move))))),
    duplicate: () => act(duplicateItems(ids, [boardId])),
    pin: run(actions.pin),
    tidy: run(actions.tidy),
    connect: run(actions.connect),
    delete: run(actions.delete),
    deselect: () => dispatch(selectionSet(null)),
    help: () => dispatch(menuSet({ kind: "shortcuts" })),
  };
}

/** The keyboard's shortcuts, while the canvas is the screen in front and nothing is being typed. */
export function Keys({ pilot, boardId }: { pilot: Pilot; boardId: string }): null {
  const shown = use(ScreenShown);
  const listed = useAppSelector((state) => state.device.listView);
  const commands = useCommands(pilot, boardId);

  const onKey = useStableCallback((command: Command, event: KeyboardEvent) => {
    const typing = event.target instanceof Element && event.target.closest("input, textarea, select, [contenteditable]");
    if (typing || document.querySelector("[aria-modal=true]") || (listed && !IN_LIST.includes(command))) return;
    event.preventDefault();
    if (!event.repeat || REPEATING.includes(command)) commands[command](event);
  });

  useEffect(() => {
    if (!shown) return;
    const bindings = COMMANDS.flatMap((command) =>
      SHORTCUTS[command].keys.map((keys) => [keys, (event: KeyboardEvent) => onKey(command, event)])
    );
    return tinykeys(window, Object.fromEntries(bindings));
  }, [shown, onKey]);

  return null;
}
