import { ON_NOTE, paperColor } from "@/constants/noteColors";
import { RADIUS, TYPE } from "@/constants/theme";

import { readableColor } from "../../body/colors";
import { illustrationOf } from "../../body/paper";
import { CARD, insetsOf, layOutCard, type Band, type CardLayout, type CardPill } from "../../canvas/cardLayout";
import { centreOf, grown, type Box } from "../../canvas/geometry";
import { textWidth } from "../../canvas/textWidth";
import { pictureOf } from "../../drawing/picture";
import type { Shape } from "../../drawing/shapes";
import type { NoteFace } from "../../notes/face";
import { element, type SvgElement } from "./svg";
import { labelIn, wordsIn } from "./words";

/** What a card shows besides what its face holds. */
export interface CardExtras {
  thumbnail?: string | null;
  shapes: readonly Shape[];
  wordsFor(part: CardPill | { kind: "voice" | "locked" }): string;
}

const PILL = { fontSize: TYPE.tiny.fontSize, padding: 7, fill: ON_NOTE.chip };

function drawingIn(room: Box, shapes: readonly Shape[]): SvgElement {
  const { box, runs } = pictureOf(shapes, 2 * room.width);
  const [from, to] = [centreOf(box), centreOf(room)];
  const scale = Math.min(room.width / box.width, room.height / box.height);
  return element(
    "g",
    { fill: "none", transform: `translate(${to.x} ${to.y}) scale(${scale}) translate(${-from.x} ${-from.y})` },
    runs.map(({ path, color, width }) => element("path", { d: path, stroke: color, strokeWidth: width }))
  );
}

function checkboxAt(x: number, y: number, checked: boolean): SvgElement[] {
  const box = { x: x + 1, y: y + 2, width: CARD.checkbox - 2, height: CARD.checkbox - 2, rx: 4 };
  return [
    element("rect", { ...box, fill: checked ? ON_NOTE.ink : "none", stroke: ON_NOTE.ink, strokeWidth: 1.5 }),
    ...(checked
      ? [element("path", { d: `M${x + 4.5} ${y + 9}l2.5 3l4.5-6`, fill: "none", stroke: ON_NOTE.onPin, strokeWidth: 2 })]
      : []),
  ];
}

/** A card as the canvas lays it out. */
export function cardOf(face: NoteFace, { thumbnail, shapes, wordsFor }: CardExtras): SvgElement[] {
  const { title, lines, blocks, pillRows } = layOutCard(face);
  const paper = illustrationOf(face)?.sky ?? paperColor(face.bgValue);
  const boxOf = ({ top, height }: Band, inset = 0): Box => ({
    x: CARD.padding + inset,
    y: top,
    width: face.width - 2 * CARD.padding - inset,
    height,
  });

  function lineOf({ line, ...band }: CardLayout["lines"][number]): SvgElement[] {
    const { mark, words } = insetsOf(line);
    const spans = line.spans.map((span) =>
      line.task?.checked
        ? { ...span, strike: true as const, color: ON_NOTE.muted }
        : { ...span, color: span.color && readableColor(span.color, paper) }
    );
    return [
      ...(line.task ? checkboxAt(CARD.padding + mark, band.top, line.task.checked) : []),
      ...(line.marker ? wordsIn(boxOf(band, mark), [{ text: line.marker }], TYPE.small) : []),
      ...wordsIn(boxOf(band, words), spans, TYPE.small),
    ];
  }

  function pillsIn(room: Box, texts: readonly string[]): SvgElement[] {
    let { x } = room;
    return texts.flatMap((text, index) => {
      const share = (room.x + room.width - x) / (texts.length - index);
      const box = {
        ...room,
        x,
        height: CARD.pill,
        width: Math.min(share, textWidth({ text }, PILL.fontSize) + 2 * PILL.padding + 1),
      };
      x += box.width + CARD.pillGap;
      return labelIn(box, { text }, PILL);
    });
  }

  function blockOf({ kind, ...band }: CardLayout["blocks"][number]): SvgElement[] {
    const box = boxOf(band);
    const panel = element("rect", { ...box, rx: RADIUS.small, fill: ON_NOTE.panel });
    if (kind === "drawing") return [drawingIn(box, shapes)];
    if (kind === "photo")
      return [thumbnail ? element("image", { ...box, href: thumbnail, preserveAspectRatio: "xMidYMid slice" }) : panel];
    if (kind !== "link") return pillsIn(box, [wordsFor({ kind })]);
    return [
      panel,
      ...wordsIn(grown(box, -8), [{ text: face.link?.title ?? face.link?.url ?? "", underline: true }], TYPE.tiny),
    ];
  }

  return [
    element("rect", { width: face.width, height: face.height, rx: RADIUS.card, fill: paper, stroke: ON_NOTE.chip }),
    ...(title ? wordsIn(boxOf(title), [{ text: face.title, bold: true }], TYPE.cardTitle) : []),
    ...lines.flatMap(lineOf),
    ...blocks.flatMap(blockOf),
    ...pillRows.flatMap(({ pills, ...band }) => pillsIn(boxOf(band), pills.map(wordsFor).filter(Boolean))),
    ...(face.pinned ? [element("circle", { cx: face.width - 5, cy: 5, r: 8, fill: ON_NOTE.pin })] : []),
  ];
}
