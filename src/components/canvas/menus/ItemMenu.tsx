import type { ReactElement } from "react";

import type { NoteColor } from "@/constants/noteColors";
import { isCard } from "@/domain/canvas/content";
import { useAction } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { colorItems } from "@/store/canvas/arranging";

import { ColorGrid } from "../../ui/ColorGrid";
import { MenuSheet } from "../../ui/MenuSheet";
import { nameOf } from "../noteLabel";
import { useItemActions } from "./useItemActions";

const ROWS = [
  "conflict",
  "rename",
  "pin",
  "tags",
  "duplicate",
  "move",
  "lock",
  "connect",
  "frame",
  "select",
  "fit",
  "delete",
] as const;

interface Props {
  ids: readonly string[];
  coloursOnly: boolean;
  onClose: () => void;
}

/** The menu of a card, a frame or a selection. */
export function ItemMenu({ ids, coloursOnly, onClose }: Props): ReactElement | null {
  const { items, actions } = useItemActions(ids);
  const act = useAction();
  const [first] = items;
  if (!first) return null;
  const colors = new Set(items.map((item) => (isCard(item) ? item.bgValue : item.color)));

  function paint(color: NoteColor): void {
    onClose();
    void act(colorItems(ids, color));
  }

  return (
    <MenuSheet
      title={items.length === 1 ? nameOf(first) : t("canvas.selection.count", { count: items.length })}
      items={coloursOnly ? [] : ROWS.map((name) => actions[name])}
      onClose={onClose}
    >
      <ColorGrid value={colors.size === 1 ? [...colors][0] : null} onChange={paint} />
    </MenuSheet>
  );
}
