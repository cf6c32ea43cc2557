import { bodyFromText, parseBody, plainText } from "@/domain/body/document";
import { PageLink } from "@/editor/PageLink";

/** A page of plain text that speaks the editor's messages. While `held` is a list, what it says waits there. */
export function fakeEditorPage() {
  const link = new PageLink();
  const history = { undo: [], redo: [] };
  let edits = 0;

  const tell = (message) => (page.held ? page.held.push(message) : link.receive(JSON.stringify(message)));
  const load = (body) => {
    page.text = plainText(parseBody(body));
    Object.assign(history, { undo: [], redo: [] });
  };
  function change(text, newStep) {
    page.text = text;
    edits++;
    const blocks = bodyFromText(text).content.map((block) => JSON.stringify(block));
    tell({ type: "edited", splice: { head: 0, tail: 0, blocks }, newStep });
  }

  const answers = {
    open: ({ body }) => (load(body), (edits = 0)),
    close: () => load(""),
    ping: () => tell({ type: "pong" }),
    offer: ({ body, stamp, seen }) => seen === edits && (load(body), tell({ type: "taken", stamp })),
    travel({ direction }) {
      if (history[direction].length === 0) return;
      history[direction === "undo" ? "redo" : "undo"].push(page.text);
      change(history[direction].pop(), false);
    },
  };

  const page = {
    link,
    text: "",
    held: null,
    type(keys) {
      history.undo.push(page.text);
      change(page.text + keys, true);
    },
    release() {
      const { held } = page;
      page.held = null;
      held.forEach(tell);
    },
    /** What happens when the system ends the WebView's process. */
    reload() {
      load("");
      tell({ type: "ready" });
    },
  };

  link.connect({ post: (json) => answers[JSON.parse(json).type]?.(JSON.parse(json)), focus() {} });
  page.reload();
  return page;
}
