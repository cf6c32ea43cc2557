import { Extension } from "@tiptap/core";
import { closeHistory } from "@tiptap/pm/history";
import { Plugin, Selection } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";

import { bodyFromText, plainText, type BodyNode } from "@/domain/body/document";
import { EMBEDDED_PICTURE, readHtml, refuseIfTooLarge } from "@/domain/body/fromHtml";
import { refuseIfTooLong } from "@/domain/body/html/LineWriter";
import { LIMITS } from "@/domain/limits";
import { loneUrl } from "@/domain/links/address";
import { Refusal } from "@/domain/refusal";

import { tell } from "./bridge";
import { sliceToPaste } from "./documents";

/** Addresses in pasted text become links. Each is an edit of its own, which is too slow for a very long text. */
const LONGEST_SCANNED = 50_000;

function insert(view: EditorView, body: BodyNode): void {
  const { schema, selection, tr } = view.state;
  const doc = schema.nodeFromJSON(body);
  if (doc.content.size < LONGEST_SCANNED) tr.setMeta("uiEvent", "paste");
  view.dispatch(tr.replaceSelection(sliceToPaste(doc, selection.$from)).scrollIntoView());
}

function pasteLink(view: EditorView, url: string): void {
  const { selection, schema, tr } = view.state;
  const link = schema.mark("link", { href: url });
  if (!selection.empty) return view.dispatch(tr.addMark(selection.from, selection.to, link));
  const isOnItsOwn = selection.$from.depth === 1 && selection.$from.parent.content.size === 0;
  if (!isOnItsOwn) view.dispatch(tr.replaceSelectionWith(schema.text(url, [link]), false).scrollIntoView());
  tell({ type: "pastedLink", url });
}

function pasteFiles(files: File[]): void {
  const tooLarge = files.find(({ size }) => size > LIMITS.attachmentBytes);
  if (tooLarge) throw new Refusal("media.refused.tooLarge", { name: tooLarge.name, max: LIMITS.attachmentBytes / 2 ** 20 });

  const read = (file: File): Promise<{ name: string; uri: string }> =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve({ name: file.name, uri: reader.result as string });
      reader.onerror = () => reject(new Refusal("media.refused.damaged", { name: file.name }));
      reader.readAsDataURL(file);
    });
  Promise.all(files.map(read)).then((pasted) => tell({ type: "pastedFiles", files: pasted, leftOut: 0 }), refuse);
}

function refuse(error: unknown): true {
  if (!(error instanceof Refusal)) throw error;
  tell({ type: "refused", key: error.key, values: error.values });
  return true;
}

/** Takes what was pasted or dropped. False leaves it to the editor, which knows its own markup and one line of text. */
function take(view: EditorView, data: DataTransfer): boolean {
  const [html, text] = [data.getData("text/html"), data.getData("text/plain") || data.getData("text/uri-list")];
  const url = data.files.length === 0 && loneUrl(text);
  if (url) return (pasteLink(view, url), true);

  refuseIfTooLarge(html);
  if (html.includes("data-pm-slice")) return false;
  const { body, pictures } = readHtml(html);
  if (plainText(body)) {
    insert(view, body);
  } else if (data.files.length > 0) {
    return (pasteFiles([...data.files]), true);
  } else if (/[\r\n]/.test(text) || html) {
    refuseIfTooLong(text.length);
    if (text) insert(view, bodyFromText(text));
  } else {
    return false;
  }
  const files = pictures.filter((uri) => EMBEDDED_PICTURE.test(uri)).map((uri) => ({ name: "", uri }));
  if (pictures.length > 0) tell({ type: "pastedFiles", files, leftOut: pictures.length - files.length });
  return true;
}

/** A paste is an undo step of its own. */
function receive(view: EditorView, event: Event, data: DataTransfer | null): boolean {
  if (!data || !view.editable) return false;
  view.dispatch(closeHistory(view.state.tr));
  try {
    if (!take(view, data)) return false;
  } catch (error) {
    refuse(error);
  }
  event.preventDefault();
  view.dispatch(closeHistory(view.state.tr));
  return true;
}

export const Paste = Extension.create({
  name: "richPaste",
  priority: 2000,
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        handleDOMEvents: {
          paste: (view, event) => receive(view, event, event.clipboardData),
          drop(view, event) {
            const at = !view.dragging && view.posAtCoords({ left: event.clientX, top: event.clientY });
            if (!at) return false;
            view.dispatch(view.state.tr.setSelection(Selection.near(view.state.doc.resolve(at.pos))));
            return receive(view, event, event.dataTransfer);
          },
        },
      },
    }),
  ],
});
