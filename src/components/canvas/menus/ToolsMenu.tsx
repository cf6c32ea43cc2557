import type { ReactElement } from "react";
import { Platform } from "react-native";
import {
  CheckCircleIcon,
  ClipboardIcon,
  ListBulletIcon,
  MagnifyingGlassMinusIcon,
  MagnifyingGlassPlusIcon,
  PlusIcon,
  QuestionMarkCircleIcon,
} from "react-native-heroicons/outline";

import type { BoardPoint } from "@/domain/canvas/geometry";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectBounds } from "@/store/canvas/content";
import { menuSet, selectionSet } from "@/store/canvas/slice";
import { listViewSet } from "@/store/device/slice";
import { pasteFromClipboard } from "@/store/share/actions";

import { MenuSheet } from "../../ui/MenuSheet";
import type { Pilot } from "../camera/useCamera";
import { writeNewNote } from "../input/intents";
import { FrameIcon } from "./useItemActions";

/** The menu of the board itself: from the bar, or from a long press on an empty spot. */
export function ToolsMenu({ pilot, at, onClose }: { pilot: Pilot; at?: BoardPoint; onClose: () => void }): ReactElement {
  const hasItems = useAppSelector(selectBounds) !== null;
  const dispatch = useAppDispatch();
  const act = useAction();
  return (
    <MenuSheet
      title={t("canvas.tools")}
      items={[
        at !== undefined && { label: t("canvas.noteHere"), icon: PlusIcon, onPress: () => act(writeNewNote(at)) },
        { label: t("canvas.paste"), icon: ClipboardIcon, onPress: () => act(pasteFromClipboard()) },
        hasItems && { label: t("canvas.selection.several"), icon: CheckCircleIcon, onPress: () => dispatch(selectionSet([])) },
        { label: t("canvas.frame.new"), icon: FrameIcon, onPress: () => dispatch(menuSet({ kind: "newFrame", at })) },
        { label: t("canvas.zoomIn"), icon: MagnifyingGlassPlusIcon, onPress: () => pilot.zoomBy(2) },
        { label: t("canvas.zoomOut"), icon: MagnifyingGlassMinusIcon, onPress: () => pilot.zoomBy(0.5) },
        { label: t("canvas.listView"), icon: ListBulletIcon, onPress: () => dispatch(listViewSet(true)) },
        Platform.OS === "web" && {
          label: t("canvas.keys.title"),
          icon: QuestionMarkCircleIcon,
          onPress: () => dispatch(menuSet({ kind: "shortcuts" })),
        },
      ]}
      onClose={onClose}
    />
  );
}
