import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  ArrowUpTrayIcon,
  ClockIcon,
  LockClosedIcon,
  LockOpenIcon,
  QueueListIcon,
  TrashIcon,
} from "react-native-heroicons/outline";

import { useAction } from "@/hooks/store";
import { t, titleOf } from "@/libs/i18n";
import { setLocked } from "@/store/lock/actions";
import { trashNotes } from "@/store/trash/actions";

import { goBack } from "../navigation/goBack";
import { MenuSheet } from "../ui/MenuSheet";
import type { SheetName } from "./EditorSheet";
import type { OpenEditor } from "./useOpenEditor";

interface Props {
  editor: OpenEditor;
  onSheet: (sheet: SheetName) => void;
  onClose: () => void;
}

export function NoteMenu({ editor, onSheet, onClose }: Props): ReactElement {
  const { id, locked } = editor.note;
  const act = useAction();

  async function showHistory(): Promise<void> {
    await editor.session.save();
    router.push(`/history/${id}`);
  }

  function remove(): void {
    goBack();
    void act(trashNotes([id]));
  }

  return (
    <MenuSheet
      title={titleOf(editor.session.draft)}
      onClose={onClose}
      items={[
        { label: t("editor.history"), icon: ClockIcon, onPress: showHistory },
        {
          label: t(locked ? "lock.unlock" : "lock.lock"),
          icon: locked ? LockOpenIcon : LockClosedIcon,
          onPress: () => act(setLocked([id], !locked)),
        },
        { label: t("editor.mergeClips"), icon: QueueListIcon, onPress: () => onSheet("merge") },
        { label: t("transfer.export.action"), icon: ArrowUpTrayIcon, onPress: () => onSheet("export") },
        { label: t("common.delete"), icon: TrashIcon, danger: true, onPress: remove },
      ]}
    />
  );
}
