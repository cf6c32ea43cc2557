import type { ReactElement } from "react";

import { AlarmSheet } from "../alarms/AlarmSheet";
import { DrawingLayer } from "../drawing/DrawingLayer";
import { LinkDialog } from "../links/LinkDialog";
import { PlaceSheet } from "../places/PlaceSheet";
import { TagSheet } from "../tags/TagSheet";
import { NoteExport } from "../transfer";
import { MergeClipsSheet } from "../voice/MergeClipsSheet";
import { VoiceRecorder } from "../voice/VoiceRecorder";
import { BackgroundSheet } from "./BackgroundSheet";
import { InsertSheet } from "./InsertSheet";
import { NoteMenu } from "./NoteMenu";
import type { OpenEditor } from "./useOpenEditor";

const NOTE_SHEETS = {
  alarm: AlarmSheet,
  place: PlaceSheet,
  voice: VoiceRecorder,
  merge: MergeClipsSheet,
  drawing: DrawingLayer,
  link: LinkDialog,
};

export type SheetName = keyof typeof NOTE_SHEETS | "insert" | "menu" | "background" | "tags" | "export";

interface Props {
  name: SheetName;
  editor: OpenEditor;
  onSheet: (sheet: SheetName) => void;
  onClose: () => void;
}

/** Whichever sheet is open over the editor. */
export function EditorSheet({ name, editor, onSheet, onClose }: Props): ReactElement {
  const { note } = editor;
  if (name === "insert") return <InsertSheet noteId={note.id} onSheet={onSheet} onClose={onClose} />;
  if (name === "menu") return <NoteMenu editor={editor} onSheet={onSheet} onClose={onClose} />;
  if (name === "background") return <BackgroundSheet note={note} onClose={onClose} />;
  if (name === "tags") return <TagSheet noteIds={[note.id]} onClose={onClose} />;
  if (name === "export") {
    const { session } = editor;
    return <NoteExport noteId={note.id} title={session.draft.title} save={() => session.save()} onClose={onClose} />;
  }
  const NoteSheet = NOTE_SHEETS[name];
  return <NoteSheet noteId={note.id} onClose={onClose} />;
}
