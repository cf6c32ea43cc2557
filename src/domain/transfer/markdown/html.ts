// Markdown is read by way of HTML, as it can hold HTML itself and the app already makes notes of that.
import MarkdownIt, { type Token } from "markdown-it";

import { extensionOf } from "../../attachments/fileName";
import { webUrl } from "../../links/address";
import { kindOf } from "../sources";
import { spacerBetween, type BlockKind } from "./dialect";
import { keepExcessCells, keepUnusedDefinitions } from "./keepDroppedText";

const EMPTY_LINE = "<div><br></div>";
const KEEPS_SPACES = 'dir="auto" style="white-space:pre-wrap"';
/** Anything else between angle brackets is somebody's words, like List<String>. */
const TAG_NAMES =
  "a|b|i|u|s|p|em|br|hr|ul|ol|li|h[1-6]|t[rdh]|col|del|div|img|ins|kbd|pre|su[bp]|code|font|mark|span|small|table|tbody|tfoot|thead|center|figure|source|strike|strong|caption|details|picture|summary|colgroup|blockquote|figcaption";
const KNOWN_TAG = new RegExp(`^\\s*</?(${TAG_NAMES})[\\s/>]`, "i");
const UNKNOWN_TAG_START = new RegExp(`<(?!/?(${TAG_NAMES})[\\s/>])`, "gi");

const parser = new MarkdownIt({ html: true }).use(keepUnusedDefinitions).use(keepExcessCells);
const { escapeHtml } = parser.utils;
const { rules } = parser.renderer;

parser.normalizeLink = parser.normalizeLinkText = (address) => address;

parser.core.ruler.before("inline", "checklists", ({ tokens }) => {
  for (const [index, item] of tokens.entries()) {
    const line = item.type === "list_item_open" ? tokens[index + 2] : undefined;
    const box = line?.type === "inline" && /^\[([ xX])\](?: |$)/.exec(line.content);
    if (!box) continue;
    item.attrSet("data-checked", String(box[1] !== " "));
    line.content = line.content.slice(box[0].length) || "<br>";
  }
});

// Obsidian writes a picture as ![[name.png|width]].
parser.inline.ruler.before("image", "embeds", (state, silent) => {
  if (!state.src.startsWith("![[", state.pos)) return false;
  const [whole, path = ""] = /^!\[\[([^\]|#\n]+)[^\]\n]*\]\]/.exec(state.src.slice(state.pos, state.pos + 300)) ?? [];
  if (!whole || kindOf(path) || !/[a-z]/.test(extensionOf(path))) return false;
  if (!silent) state.push("image", "img", 0).attrSet("src", path);
  state.pos += whole.length;
  return true;
});

rules.paragraph_open = () => `<div ${KEEPS_SPACES}>`;
rules.paragraph_close = () => "</div>";
rules.heading_open = (tokens, index) => `<${tokens[index]?.tag} ${KEEPS_SPACES}>`;
rules.softbreak = rules.hardbreak = () => "<div></div>";
rules.list_item_open = (tokens, index, options, _env, renderer) =>
  renderer.renderToken(tokens, index, options) + (tokens[index + 1]?.type.includes("list") ? EMPTY_LINE : "");
rules.html_inline = rules.html_block = (tokens, index) => {
  const { content = "", block } = tokens[index] ?? {};
  if (KNOWN_TAG.test(content)) return content.replace(UNKNOWN_TAG_START, "&lt;");
  return block ? `<div ${KEEPS_SPACES}>${escapeHtml(content)}</div>` : escapeHtml(content);
};
// A picture on the web is not fetched, and stays as a link to it.
rules.image = (tokens, index) => {
  const src = String(tokens[index]?.attrGet("src") ?? "");
  // An embedded note is imported as a separate note, so its reference stays text.
  if (!webUrl(src) && kindOf(src)) return escapeHtml(`![${tokens[index]?.content}](${src})`);
  if (!webUrl(src)) return `<img src="${escapeHtml(src)}">`;
  const words = escapeHtml(tokens[index]?.content || src);
  return tokens[index - 1]?.type === "link_open" ? words : `<a href="${escapeHtml(src)}">${words}</a>`;
};

export const parseMarkdown = (markdown: string): Token[] => parser.parse(markdown, {});

export const htmlOfLine = (markdown: string): string => parser.renderInline(markdown);

export const decodedPath = (address: string): string => parser.utils.lib.mdurl.decode(address, "");

const blockKindOf = ({ type }: Token): BlockKind =>
  (["paragraph", "heading", "list"] as const).find((kind) => type.includes(kind)) ?? "other";

/** HTML with the lines, empty lines and spaces of the source. `tokens` may be a part of what it was parsed into. */
export function htmlOf(markdown: string, tokens = parseMarkdown(markdown)): string {
  const lines = markdown.split(/\r\n?|\n/);
  const blocks: { kind: BlockKind; line: number; tokens: Token[] }[] = [];
  for (const token of tokens) {
    if (token.level === 0 && token.map) blocks.push({ kind: blockKindOf(token), line: token.map[0], tokens: [] });
    blocks.at(-1)?.tokens.push(token);
  }
  return blocks
    .map((block, index) => {
      const above = blocks[index - 1];
      let blank = 0;
      while (lines[block.line - 1 - blank]?.trim() === "") blank++;
      const empty = above ? Math.max(0, blank - spacerBetween(above.kind, block.kind)) : 0;
      return EMPTY_LINE.repeat(empty) + parser.renderer.render(block.tokens, parser.options, {});
    })
    .join("");
}
