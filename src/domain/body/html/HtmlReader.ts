import type { Handler } from "htmlparser2";

import { LIMITS } from "../../limits";
import { Refusal } from "../../refusal";
import { parseDeclarations, StyleSheet } from "./css";
import { LineWriter, type Pen } from "./LineWriter";
import { itemOfMarker, openList, readItem, type OpenList } from "./lists";
import { marksOf, styleInside, type Attributes, type TextStyle } from "./textStyle";

const tags = (names: string): Set<string> => new Set(names.split(/\s+/));

const BLOCKS = tags(`address article aside blockquote body caption center dd details div dl dt fieldset figcaption figure footer
  form h1 h2 h3 h4 h5 h6 header hr legend li main menu nav ol p pre section summary table td textarea th tr ul`);
const UNSEEN = tags(
  "script style title template noscript noembed noframes iframe object svg canvas audio video select xml annotation"
);

/** A pictograph, a flag or a keycap, with its modifiers. */
const EMOJI = /^(\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]|[\d#*]\ufe0f?\u20e3)\P{L}{0,15}$/u;

/** An open element. */
interface Scope {
  style: TextStyle;
  pen?: Pen;
  level: number;
  list?: OpenList;
  /** In a table's row, the line at which each cell began. */
  cells?: number[];
  isBlock?: boolean;
  /** True for a flex or grid container, whose children are laid out apart without white space between them. */
  separatesChildren?: boolean;
  /** HTML ignores a newline that directly follows a <pre> start tag. */
  skipsLeadingNewline?: boolean;
  /** Gathers text that is not part of the note: a style sheet, a typed list marker, or what is hidden. */
  aside?: { text: string };
  onClose?: () => void;
}

/** Turns the events of an HTML parser into lines. It keeps no tree, so its cost follows the size of the markup. */
export class HtmlReader implements Partial<Handler> {
  readonly writer = new LineWriter();
  /** The address of each picture that a reader would have seen. */
  readonly pictures: string[] = [];
  private readonly sheet = new StyleSheet();
  private readonly outer: Scope[] = [];
  private scope: Scope = { style: {}, level: 0 };
  /** The parser gives one text node in pieces, split at each entity. */
  private text = "";

  ontext(text: string): void {
    this.text += text;
  }

  onopentag(tag: string, attributes: Attributes): void {
    this.flushText();
    if (this.outer.push(this.scope) > LIMITS.pastedDepth) throw new Refusal("editor.pasteTooDeep", { max: LIMITS.pastedDepth });
    const { style, level, list, cells, aside, separatesChildren } = this.scope;
    this.scope = { style, level, list, cells, aside, skipsLeadingNewline: tag === "pre" };
    if (aside) return;

    const declarations = [...this.sheet.match(tag, attributes.class), ...parseDeclarations(attributes.style ?? "")];
    const css: Attributes = Object.fromEntries(declarations.map(([property, value]) => [property, value.toLowerCase()]));
    const isHidden =
      "hidden" in attributes || css.display === "none" || css.visibility === "hidden" || css["mso-hide"] === "all";
    if (UNSEEN.has(tag) || isHidden || css["mso-list"] === "ignore") return this.setAside(tag, css);

    this.scope.style = styleInside(style, tag, attributes, declarations);
    this.scope.isBlock =
      css.display === "inline" ? tag === "li" : BLOCKS.has(tag) || /^(block|flex|grid|list-item)$/.test(css.display ?? "");
    this.scope.separatesChildren = css.display === "flex" || css.display === "grid";
    if (this.scope.isBlock) this.writer.endLine(level);
    else if (separatesChildren) this.writer.write(" ", this.pen);
    this.readStructure(tag, attributes, css);
  }

  onclosetag(): void {
    this.flushText();
    if (this.scope.isBlock) this.writer.endLine(this.scope.level);
    this.scope.onClose?.();
    this.scope = this.outer.pop() ?? this.scope;
  }

  onend(): void {
    this.flushText();
    this.writer.endLine(0);
  }

  private get pen(): Pen {
    if (this.scope.pen) return this.scope.pen;
    const marks = marksOf(this.scope.style);
    return (this.scope.pen = { marks, key: JSON.stringify(marks) });
  }

  private flushText(): void {
    if (this.scope.skipsLeadingNewline) this.text = this.text.replace(/^\r?\n/, "");
    this.scope.skipsLeadingNewline = false;
    if (this.scope.aside) this.scope.aside.text += this.text;
    else if (this.text) this.writer.write(this.text, this.pen, this.scope.style.keepsSpace);
    this.text = "";
  }

  private setAside(tag: string, css: Attributes): void {
    const aside = (this.scope.aside = { text: "" });
    if (tag === "style") this.scope.onClose = () => this.sheet.add(aside.text);
    if (css["mso-list"] === "ignore" && this.writer.item)
      this.scope.onClose = () => (this.writer.item = itemOfMarker(aside.text));
  }

  private readStructure(tag: string, attributes: Attributes, css: Attributes): void {
    const { scope, writer } = this;
    const wordLevel = Number(/level(\d+)/.exec(css["mso-list"] ?? "")?.[1]);

    if (tag === "br") writer.breakLine(this.pen);
    if (tag === "ul" || tag === "ol") scope.list = openList(tag, attributes, scope.list);
    if (tag === "li" || (scope.isBlock && wordLevel)) {
      const { level, item } = readItem(attributes, tag === "li" ? scope.list : undefined);
      [scope.level, writer.item] = [wordLevel || level, item];
      const firstLine = writer.lines.length;
      scope.onClose = () => {
        writer.item = undefined;
        // Evernote wraps each sublist in an item with no text and no marker, which must not increment the counter.
        const isWrapper = (css["list-style"] ?? css["list-style-type"]) === "none" && writer.lines[firstLine]?.item !== item;
        if (isWrapper && scope.list && item.number) scope.list.next = item.number;
      };
    }
    if (tag === "input" && attributes.type?.toLowerCase() === "checkbox" && writer.item && writer.isAtStart) {
      writer.item = { list: "taskList", checked: "checked" in attributes };
    }
    if (tag === "td" || tag === "th") scope.cells?.push(writer.lines.length);
    if (tag === "tr") {
      const cells: number[] = (scope.cells = []);
      scope.onClose = () => writer.joinCells(cells);
    }
    if (tag === "img") this.readPicture(attributes);
  }

  private readPicture(attributes: Attributes): void {
    const { src, alt = "", width = "" } = attributes;
    const isEmoji = "data-stringify-emoji" in attributes || EMOJI.test(alt);
    const isOrnament = attributes["aria-roledescription"] === "checkbox" || (parseFloat(width) <= 24 && !width.endsWith("%"));
    if (isEmoji) this.writer.write(alt, this.pen);
    else if (src && !isOrnament) this.pictures.push(src);
  }
}
