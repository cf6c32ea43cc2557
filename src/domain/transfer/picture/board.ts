import { ON_NOTE, paperColor } from "@/constants/noteColors";
import { PALETTES, RADIUS } from "@/constants/theme";

import { arrowPath, curveBetween } from "../../canvas/arrows";
import type { Content } from "../../canvas/content";
import { boundsOf, grown, type Box, type Size } from "../../canvas/geometry";
import { ARROW_LABEL, arrowLabelBox, FRAME_NAME, frameNameBox } from "../../canvas/hit";
import { bottomFirst } from "../../canvas/stacking";
import type { NoteFace } from "../../notes/face";
import { cardOf, type CardExtras } from "./card";
import { element, type SvgElement } from "./svg";
import { labelIn } from "./words";

export interface BoardPicture {
  svg: SvgElement;
  /** Null where no bitmap that a phone can make would be large enough to read. */
  pixels: Size | null;
}

const MARGIN = 32;
const BITMAP = { pixels: 16_000_000, side: 8192, sharpest: 2, legible: 0.75 };
const { ground, raised, muted } = PALETTES.day;

function pixelsFor({ width, height }: Size): Size | null {
  const scale = Math.min(BITMAP.sharpest, Math.sqrt(BITMAP.pixels / (width * height)), BITMAP.side / Math.max(width, height));
  return scale < BITMAP.legible ? null : { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}

export function boardPictureOf({ faces, frames, arrows }: Content, extrasOf: (face: NoteFace) => CardExtras): BoardPicture {
  const labelled = arrows.filter(({ label }) => label);
  const all = [...faces, ...frames, ...frames.map((frame) => frameNameBox(frame, 1)), ...labelled.map(arrowLabelBox)];
  const page = grown(boundsOf(all) ?? { x: 0, y: 0, width: 0, height: 0 }, MARGIN);
  // Pictures are drawn in 32-bit floats, so nothing is placed by its distance from the board's origin.
  const onPage = ({ x, y, width, height }: Box): Box => ({ x: x - page.x, y: y - page.y, width, height });
  const lines = arrows.map(({ from, to }) => arrowPath(curveBetween(from, to), page, 1));

  const parts = [
    element("rect", { ...onPage(page), fill: ground }),
    ...frames.map((frame) => {
      const tint = frame.color === null ? muted : paperColor(frame.color);
      return element("rect", {
        ...onPage(frame),
        rx: RADIUS.plus,
        fill: tint,
        fillOpacity: 0.15,
        stroke: tint,
        strokeWidth: 2,
      });
    }),
    ...lines.map((d) => element("path", { d, fill: "none", stroke: muted, strokeWidth: 2 })),
    ...[...faces]
      .sort(bottomFirst)
      .map((face) =>
        element("g", { transform: `translate(${onPage(face).x} ${onPage(face).y})` }, cardOf(face, extrasOf(face)))
      ),
    ...labelled.flatMap((arrow) =>
      labelIn(onPage(arrowLabelBox(arrow)), { text: arrow.label, bold: true }, { ...ARROW_LABEL, fill: raised })
    ),
    ...frames.flatMap((frame) =>
      labelIn(
        onPage(frameNameBox(frame, 1)),
        { text: frame.name, bold: true },
        { ...FRAME_NAME, fill: frame.color === null ? raised : paperColor(frame.color) }
      )
    ),
  ];
  const pen = {
    fill: ON_NOTE.ink,
    fontFamily: "Inter, Helvetica, Arial, sans-serif",
    strokeLinecap: "round",
    strokeLinejoin: "round",
  };
  const pixels = pixelsFor(page);
  const { width, height } = pixels ?? page;
  return {
    pixels,
    svg: element("svg", { width, height, viewBox: `0 0 ${page.width} ${page.height}` }, [element("g", pen, parts)]),
  };
}
