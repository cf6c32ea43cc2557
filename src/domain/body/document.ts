/** A note's body, in the JSON shape of the editor's documents. */
export interface BodyNode {
  type: string;
  attrs?: Record<string, unknown>;
  content?: BodyNode[];
  text?: string;
  marks?: BodyMark[];
}

export interface BodyMark {
  type: string;
  attrs?: Record<string, unknown>;
}

export function bodyFromText(text: string): BodyNode {
  const paragraph = (line: string): BodyNode => ({
    type: "paragraph",
    ...(line && { content: [{ type: "text", text: line }] }),
  });
  return { type: "doc", content: text.split(/\r\n?|\n/).map(paragraph) };
}

/** The document in a note's `body`. What is no document is shown as the text that it is, so that no word is lost. */
export function parseBody(body: string): BodyNode {
  try {
    const parsed = JSON.parse(body || "null") as BodyNode | null;
    return parsed?.type === "doc" ? parsed : bodyFromText(body);
  } catch {
    return bodyFromText(body);
  }
}

/** The words of a document, with a line for each paragraph. */
export function plainText(node: BodyNode): string {
  if (node.type === "hardBreak") return "\n";
  return node.text ?? (node.content ?? []).map(plainText).join(node.type === "paragraph" ? "" : "\n");
}
