// markdown-it plugins that keep the text which the Markdown specification discards.
import type { MarkdownIt } from "markdown-it";

/** Renders a footnote, or a link reference definition that no link uses, as a paragraph. */
export function keepUnusedDefinitions(parser: MarkdownIt): void {
  const { normalizeReference } = parser.utils;

  parser.core.ruler.before("block", "used_labels", ({ src, env }) => {
    const references = src.matchAll(/\[([^[\]]+)\](?!:)/g);
    env.usedLabels = new Set(Array.from(references, ([, label = ""]) => normalizeReference(label)));
  });

  parser.block.ruler.before("reference", "unused_definitions", (state, line) => {
    const content = state.getLines(line, line + 1, state.blkIndent, false);
    const [, label] = /^ *\[([^[\]]+)\]:/.exec(content) ?? [];
    if (label === undefined) return false;
    const usedLabels = state.env.usedLabels as Set<string>;
    if (!label.startsWith("^") && usedLabels.has(normalizeReference(label))) return false;
    state.line = line + 1;
    state.push("paragraph_open", "p", 1).map = [line, state.line];
    Object.assign(state.push("inline", "", 0), { content, children: [] });
    state.push("paragraph_close", "p", -1);
    return true;
  });
}

const splitCells = (row: string): string[] =>
  row
    .trimEnd()
    .replace(/^[\s>]*\|?|\|$/g, "")
    .split(/(?<!\\)\|/);

/** Appends the cells of a table row that exceed the header's column count to the row's last cell. */
export function keepExcessCells(parser: MarkdownIt): void {
  parser.core.ruler.before("inline", "excess_cells", ({ src, tokens }) => {
    const lines = src.split("\n");
    let sourceCells: string[] = [];
    let columnCount = 0;
    for (const [index, token] of tokens.entries()) {
      if (token.type === "tr_open" && token.map) {
        sourceCells = splitCells(lines[token.map[0]] ?? "");
        columnCount = 0;
      }
      if (token.type === "td_open") columnCount++;
      if (token.type !== "tr_close" || columnCount === 0 || sourceCells.length <= columnCount) continue;
      const lastCell = tokens[index - 2];
      if (lastCell) lastCell.content = sourceCells.slice(columnCount - 1).join("|");
    }
  });
}
