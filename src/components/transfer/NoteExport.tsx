import type { ReactElement } from "react";
import { Bars3BottomLeftIcon, DocumentTextIcon, HashtagIcon } from "react-native-heroicons/outline";

import { useAppDispatch } from "@/hooks/store";
import { titleOf } from "@/libs/i18n";
import { exportNote } from "@/store/transfer/exporting";

import { ExportSheet } from "./ExportSheet";

const FORMATS = { text: Bars3BottomLeftIcon, markdown: HashtagIcon, pdf: DocumentTextIcon };

interface Props {
  noteId: string;
  title: string;
  /** Stores what has just been typed. */
  save: () => Promise<unknown>;
  onClose: () => void;
}

export function NoteExport({ noteId, title, save, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ExportSheet
      name={titleOf({ title })}
      formats={FORMATS}
      onExport={(format, report) => save().then(() => dispatch(exportNote(noteId, format, report)))}
      onClose={onClose}
    />
  );
}
