import { parseBody, type BodyNode } from "../body/document";

/** A body with one checklist item ticked or unticked. Items count from 0 in reading order, as in a card's preview. */
export function withTaskToggled(body: string, index: number): string {
  let seen = 0;
  function toggled(node: BodyNode): BodyNode {
    const own = node.type === "taskItem" &&
      seen++ === index && { attrs: { ...node.attrs, checked: node.attrs?.checked !== true } };
    return { ...node, ...own, content: node.content?.map(toggled) };
  }
  const doc = toggled(parseBody(body));
  return index < seen ? JSON.stringify(doc) : body;
}
