import { Extension, PasteRule, type Extensions } from "@tiptap/core";
import { Link } from "@tiptap/extension-link";
import { TaskItem, TaskList } from "@tiptap/extension-list";
import { TextStyleKit } from "@tiptap/extension-text-style";
import type { Node } from "@tiptap/pm/model";
import { Plugin } from "@tiptap/pm/state";
import StarterKit from "@tiptap/starter-kit";

import { LIMITS } from "@/domain/limits";

import { tell } from "./bridge";
import { Paste } from "./paste";

const SHORTCUTS = { "Mod-z": "undo", "Shift-Mod-z": "redo", "Mod-y": "redo", Escape: "leave" } as const;

function handOver(name: "undo" | "redo" | "leave"): true {
  tell({ type: "shortcut", name });
  return true;
}

/** Undo goes through the app, whose timeline also holds all that is not text. */
const Shortcuts = Extension.create({
  name: "shortcuts",
  priority: 1000,
  addKeyboardShortcuts: () => Object.fromEntries(Object.entries(SHORTCUTS).map(([keys, name]) => [keys, () => handOver(name)])),
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        handleDOMEvents: {
          beforeinput(_view, event) {
            if (!event.inputType.startsWith("history")) return false;
            event.preventDefault();
            return handOver(event.inputType === "historyUndo" ? "undo" : "redo");
          },
        },
      },
    }),
  ],
});

/** A document's size is never less than its text's, and costs nothing to ask for. */
const isTooLong = (doc: Node): boolean =>
  doc.content.size > LIMITS.noteCharacters && doc.textBetween(0, doc.content.size, "\n", "\n").length > LIMITS.noteCharacters;

const LengthLimit = Extension.create({
  name: "lengthLimit",
  addProseMirrorPlugins: () => [
    new Plugin({
      filterTransaction({ doc, before }) {
        if (doc.content.size <= before.content.size || !isTooLong(doc)) return true;
        tell({ type: "refused", key: "editor.tooLong", values: { max: LIMITS.noteCharacters } });
        return false;
      },
    }),
  ],
});

const NoteLink = Link.extend({
  // Text that is typed after a link is not part of it.
  inclusive: false,

  // The default rules would replace the href of a pasted link whose text looks like a URL.
  addPasteRules() {
    const skipLinkedText = ({ find, handler }: PasteRule): PasteRule =>
      new PasteRule({
        find,
        handler: (match) => {
          const isLinked = match.state.doc.rangeHasMark(match.range.from, match.range.to, this.type);
          return isLinked ? undefined : handler(match);
        },
      });
    return this.parent?.().map(skipLinkedText) ?? [];
  },
});

export const extensions = (emptyTaskLabel: () => string): Extensions => [
  StarterKit.configure({
    blockquote: false,
    code: false,
    codeBlock: false,
    heading: false,
    horizontalRule: false,
    gapcursor: false,
    trailingNode: false,
    link: false,
    undoRedo: { depth: LIMITS.undoSteps },
  }),
  NoteLink.configure({
    openOnClick: false,
    defaultProtocol: "https",
    HTMLAttributes: { target: null, rel: null },
  }),
  TextStyleKit.configure({ lineHeight: false }),
  TaskList,
  TaskItem.configure({ nested: true, a11y: { checkboxLabel: (item) => item.firstChild?.textContent || emptyTaskLabel() } }),
  Shortcuts,
  LengthLimit,
  Paste,
];
