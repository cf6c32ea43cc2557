import { isPlainObject } from "es-toolkit/predicate";
import * as v from "valibot";

import { bodyFromText } from "../body/document";
import { LIMITS } from "../limits";
import { webUrl } from "../links/address";
import { NEW_CARD_SIZE } from "../notes/newNote";
import { finite, instant } from "../records/declare";
import { Refusal } from "../refusal";
import { paperFor } from "./canvasColors";
import { idOf, oneLine, skipMissing, tagFor, wordsFrom, type ImportedBoard, type ImportedNote, type Reading } from "./imported";
import { readMarkdown } from "./markdown/read";
import { kindOf, nameOf, stemOf, type Source } from "./sources";

const scalar = v.union([v.number(), v.pipe(v.string(), v.nonEmpty())]);
const name = v.pipe(scalar, v.transform(String));
const words = v.nullish(v.union([v.string(), name]), "");
const number = v.pipe(scalar, v.transform(Number), finite);
const length = v.pipe(number, v.gtValue(0));

/** What Corkbell adds to a node for its own sake. The format lets other apps pass over it. */
const extrasSchema = v.partial(
  v.object({ tags: v.array(v.string()), pinned: v.boolean(), autoHeight: v.boolean(), createdAt: instant, updatedAt: instant })
);
export type NodeExtras = v.InferOutput<typeof extrasSchema>;

const nodeSchema = v.object({
  id: words,
  type: words,
  x: number,
  y: number,
  width: v.fallback(length, NEW_CARD_SIZE.width),
  height: v.fallback(length, NEW_CARD_SIZE.height),
  color: v.fallback(name, ""),
  text: words,
  file: words,
  subpath: words,
  url: words,
  label: words,
  corkbell: v.fallback(extrasSchema, {}),
});
const edgeSchema = v.object({ fromNode: name, toNode: name, fromEnd: words, toEnd: words, label: words });
const list = v.nullish(v.array(v.unknown()), []);
const canvasSchema = v.object({ nodes: list, edges: list });

type Node = v.InferOutput<typeof nodeSchema>;
type Card = Omit<ImportedNote, "id">;
type NoteIn = (source: Source) => ImportedNote | undefined;

export const isCanvas = (json: unknown): boolean =>
  isPlainObject(json) && Array.isArray(json.nodes) && json.nodes.some((node) => v.is(nodeSchema, node));

const cardOf = (title: string, text: string, rest?: Partial<Card>): Card => ({
  fields: wordsFrom(title, bodyFromText(text)),
  tags: [],
  links: [],
  files: [],
  ...rest,
});

function contentOf({ type, text, file, subpath, url, label }: Node, reading: Reading, noteIn: NoteIn): Card {
  if (type === "text" || !(file || url)) {
    const { title, body, files } = readMarkdown(text || label, reading, { titleDepth: 6 });
    return cardOf("", "", { fields: wordsFrom(title ?? "", body), files });
  }
  if (url) {
    const address = webUrl(url);
    return address ? cardOf("", "", { links: [{ url: address, title: null }] }) : cardOf("", url);
  }
  const source = reading.find(file);
  if (source) return noteIn(source) ?? cardOf("", "", { files: [source] });
  // The card stays, as the board's layout and its connectors rest on it.
  skipMissing(reading, file);
  return cardOf(kindOf(file) ? stemOf(file) : nameOf(file), file + subpath);
}

/** A JSON Canvas as a board. `noteIn` gives the note in a Markdown or text file that a node shows. */
export function readCanvas(json: unknown, reading: Reading, noteIn: NoteIn): ImportedBoard {
  const isEmpty = isPlainObject(json) && Object.keys(json).every((key) => key === "metadata");
  const { nodes, edges } = v.parse(canvasSchema, json);
  if (!isEmpty && !("nodes" in Object(json) || "edges" in Object(json))) throw new Refusal("transfer.why.noCanvas");
  if (Math.max(nodes.length, edges.length) > LIMITS.importedNotes)
    throw new Refusal("transfer.tooMany", { max: LIMITS.importedNotes });

  const parsed = nodes.map((node) => v.safeParse(nodeSchema, node));
  // With other files beside it, the same canvas makes another board.
  const shown = parsed.map((node) => {
    const source = node.success && node.output.file ? reading.find(node.output.file) : undefined;
    return source && (noteIn(source)?.id ?? true);
  });
  const lines = edges.map((edge) => v.safeParse(edgeSchema, edge));
  const id = idOf(
    "canvas",
    shown,
    [...parsed, ...lines].map(({ output }) => output)
  );
  const board: ImportedBoard = { id, name: stemOf(reading.source.path), notes: [], frames: [], connectors: [] };
  const ids = new Map<string, string>();
  const skip = (part: "node" | "edge", index: number): void =>
    reading.skip(new Refusal(`transfer.skipped.${part}`, { number: index + 1, name: nameOf(reading.source.path) }));

  function add(node: Node, z: number): void {
    const { x, y, width, height } = node;
    const [own, color] = [`${id}-${z}`, paperFor(node.color)];
    if (node.type === "group") {
      board.frames.push({ id: own, name: oneLine(node.label), color: color ?? null, x, y, width, height });
    } else {
      const card = contentOf(node, reading, noteIn);
      const { tags, ...extras } = node.corkbell;
      const bgValue = color ?? card.fields.bgValue ?? "snow";
      const fields = { ...card.fields, x, y, z, width, height, autoHeight: false, bgValue, ...extras };
      board.notes.push({ ...card, id: own, fields, tags: tags?.map(tagFor) ?? card.tags });
    }
    if (!ids.has(node.id)) ids.set(node.id, own);
  }

  for (const [index, node] of parsed.entries()) {
    try {
      if (node.success) add(node.output, index);
      else skip("node", index);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skip("node", index);
    }
  }
  for (const [index, line] of lines.entries()) {
    const edge = line.success ? line.output : undefined;
    const ends = edge ? [ids.get(edge.fromNode), ids.get(edge.toNode)] : [];
    const [fromId, toId] = edge?.fromEnd === "arrow" && edge.toEnd === "none" ? ends.reverse() : ends;
    if (edge && fromId && toId && fromId !== toId)
      board.connectors.push({ id: `${id}-e${index}`, fromId, toId, label: oneLine(edge.label) });
    else skip("edge", index);
  }
  return board;
}
