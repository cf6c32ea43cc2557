import { TYPE } from "@/constants/theme";

import { isPicture, isVoice } from "../attachments/kinds";
import type { NoteFace } from "../notes/face";
import type { PreviewLine } from "../notes/preview";
import { countRows, textWidth } from "./textWidth";

/** A card's measures, in board units. */
export const CARD = {
  padding: 12,
  minWidth: 96,
  minHeight: 56,
  maxSide: 2400,
  indent: 14,
  checkbox: 16,
  /** The room before the words of a checklist item, and before a locked note's title. */
  lead: 24,
  taskGap: 5,
  pill: 22,
  pillGap: 4,
} as const;

const HEIGHTS = { voice: 24, link: 68, locked: 57 };
const TITLE_ROWS = 3;
const FITTED_ROWS = 12;
const PILL_ROWS = 3;
const GAP = 8;

export type CardPill = { kind: "alarm" | "place" | "documents" } | { kind: "tag"; id: string };

/** Where a part lies, from the card's top edge. */
export interface Band {
  top: number;
  height: number;
}

export interface CardLayout {
  height: number;
  title: Band | null;
  lines: (Band & { line: PreviewLine })[];
  blocks: (Band & { kind: "photo" | "drawing" | keyof typeof HEIGHTS })[];
  pillRows: (Band & { pills: CardPill[] })[];
}

/** Where a line's bullet, number or checkbox starts, and where its words do. */
export function insetsOf({ depth = 0, marker, task }: PreviewLine): { mark: number; words: number } {
  const mark = Math.min(3, Math.max(0, depth - 1)) * CARD.indent;
  const markWidth = marker ? Math.ceil(textWidth({ text: marker.replace(/\d/g, "0") }, TYPE.small.fontSize)) + 6 : CARD.indent;
  return { mark, words: depth === 0 ? 0 : mark + (task ? CARD.lead : markWidth) };
}

/** Paragraphs that follow each other outside any list are drawn as one text. */
function withParagraphsJoined(lines: readonly PreviewLine[]): PreviewLine[] {
  const joined: PreviewLine[] = [];
  for (const line of lines) {
    const last = joined.at(-1);
    if (last && !last.depth && !line.depth)
      joined[joined.length - 1] = { spans: [...last.spans, { text: "\n" }, ...line.spans] };
    else joined.push(line);
  }
  return joined;
}

/** A pill's words can change with the day or a renaming, so it is given a likely width and shortened to fit. */
function pillRowsOf(face: NoteFace, room: number): CardPill[][] {
  const pills: [CardPill, number][] = [];
  if (face.alarms.length > 0) pills.push([{ kind: "alarm" }, 124]);
  if (face.places[0]) pills.push([{ kind: "place" }, 32 + textWidth({ text: face.places[0].name }, TYPE.tiny.fontSize)]);
  if (face.attachments.some(({ kind }) => kind === "document")) pills.push([{ kind: "documents" }, 110]);
  for (const id of face.tagIds) pills.push([{ kind: "tag", id }, 68]);

  const rows: CardPill[][] = [];
  let left = 0;
  for (const [pill, width] of pills) {
    if (width > left) {
      rows.push([]);
      left = room;
    }
    rows.at(-1)?.push(pill);
    left -= width + CARD.pillGap;
  }
  return rows.slice(0, PILL_ROWS);
}

/**
 * Places a card's parts without measuring anything, so that drawing, culling and touches agree on every device.
 * A card that the user has sized keeps its title and pills first, and shows as much of the rest as fits.
 */
export function layOutCard(face: NoteFace): CardLayout {
  const room = face.width - 2 * CARD.padding;
  const titleRoom = room - (face.locked ? CARD.lead : 0);
  const titleRows =
    face.title.trim() || face.locked ? countRows([{ text: face.title, bold: true }], TYPE.cardTitle.fontSize, titleRoom) : 0;
  const inside = face.autoHeight ? Infinity : face.height - CARD.padding - GAP;
  const titleHeight =
    Math.min(TITLE_ROWS, titleRows, Math.max(1, Math.floor(inside / TYPE.cardTitle.lineHeight))) * TYPE.cardTitle.lineHeight;

  let spare = inside - titleHeight;
  const claim = (height: number): boolean => height <= spare && (spare -= height) >= 0;
  const pillRows = pillRowsOf(face, room).filter((_, row) => claim(CARD.pill + (row === 0 ? GAP : CARD.pillGap)));
  const picture = Math.round(room * 0.58);
  const photo = face.attachments.some(isPicture) && claim(picture + GAP);
  const drawing = face.drawingIds.length > 0 && claim(picture + GAP);
  const voice = face.attachments.some(isVoice) && claim(HEIGHTS.voice + GAP);
  const link = face.link !== null && claim(HEIGHTS.link + GAP);

  let bottom: number = CARD.padding;
  function next(height: number, gap: number): Band {
    const top = bottom === CARD.padding ? bottom : bottom + gap;
    bottom = top + height;
    return { top, height };
  }

  const blocks: CardLayout["blocks"] = photo ? [{ kind: "photo", ...next(picture, 0) }] : [];
  const title = titleHeight > 0 ? next(titleHeight, 6) : null;
  if (face.locked && claim(HEIGHTS.locked + 4)) blocks.push({ kind: "locked", ...next(HEIGHTS.locked, 4) });

  const lines: CardLayout["lines"] = [];
  const { fontSize, lineHeight } = TYPE.small;
  let rowsLeft = face.autoHeight ? FITTED_ROWS : Infinity;
  for (const line of withParagraphsJoined(face.lines)) {
    const gap = line.task || lines.at(-1)?.line.task ? CARD.taskGap : lines.length === 0 ? 4 : 0;
    const wanted = countRows(line.spans, fontSize, room - insetsOf(line).words);
    const rows = Math.min(wanted, rowsLeft, Math.floor((spare - gap) / lineHeight));
    if (rows <= 0) break;
    rowsLeft -= rows;
    spare -= gap + rows * lineHeight;
    lines.push({ line, ...next(rows * lineHeight, gap) });
  }

  if (drawing) blocks.push({ kind: "drawing", ...next(picture, GAP) });
  if (voice) blocks.push({ kind: "voice", ...next(HEIGHTS.voice, 4) });
  if (link) blocks.push({ kind: "link", ...next(HEIGHTS.link, 6) });
  const placedPills = pillRows.map((pills, row) => ({ pills, ...next(CARD.pill, row === 0 ? GAP : CARD.pillGap) }));
  const height = face.autoHeight ? Math.max(CARD.minHeight, bottom + CARD.padding) : face.height;
  return { height, title, lines, blocks, pillRows: placedPills };
}
