import { findParentNode, type ChainedCommands, type Editor } from "@tiptap/core";

import { LIST_KINDS, TEXT_MARKS, type FormatCommand, type Formats, type ListKind } from "../messages";

const nearestList = findParentNode(({ type }) => LIST_KINDS.includes(type.name as ListKind));

const listAtCaret = ({ state }: Editor): ListKind | null => (nearestList(state.selection)?.node.type.name as ListKind) ?? null;

const itemOf = (list: ListKind | null): string => (list === "taskList" ? "taskItem" : "listItem");

export function formatsAtCaret(editor: Editor): Formats {
  const list = listAtCaret(editor);
  const style: Record<string, string | undefined> = editor.getAttributes("textStyle");
  return {
    marks: TEXT_MARKS.filter((mark) => editor.isActive(mark)),
    list,
    canIndent: list !== null && editor.can().sinkListItem(itemOf(list)),
    color: style.color || null,
    font: style.fontFamily || null,
    link: editor.isActive("link") ? (editor.getAttributes("link").href as string) : null,
  };
}

export function formatting(editor: Editor, command: FormatCommand): ChainedCommands {
  const chain = editor.chain();
  switch (command.name) {
    case "mark":
      return chain.toggleMark(command.mark);
    case "list":
      return chain.toggleList(command.list, itemOf(command.list));
    case "color":
      return command.value ? chain.setColor(command.value) : chain.unsetColor();
    case "font":
      return command.value ? chain.setFontFamily(command.value) : chain.unsetFontFamily();
    case "indent":
      return chain.sinkListItem(itemOf(listAtCaret(editor)));
    case "outdent":
      return chain.liftListItem(itemOf(listAtCaret(editor)));
    case "unlink":
      return chain.unsetLink();
    case "clear":
      return [...TEXT_MARKS, "textStyle"].reduce((cleared, mark) => cleared.unsetMark(mark), chain);
  }
}
