import { LIMITS } from "../../limits";
import { Refusal } from "../../refusal";
import type { BodyMark, BodyNode } from "../document";
import type { Item, Line } from "./lists";

/** Marks with a key that is equal for equal marks. */
export interface Pen {
  marks: BodyMark[];
  key: string;
}

interface Run {
  text: string;
  pen: Pen;
}

const hasInk = ({ text }: Run): boolean => /[^\s\u200b]/.test(text);

function nodesOf({ text, pen: { marks } }: Run): BodyNode[] {
  return text
    .split("\n")
    .flatMap((piece, index) => [
      ...(index > 0 ? [{ type: "hardBreak" }] : []),
      ...(piece ? [{ type: "text", ...(marks.length > 0 && { marks }), text: piece }] : []),
    ]);
}

/** Gathers text into lines, treating white space as a browser shows it. */
export class LineWriter {
  readonly lines: Line[] = [];
  /** The list item that the next line starts. */
  item: Item | undefined;
  private runs: Run[] = [];
  /** A space here would not show. */
  private swallowsSpace = true;
  /** The line shows even with no words in it. */
  private propped = false;
  private characters = 0;

  get isAtStart(): boolean {
    return this.runs.length === 0;
  }

  write(source: string, pen: Pen, keepsSpace = false): void {
    let text = source.replace(/\r\n?/g, "\n").replace(/[^\P{Cc}\t\n]|\ufeff/gu, "");
    if (!keepsSpace) text = text.replace(/[ \t\n]+/g, " ");
    if (!keepsSpace && this.swallowsSpace) text = text.replace(/^ /, "");
    if (!text) return;

    this.count(text === "\n" || text === "\u00a0" ? 1 : text.trim().length);
    this.swallowsSpace = !keepsSpace && text.endsWith(" ");
    this.propped ||= text.includes("\u00a0");
    // Browsers copy an ordinary space beside a link as an unbreakable one, in an element of its own.
    if (text === "\u00a0") text = " ";
    const last = this.runs.at(-1);
    if (last?.pen.key === pen.key) last.text += text;
    else this.runs.push({ text, pen });
  }

  breakLine(pen: Pen): void {
    this.write("\n", pen, true);
    this.swallowsSpace = this.propped = true;
  }

  endLine(level: number): void {
    const runs = this.runs.slice(0, this.runs.findLastIndex(hasInk) + 1);
    const last = runs.at(-1);
    if (last) last.text = last.text.trimEnd();
    if (last || this.propped) {
      this.lines.push({ content: runs.flatMap(nodesOf), level, item: this.item });
      this.item = undefined;
    }
    [this.runs, this.swallowsSpace, this.propped] = [[], true, false];
  }

  /** Makes one line of a table's row, with tabs between its cells. `starts` says at which line each cell began. */
  joinCells(starts: readonly number[]): void {
    const ends = [...starts.slice(1), this.lines.length];
    if (starts.length < 2 || starts.some((start, index) => (ends[index] ?? 0) - start > 1)) return;
    const cells = starts.map((start, index) => this.lines.slice(start, ends[index])[0]);
    const filled = cells.slice(0, cells.findLastIndex((cell) => cell?.content.length) + 1);
    if (filled.length === 0 || filled.some((cell) => cell?.item)) return;

    const content = filled.flatMap((cell) => [{ type: "text", text: "\t" }, ...(cell?.content ?? [])]).slice(1);
    this.lines.splice(starts[0] ?? 0, Infinity, { content, level: filled.at(-1)?.level ?? 0 });
  }

  /** Stops early at text that cannot fit. The exact count is taken of the finished body. */
  private count(characters: number): void {
    this.characters += characters;
    refuseIfTooLong(this.characters);
  }
}

export function refuseIfTooLong(characters: number): void {
  if (characters > LIMITS.noteCharacters) throw new Refusal("editor.tooLong", { max: LIMITS.noteCharacters });
}
