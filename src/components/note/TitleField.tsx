import { useSyncExternalStore, type ReactElement } from "react";
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { MAX_FONT_SCALE, SIZE, TYPE } from "@/constants/theme";
import { LIMITS } from "@/domain/limits";
import { useAppDispatch } from "@/hooks/store";
import { useTypedText } from "@/hooks/useTypedText";
import { t } from "@/libs/i18n";
import { noticeShown } from "@/store/feedback/slice";

import type { OpenEditor } from "./useOpenEditor";

/** The title grows with the text only so far, or it would push the text off the screen. */
const LARGEST_SCALE = 1.5;

export function TitleField({ editor, autoFocus }: { editor: OpenEditor; autoFocus: boolean }): ReactElement {
  const { note, session, page } = editor;
  const title = useSyncExternalStore(session.draft.subscribe, () => session.draft.title);
  const dispatch = useAppDispatch();
  const scale = Math.min(Math.max(1, note.textZoom / 150), LARGEST_SCALE);

  /** Of several pasted lines, the first is the title and the others start the text. */
  function change(typed: string): void {
    const [first = "", ...others] = title.includes("\n") || !page.ready ? [typed] : typed.split(/\r?\n/);
    if (first.length > Math.max(LIMITS.titleCharacters, title.length)) {
      return void dispatch(noticeShown({ text: t("editor.titleTooLong", { max: LIMITS.titleCharacters }) }));
    }
    if (first !== title) session.steps.retitle(first);
    if (others.some(Boolean)) page.send({ type: "prepend", text: others.join("\n") });
    if (others.length > 0) page.focus();
  }

  /** In a browser, Enter submits a field of several lines only by blurring it a moment later, which would lose keys. */
  function leaveOnEnter(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as { key: string; isComposing?: boolean };
    if (key !== "Enter" || isComposing) return;
    event.preventDefault();
    page.focus();
  }

  // `useSyncExternalStore` subscribes in a passive effect. Until then a key causes no render, and React resets the input.
  const textProps = useTypedText({ value: title, onChangeText: change, autoFocus });

  return (
    <TextInput
      multiline
      autoFocus={autoFocus}
      maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
      aria-label={t("editor.title")}
      placeholder={t("editor.title")}
      placeholderTextColor={ON_NOTE.muted}
      cursorColor={ON_NOTE.ink}
      {...textProps}
      enterKeyHint="next"
      submitBehavior="submit"
      scrollEnabled={false}
      {...(Platform.OS === "web" ? { onKeyPress: leaveOnEnter, rows: 1 } : { onSubmitEditing: () => page.focus() })}
      style={[styles.title, { fontSize: TYPE.title.fontSize * scale, lineHeight: TYPE.title.lineHeight * scale }]}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    fontFamily: TYPE.title.fontFamily,
    color: ON_NOTE.ink,
    minHeight: SIZE.target,
    paddingHorizontal: 0,
    paddingVertical: 5,
    outlineWidth: 0,
    outlineStyle: "solid",
    ...(Platform.OS === "web" && { fieldSizing: "content" }),
  },
});
