import { Refusal } from "../refusal";
import { rounded, type Position } from "./geo";

/** Longer than any map link. */
const LONGEST_TEXT = 4000;

const DECIMAL = String.raw`([-+]?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DECIMAL},[+\s]*${DECIMAL}(?!\w|\.\d|[+ ][a-z])`;

/** Where links keep coordinates. A link's pin comes before the centre of its view. */
const LINK_FORMS = [
  String.raw`^.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]m?lat(?:itude)?=${DECIMAL}&m?(?:lon|lng|longitude)=${DECIMAL}`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr|pt|to)=(?:loc:|ll\.)?${PAIR}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`^geo:(?!0,0\?q=)${PAIR}`,
  String.raw`(?:[?&](?:ll|center|map)=|/@)${PAIR}`,
  String.raw`[#&]map=[\d.]+/${DECIMAL}/${DECIMAL}`,
  String.raw`[?&]cp=${DECIMAL}~${DECIMAL}`,
].map((source) => new RegExp(source, "i"));

const LONGITUDE_FIRST_LINK = /^https?:\/\/(?:\w+\.)?yandex\./i;
const LONGITUDE_FIRST_TEXT = /\b(?:longitude|long|lon|lng)\b.*\blat(?:itude)?\b/i;
const LABEL = /"?\b(?:latitude|lat|longitude|long|lon|lng)\b["\s.:=]*/gi;
/** A word, or a sign that coordinates do not have. */
const OTHER_TEXT = /\p{L}{2,}|[^\d\s.,;/°'"+\-()[\]{}NSEW]/iu;
const UNITS = ["°", "'", '"'];

/** Typographic signs, full-width digits and direction marks, as word processors and web pages leave them. */
function plain(text: string): string {
  return text
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[−–]/g, "-")
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ");
}

function fromLink(link: string): Position | undefined {
  const decoded = link.replace(/%([2-7][\da-f])/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const match = LINK_FORMS.map((form) => form.exec(decoded)).find(Boolean);
  if (!match) return undefined;
  const [first, second] = [Number(match[1]), Number(match[2])];
  return LONGITUDE_FIRST_LINK.test(link) ? { lat: second, lng: first } : { lat: first, lng: second };
}

/** Degrees, then perhaps minutes and seconds. NaN where the parts are not that. */
function angleOf(parts: readonly string[], hemisphere = ""): number {
  const sizes = parts.map((part, index) => {
    const size = Math.abs(parseFloat(part.replace(",", ".")));
    const rightUnit = /\d$/.test(part) || part.endsWith(UNITS[index] ?? "none");
    const inRange = index === 0 || (index < UNITS.length && size < 60 && /^\d/.test(part));
    return rightUnit && inRange && (index === parts.length - 1 || Number.isInteger(size)) ? size / 60 ** index : NaN;
  });
  const sign = parts[0]?.startsWith("-") || /[SW]/.test(hemisphere) ? -1 : 1;
  return sign * sizes.reduce((sum, size) => sum + size);
}

function fromFigures(text: string, longitudeFirst: boolean): Position | undefined {
  const figure = /\d\.\d/.test(text) ? /[-+]?\d+(?:\.\d+)?(?: ?[°'"])?/g : /[-+]?\d+(?:,\d+)?(?: ?[°'"])?/g;
  const parts: string[] = text.match(figure) ?? [];
  const secondDegrees = parts.findIndex((part, index) => index > 0 && part.endsWith("°"));
  const split = secondDegrees > 0 ? secondDegrees : parts.length / 2;
  if (/\d\.\d+\.\d/.test(text)) return undefined;
  const hemispheres = text.toUpperCase().replace(/[^NSEW]/g, "");
  if (split === 0 || !Number.isInteger(split) || !/^(?:[NS][EW]|[EW][NS])?$/.test(hemispheres)) return undefined;

  const [first, second] = [angleOf(parts.slice(0, split), hemispheres[0]), angleOf(parts.slice(split), hemispheres[1])];
  if (Number.isNaN(first + second)) return undefined;
  return (hemispheres ? /^[EW]/.test(hemispheres) : longitudeFirst) ? { lat: second, lng: first } : { lat: first, lng: second };
}

function fromText(text: string): Position | undefined {
  const pieces = text.replace(LABEL, " ").split(OTHER_TEXT);
  // Among words, two plain numbers are more likely a price or a house number.
  const likely = pieces.length === 1 ? pieces : pieces.filter((piece) => /°.*°|\d[.,]\d+\D+\d+[.,]\d{3}/.test(piece));
  return likely.map((piece) => fromFigures(piece, LONGITUDE_FIRST_TEXT.test(text))).find(Boolean);
}

/** Reads coordinates as people copy them: decimals with a point or a comma, degrees and minutes, or a link. */
export function parseCoordinates(typed: string): Position {
  if (typed.length > LONGEST_TEXT) throw new Refusal("places.refused.tooLong", { max: LONGEST_TEXT });
  const text = plain(typed);
  const link = /(?:https?:\/\/|\bgeo:|\b(?:[a-z]+\.)+[a-z]{2,}\/)(?:, |\S)+/i.exec(text)?.[0];
  const position = link ? (fromLink(link) ?? fromText(text.replace(link, "|"))) : fromText(text);
  // "O" is east in German and west in French and Spanish.
  if (!position && /[\d°'"] ?O\b/.test(text)) throw new Refusal("places.refused.eastOrWest");
  if (!position) throw new Refusal(link ? "places.refused.bareLink" : "places.refused.noCoordinates");
  if (Math.abs(position.lat) > 90) throw new Refusal("places.refused.latitude");
  if (Math.abs(position.lng) > 180) throw new Refusal("places.refused.longitude");
  return rounded(position);
}

/** The position in text that may be only half typed. */
export function coordinatesIn(typed: string): Position | null {
  try {
    return parseCoordinates(typed);
  } catch {
    return null;
  }
}

export function formatCoordinates(position: Position): string {
  const { lat, lng } = rounded(position);
  return `${lat}, ${lng}`;
}
