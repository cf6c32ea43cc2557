import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { paperColor } from "@/constants/noteColors";
import { MAX_FONT_SCALE, PALETTES, RADIUS, SIZE, SPACE } from "@/constants/theme";
import { PageLink } from "@/editor/PageLink";
import { useAppSelector } from "@/hooks/store";
import { useIsShortLandscape } from "@/hooks/useIsShortLandscape";
import { useIsWide } from "@/hooks/useIsWide";
import { t } from "@/libs/i18n";
import { selectStage } from "@/store/editor/stage";

import { goBack } from "../navigation/goBack";
import { Scrim } from "../ui/Scrim";
import { MaxFontScale } from "../ui/Text";
import { EdgeSwipe } from "./EdgeSwipe";
import { EditorHeader } from "./EditorHeader";
import { EditorSheet, type SheetName } from "./EditorSheet";
import { NoteBackground } from "./NoteBackground";
import { NoteFoot } from "./NoteFoot";
import { NoteHead, NoteWarning } from "./NoteHead";
import { NoteScroll } from "./NoteScroll";
import { Toolbar } from "./toolbar/Toolbar";
import { useOpenEditor } from "./useOpenEditor";
import { EDITOR_ELEMENT_ID, useOpeningCaret } from "./useOpeningCaret";
import { usePageRequests } from "./usePageRequests";

/** The Note Editor. Only its page outlives a visit: all that shows a note is mounted afresh for each. */
export function NoteEditor(): ReactElement {
  const stage = useAppSelector(selectStage);
  const [page] = useState(() => new PageLink(PixelRatio.getFontScale()));
  const editor = useOpenEditor(page, stage);
  const [sheet, setSheet] = useState<SheetName>();
  const [covered, setCovered] = useState(64);
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const panelMargin = useIsShortLandscape() ? SPACE.xs : SPACE.xl;

  const note = editor?.note;
  const shown = editor !== undefined && stage.inFront;
  if (sheet && !shown) setSheet(undefined);

  usePageRequests(page, shown ? editor : undefined);
  useOpeningCaret(page, shown && !stage.isNew);
  useEffect(() => (shown ? () => void KeyboardController.dismiss() : undefined), [shown]);

  function openSheet(name: SheetName): void {
    void KeyboardController.dismiss();
    setSheet(name);
  }

  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.waiting]}>
      {wide && shown && <Scrim onPress={goBack} />}
      {!wide && shown && <StatusBar style="dark" />}
      <KeyboardAvoidingView behavior="padding" enabled={shown} keyboardVerticalOffset={-insets.bottom} style={styles.room}>
        <View
          id={EDITOR_ELEMENT_ID}
          role="main"
          aria-label={t("editor.name")}
          onAccessibilityEscape={goBack}
          style={[
            styles.paper,
            { backgroundColor: note && paperColor(note.bgValue) },
            wide
              ? [styles.panel, { marginTop: insets.top + panelMargin, marginBottom: insets.bottom + panelMargin }]
              : { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          {note && <NoteBackground bgType={note.bgType} bgValue={note.bgValue} />}
          {shown && <EditorHeader editor={editor} onSheet={openSheet} />}
          <View style={styles.warning}>{shown && <NoteWarning editor={editor} />}</View>
          <View style={styles.paper}>
            <NoteScroll
              page={page}
              noteId={note?.id}
              shown={shown}
              inert={sheet !== undefined}
              covered={covered}
              above={shown && <NoteHead editor={editor} isNew={stage.isNew} />}
              below={shown && <NoteFoot noteId={editor.note.id} />}
            />
            {shown && (
              <MaxFontScale value={MAX_FONT_SCALE.bar}>
                <Toolbar editor={editor} onSheet={openSheet} onCover={setCovered} />
              </MaxFontScale>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
      {shown && Platform.OS === "ios" && <EdgeSwipe />}
      {shown && sheet && (
        <EditorSheet
          name={sheet}
          editor={editor}
          onSheet={openSheet}
          onClose={() => setSheet((open) => (open === sheet ? undefined : open))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of sight, but laid out and drawing, so that the page is ready and holds no picture of the last note.
  waiting: { opacity: 0, zIndex: -1, pointerEvents: "none" },
  room: { flex: 1, pointerEvents: "box-none" },
  paper: { flex: 1 },
  panel: {
    width: SIZE.column,
    alignSelf: "center",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
    boxShadow: PALETTES.night.shadow,
  },
  warning: { paddingHorizontal: SPACE.lg },
});
