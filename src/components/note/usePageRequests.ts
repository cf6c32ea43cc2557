import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { Refusal } from "@/domain/refusal";
import type { PageLink } from "@/editor/PageLink";
import { useAction, useAppDispatch } from "@/hooks/store";
import { openLink } from "@/libs/links/openLink";
import { attachPasted } from "@/store/editor/pasted";
import { reportFailure } from "@/store/feedback/report";
import { addLinkCard } from "@/store/links/actions";

import { goBack } from "../navigation/goBack";
import type { OpenEditor } from "./useOpenEditor";
import { usePageMessages } from "./usePageMessages";

type Shortcut = "undo" | "redo" | "leave";

function shortcutOf({ key, ctrlKey, metaKey, shiftKey, isComposing }: KeyboardEvent): Shortcut | undefined {
  if (key === "Escape" && !isComposing) return "leave";
  if (!ctrlKey && !metaKey) return undefined;
  if (key.toLowerCase() === "z") return shiftKey ? "redo" : "undo";
  return key === "y" ? "redo" : undefined;
}

/** Does what the page cannot do from inside its sandbox, and gives its shortcuts to the rest of the editor too. */
export function usePageRequests(page: PageLink, editor: OpenEditor | undefined): void {
  const dispatch = useAppDispatch();
  const act = useAction();
  const run = (shortcut: Shortcut): unknown =>
    editor && (shortcut === "leave" ? goBack() : act(() => editor.session.steps.travel(shortcut)));

  usePageMessages(page, (message) => {
    if (!editor) return;
    if (message.type === "shortcut") run(message.name);
    if (message.type === "openLink") void act(() => openLink(message.url));
    if (message.type === "pastedLink") void act(addLinkCard(editor.note.id, message.url));
    if (message.type === "pastedFiles") void act(attachPasted(editor.note.id, message));
    if (message.type === "refused") dispatch(reportFailure(new Refusal(message.key, message.values)));
  });

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const shortcut = editor && shortcutOf(event);
    // A sheet or dialog has the keys to itself.
    if (!shortcut || document.querySelector("[aria-modal]")) return;
    event.preventDefault();
    event.stopPropagation();
    run(shortcut);
  });

  useEffect(() => {
    if (Platform.OS !== "web") return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener("keydown", listener, true);
    return () => window.removeEventListener("keydown", listener, true);
  }, []);
}
