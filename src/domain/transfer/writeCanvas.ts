import { pick } from "es-toolkit/object";

import { paperColor } from "@/constants/noteColors";

import type { Box } from "../canvas/geometry";
import { bottomFirst } from "../canvas/stacking";
import type { Connector, Fields, Frame } from "../records";
import type { ExportedNote } from "./exported";
import { markdownOf } from "./markdown/write";
import type { NodeExtras } from "./readCanvas";

/** The format takes whole numbers only. */
const rounded = ({ x, y, width, height }: Box): Box => ({
  x: Math.round(x),
  y: Math.round(y),
  width: Math.ceil(width),
  height: Math.ceil(height),
});

function nodeOf(exported: ExportedNote): Fields {
  const { note, tags, links } = exported;
  const isOnlyLink = links.length === 1 && !markdownOf({ ...exported, links: [] });
  const corkbell: NodeExtras = { tags, ...pick(note, ["pinned", "autoHeight", "createdAt", "updatedAt"]) };
  const content = isOnlyLink ? { type: "link", url: links[0]?.url } : { type: "text", text: markdownOf(exported).slice(0, -1) };
  return {
    id: note.id,
    ...content,
    ...rounded(note),
    ...(note.bgValue !== "snow" && { color: paperColor(note.bgValue) }),
    corkbell,
  };
}

/** A board as a JSON Canvas file. Later nodes lie on top. */
export function canvasOf(notes: readonly ExportedNote[], frames: readonly Frame[], connectors: readonly Connector[]): string {
  const nodes = [
    ...frames.map((frame) => ({
      id: frame.id,
      type: "group",
      label: frame.name,
      ...rounded(frame),
      ...(frame.color !== null && { color: paperColor(frame.color) }),
    })),
    ...[...notes].sort((a, b) => bottomFirst(a.note, b.note)).map(nodeOf),
  ];
  const ids = new Set(nodes.map(({ id }) => id));
  const edges = connectors
    .filter(({ fromId, toId }) => ids.has(fromId) && ids.has(toId))
    .map(({ id, fromId, toId, label }) => ({ id, fromNode: fromId, toNode: toId, ...(label && { label }) }));
  return JSON.stringify({ nodes, edges }, null, "\t");
}
