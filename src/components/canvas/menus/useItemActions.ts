import { useMemo } from "react";
import {
  ArrowLongRightIcon,
  ArrowRightCircleIcon,
  ArrowsPointingInIcon,
  CheckCircleIcon,
  ClockIcon,
  LockClosedIcon,
  LockOpenIcon,
  PencilIcon,
  Square2StackIcon,
  Squares2X2Icon,
  SwatchIcon,
  TagIcon,
  TrashIcon,
} from "react-native-heroicons/outline";

import { isCard, itemsAmong, type Item } from "@/domain/canvas/content";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectBoards } from "@/store/boards/selectors";
import { deleteItems, fitToContent, tidyCards } from "@/store/canvas/arranging";
import { connect } from "@/store/canvas/connectors";
import { selectContent } from "@/store/canvas/content";
import { connectingStarted, menuSet, selectionSet, selectSelection, type CanvasMenu } from "@/store/canvas/slice";
import { setLocked } from "@/store/lock/actions";
import { passLockGateFor } from "@/store/lock/gate";
import { setPinned } from "@/store/notes/actions";

import { openConflict } from "../../history/openHistory";
import { outlineGlyph, PinIcon, type Glyph } from "../../ui/icons";

export const FrameIcon = outlineGlyph("M7 3v18M17 3v18M3 7h18M3 17h18");

export interface ItemAction {
  label: string;
  icon: Glyph;
  danger?: boolean;
  onPress: () => unknown;
}

type ActionName =
  | "conflict"
  | "rename"
  | "pin"
  | "colour"
  | "tags"
  | "duplicate"
  | "move"
  | "lock"
  | "select"
  | "connect"
  | "tidy"
  | "frame"
  | "fit"
  | "delete";

/** All that can be done to these cards and frames, for the menu, the selection's bar and the keys alike. */
export function useItemActions(ids: readonly string[] | null): {
  items: Item[];
  actions: Record<ActionName, ItemAction | false>;
} {
  const content = useAppSelector((state) => (ids ? selectContent(state) : null));
  const hasOtherBoards = useAppSelector((state) => selectBoards(state).length > 1);
  const onCanvas = useAppSelector((state) => !state.device.listView);
  const selecting = useAppSelector((state) => selectSelection(state) !== null);
  const dispatch = useAppDispatch();
  const act = useAction();

  const items = useMemo(() => (content ? itemsAmong(content, new Set(ids)) : []), [content, ids]);
  const all = items.map(({ id }) => id);
  const cards = items.filter(isCard);
  const noteIds = cards.map(({ id }) => id);
  const lockedIds = cards.filter((card) => card.locked).map(({ id }) => id);
  const [first = "", second] = items.length <= 2 ? (ids ?? []).filter((id) => all.includes(id)) : [];
  const [pinned, locked] = [cards.every((card) => card.pinned), lockedIds.length === cards.length];
  const [any, anyCard] = [items.length > 0, cards.length > 0];
  const open = (menu: CanvasMenu) => (): unknown => dispatch(menuSet(menu));
  const action = (label: string, icon: Glyph, onPress: () => unknown): ItemAction => ({ label, icon, onPress });

  const disputed = items.length === 1 && cards.find((card) => card.conflictVersionId !== null);

  const actions = {
    conflict: disputed ? action(t("history.conflict.review"), ClockIcon, () => openConflict(disputed)) : (false as const),
    rename: items.length === 1 && !anyCard && action(t("common.rename"), PencilIcon, open({ kind: "frameName", id: first })),
    pin: anyCard && action(t(pinned ? "common.unpin" : "common.pin"), PinIcon, () => act(setPinned(noteIds, !pinned))),
    colour: any && action(t("common.colour"), SwatchIcon, open({ kind: "colour", ids: all })),
    tags:
      anyCard &&
      action(
        t("common.sections.tags"),
        TagIcon,
        async () =>
          (await act(passLockGateFor(lockedIds))) &&
          dispatch(menuSet({ kind: "tags", ids: noteIds, hasLockedNote: lockedIds.length > 0 }))
      ),
    duplicate: any && action(t("canvas.duplicateTo"), Square2StackIcon, open({ kind: "duplicate", ids: all })),
    move: any && hasOtherBoards && action(t("canvas.moveTo"), ArrowRightCircleIcon, open({ kind: "move", ids: all })),
    lock:
      anyCard &&
      action(t(locked ? "lock.unlock" : "lock.lock"), locked ? LockOpenIcon : LockClosedIcon, () =>
        act(setLocked(noteIds, !locked))
      ),
    select:
      any && onCanvas && !selecting && action(t("canvas.selection.start"), CheckCircleIcon, () => dispatch(selectionSet(all))),
    connect:
      first !== "" &&
      action(t("canvas.connector.add"), ArrowLongRightIcon, () =>
        second ? act(connect(first, second)) : dispatch(connectingStarted(first))
      ),
    tidy: cards.length > 1 && action(t("canvas.selection.tidy"), Squares2X2Icon, () => act(tidyCards(noteIds))),
    frame: any && selecting && action(t("canvas.frame.around"), FrameIcon, open({ kind: "newFrame" })),
    fit:
      cards.some((card) => !card.autoHeight) &&
      action(t("canvas.fitContent"), ArrowsPointingInIcon, () => act(fitToContent(noteIds))),
    delete: any && { ...action(t("common.delete"), TrashIcon, () => act(deleteItems(all))), danger: true },
  };
  return { items, actions };
}
