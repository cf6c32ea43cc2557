import { useEffect, useState, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PALETTES, RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { noticeDismissed } from "@/store/feedback/slice";
import { undoStep } from "@/store/undo/travel";

import { PLUS_CLEARANCE } from "../ui/PlusButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const SHOWN_MS = 8000;

function NoticeText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" numberOfLines={6} style={styles.text}>
      {text}
    </Text>
  );
}

/** The snackbar: what just happened or failed, with Undo where there is something to undo. */
export function NoticeBar(): ReactElement {
  const notice = useAppSelector((state) => state.feedback.notice);
  const dispatch = useAppDispatch();
  const act = useAction();
  const insets = useSafeAreaInsets();
  const stepId = notice?.undoStepId;

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => dispatch(noticeDismissed()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  function undo(id: string): void {
    dispatch(noticeDismissed());
    void act(undoStep(id));
  }

  return (
    <View role="status" style={[styles.place, { bottom: insets.bottom + PLUS_CLEARANCE }]}>
      {notice && (
        <View style={styles.bar}>
          <NoticeText text={notice.text} />
          {stepId !== undefined && (
            <Touchable onPress={() => undo(stepId)} style={styles.undo}>
              <Text variant="strong" style={styles.undoLabel}>
                {t("common.undo")}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

/** Repeats, at the top of a layer, each notice that arrives while the layer covers `NoticeBar`. */
export function LayerNotice(): ReactElement | null {
  const notice = useAppSelector((state) => state.feedback.notice);
  const [initialNotice] = useState(notice);
  const insets = useSafeAreaInsets();
  if (!notice || notice === initialNotice || notice.undoStepId !== undefined) return null;
  return (
    <View aria-hidden style={[styles.place, { top: insets.top + SPACE.lg }]}>
      <View style={styles.bar}>
        <NoticeText text={notice.text} />
      </View>
    </View>
  );
}

// It lies over notes and screens of every colour, so it is dark in both themes. Only its Undo takes a touch.
const styles = StyleSheet.create({
  place: { position: "absolute", left: SPACE.lg, right: SPACE.lg, alignItems: "center", pointerEvents: "box-none" },
  bar: {
    minHeight: 48,
    width: "100%",
    maxWidth: SIZE.sheet,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.bar,
    backgroundColor: PALETTES.night.raised,
    boxShadow: PALETTES.night.shadow,
    pointerEvents: "box-none",
  },
  text: { flex: 1, paddingHorizontal: SPACE.lg, marginVertical: SPACE.md, color: PALETTES.night.text, pointerEvents: "none" },
  undo: { minHeight: 48, paddingHorizontal: SPACE.lg, justifyContent: "center" },
  undoLabel: { color: PALETTES.night.accent },
});
