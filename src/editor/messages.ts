// What the app and the editor's page say to each other. Each side gets the other's messages in the order sent.
import type { Refusal } from "@/domain/refusal";

export const TEXT_MARKS = ["bold", "italic", "underline", "strike"] as const;
export const LIST_KINDS = ["bulletList", "orderedList", "taskList"] as const;

export type TextMark = (typeof TEXT_MARKS)[number];
export type ListKind = (typeof LIST_KINDS)[number];

/** How the text at the caret is set. */
export interface Formats {
  marks: TextMark[];
  list: ListKind | null;
  canIndent: boolean;
  color: string | null;
  font: string | null;
  link: string | null;
}

export const NO_FORMATS: Formats = { marks: [], list: null, canIndent: false, color: null, font: null, link: null };

export type FormatCommand =
  | { name: "mark"; mark: TextMark }
  | { name: "list"; list: ListKind }
  | { name: "color" | "font"; value: string | null }
  | { name: "indent" | "outdent" | "unlink" | "clear" };

export interface PageLook {
  /** The colour that text has to be readable on. */
  paper: string;
  fontSize: number;
}

export interface PageWords {
  label: string;
  placeholder: string;
  emptyTask: string;
}

/** An edit, as the top-level blocks that stay at each end and the JSON of those now between them. */
export interface BlockSplice {
  head: number;
  tail: number;
  blocks: string[];
}

export interface FocusOptions {
  /** Without it, the caret stays where it was. */
  atEnd?: boolean;
  /** Keeps an on-screen keyboard down until the text is tapped. */
  quietly?: boolean;
}

export type HostMessage =
  | { type: "open"; noteId: string; body: string; look: PageLook; words: PageWords }
  | { type: "close" }
  /** Text that changed elsewhere. The page takes it only if it has sent no more than `seen` edits. */
  | { type: "offer"; body: string; stamp: string; seen: number }
  | { type: "look"; look: PageLook }
  | ({ type: "focus" } & FocusOptions)
  | { type: "prepend"; text: string }
  | { type: "format"; command: FormatCommand }
  | { type: "travel"; direction: "undo" | "redo" }
  /** Something else was done, so further typing is a new undo step. */
  | { type: "endStep" }
  | { type: "ping" };

export type PageMessage =
  | { type: "ready" }
  | { type: "pong" }
  | { type: "edited"; splice: BlockSplice; newStep: boolean }
  | { type: "taken"; stamp: string }
  | { type: "formats"; formats: Formats }
  | { type: "height"; noteId?: string; height: number }
  /** Where the caret is, when it has to be kept in view, and null once it need not be. */
  | { type: "caret"; span: { top: number; bottom: number } | null }
  | { type: "shortcut"; name: "undo" | "redo" | "leave" }
  | { type: "openLink"; url: string }
  | { type: "pastedLink"; url: string }
  /** Pasted files as data addresses, and a count of the pictures that only the network could have given. */
  | { type: "pastedFiles"; files: { name: string; uri: string }[]; leftOut: number }
  | { type: "refused"; key: Refusal["key"]; values?: Refusal["values"] };
