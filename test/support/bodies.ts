import { plainText } from "@/domain/body/document";

/** Every node of a type in a note's body, in order. */
export const nodesOf = (node, type) => [
  ...(node.type === type ? [node] : []),
  ...(node.content ?? []).flatMap((child) => nodesOf(child, type)),
];

/** Each piece of text with its marks laid flat: `{ text, bold: true, color, href }`. */
export const runsOf = (body) =>
  nodesOf(body, "text").map(({ text, marks = [] }) =>
    Object.assign({ text }, ...marks.map((mark) => mark.attrs ?? { [mark.type]: true }))
  );

/** A line for each paragraph with words, indented and marked as Markdown would. */
export function outlineOf(node, indent = "") {
  return (node.content ?? []).flatMap((block) => {
    if (block.type === "paragraph") return block.content ? [indent + plainText(block)] : [];
    return block.content.flatMap((item, index) => {
      const markers = {
        bulletList: "-",
        orderedList: `${block.attrs?.start + index}.`,
        taskList: item.attrs?.checked ? "[x]" : "[ ]",
      };
      const [first, ...others] = item.content;
      return [`${indent}${markers[block.type]} ${plainText(first)}`, ...outlineOf({ content: others }, `${indent}  `)];
    });
  });
}
