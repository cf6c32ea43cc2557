// The page inside the WebView or iframe. It is loaded once, and shows one note's text after another.
import { Editor } from "@tiptap/core";
import { closeHistory, isHistoryTransaction, undoDepth } from "@tiptap/pm/history";
import type { Node } from "@tiptap/pm/model";
import { EditorState, Selection } from "@tiptap/pm/state";

import { bodyFromText } from "@/domain/body/document";

import type { HostMessage, PageWords } from "../messages";
import { forgetTold, listen, tell, tellIfChanged } from "./bridge";
import { carriedOver, documentOf, spliceBetween } from "./documents";
import { extensions } from "./extensions";
import { formatsAtCaret, formatting } from "./formats";
import { applyLook } from "./look";

const STATES_SET_ASIDE = 8;
const PAUSE_MS = 300;

/** All that the page remembers of the open note, apart from the editor's own state. */
interface Visit {
  noteId?: string;
  words?: PageWords;
  /** The blocks that the app has been sent, and in how many edits. */
  sent: readonly Node[];
  edits: number;
  undoDepth: number;
  /** States that a change from elsewhere replaced. Undoing a restore brings one back, with its history. */
  setAside: EditorState[];
}

const newVisit = (): Visit => ({ sent: [], edits: 0, undoDepth: 0, setAside: [] });

let visit = newVisit();
let caretToldAt = -Infinity;

const editor = new Editor({
  element: document.body,
  editable: false,
  // The other rules would take the stars and underscores out of pasted text.
  enablePasteRules: ["link"],
  extensions: extensions(() => visit.words?.emptyTask ?? ""),
  editorProps: {
    handleScrollToSelection() {
      queueMicrotask(tellCaret);
      return false;
    },
    handleClick(_view, position, { target, metaKey, ctrlKey }) {
      const url = (metaKey || ctrlKey) && (target as Element).closest("a")?.href;
      if (url) tell({ type: "openLink", url });
      else tellCaret(position);
      return Boolean(url);
    },
  },
  onBlur: () => tell({ type: "caret", span: null }),
  onTransaction({ transaction, appendedTransactions }) {
    if ([transaction, ...appendedTransactions].some(({ docChanged }) => docChanged)) {
      const [sent, depth] = [view.state.doc.children, undoDepth(view.state) as number];
      const newStep = depth !== visit.undoDepth && !isHistoryTransaction(transaction);
      tell({ type: "edited", splice: spliceBetween(visit.sent, sent), newStep });
      visit = { ...visit, sent, edits: visit.edits + 1, undoDepth: depth };
    }
    tellIfChanged({ type: "formats", formats: formatsAtCaret(editor) });
  },
});
const { view, schema } = editor;

const tellHeight = (): void => tellIfChanged({ type: "height", noteId: visit.noteId, height: view.dom.offsetHeight });

function tellCaret(position = view.state.selection.head): void {
  const { top, bottom } = view.coordsAtPos(position);
  tellHeight();
  // In a run of keys only a new line is news. After a pause, the note may have been scrolled.
  (performance.now() - caretToldAt < PAUSE_MS ? tellIfChanged : tell)({ type: "caret", span: { top, bottom } });
  caretToldAt = performance.now();
}

const endStep = (): void => view.dispatch(closeHistory(view.state.tr));

const freshState = (doc: Node, selection = Selection.atEnd(doc)): EditorState =>
  EditorState.create({ doc, selection, plugins: view.state.plugins });

function show(state: EditorState): void {
  view.updateState(state);
  visit.undoDepth = undoDepth(state) as number;
  endStep();
  tellHeight();
}

function begin({ body, noteId, words }: { body: string; noteId?: string; words?: PageWords }): void {
  visit = { ...newVisit(), noteId, words };
  forgetTold();
  const attributes = words && {
    role: "textbox",
    "aria-multiline": "true",
    "aria-label": words.label,
    "aria-placeholder": words.placeholder,
  };
  editor.setOptions({ editable: words !== undefined, editorProps: { attributes } });
  show(freshState(documentOf(schema, body)));
}

/** Text from elsewhere starts a new history, so that undo can never take it back. */
function take(body: string): void {
  const { state } = view;
  const doc = documentOf(schema, body);
  if (doc.eq(state.doc)) return;
  const selection = carriedOver(state.selection, doc);
  const known = visit.setAside.find((earlier) => earlier.doc.eq(doc));
  visit.setAside = [state, ...visit.setAside].slice(0, STATES_SET_ASIDE);
  show(known?.apply(known.tr.setSelection(selection.getBookmark().resolve(known.doc))) ?? freshState(doc, selection));
}

function act(message: HostMessage): unknown {
  switch (message.type) {
    case "open":
      applyLook(view, message.look);
      return begin(message);
    case "close":
      view.dom.blur();
      return begin({ body: "" });
    case "offer":
      if (message.seen !== visit.edits) return;
      take(message.body);
      visit.sent = [];
      return tell({ type: "taken", stamp: message.stamp });
    case "look":
      return applyLook(view, message.look);
    case "focus":
      view.dom.inputMode = message.quietly ? "none" : "text";
      if (message.atEnd) editor.commands.focus("end");
      return view.focus();
    case "prepend": {
      const range = { from: 0, to: editor.isEmpty ? view.state.doc.content.size : 0 };
      return editor.commands.insertContentAt(range, bodyFromText(message.text).content ?? []);
    }
    case "format":
      endStep();
      formatting(editor, message.command).run();
      return endStep();
    case "travel":
      return editor.commands[message.direction]() || tell({ type: "refused", key: "common.changedSince" });
    case "endStep":
      return endStep();
    case "ping":
      return tell({ type: "pong" });
  }
}

listen(act);
new ResizeObserver(tellHeight).observe(view.dom);
// The frame gets the keyboard before any message can ask for it, and no key may fall in between.
window.addEventListener("focus", () => view.hasFocus() || view.focus());
window.addEventListener("pointerup", () => (view.dom.inputMode = "text"));
for (const style of ["normal", "italic"]) void document.fonts.load(`${style} 1rem Inter`);
tell({ type: "ready" });
