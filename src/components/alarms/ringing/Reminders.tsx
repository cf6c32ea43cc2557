import { usePathname } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useAction, useAppDispatch, useAppSelector, useServices } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { settle } from "@/store/alarms/answer";
import { openingSet, selectMissed, selectRinging, selectToOpen } from "@/store/alarms/slice";

import { openNote } from "../../navigation/openNote";
import { MissedList } from "./MissedList";
import { RingBanner } from "./RingBanner";

/** Opens the note that a reminder asks for. Unasked, it does so only from the canvas, where it interrupts nothing. */
function useNoteOpening(onCanvas: boolean): void {
  const toOpen = useAppSelector(selectToOpen);
  const dispatch = useAppDispatch();
  const act = useAction();

  useEffect(() => {
    if (!toOpen) return;
    const { delivery, asked } = toOpen;
    dispatch(openingSet(null));
    if (delivery.noteId === null || !(asked || onCanvas)) return;
    void act(openNote(delivery.noteId));
    if (!asked) void act(settle([delivery]));
  }, [toOpen, onCanvas, dispatch, act]);
}

function Panel({ inNote }: { inNote: boolean }): ReactElement | null {
  const [ring, ...waiting] = useAppSelector(selectRinging);
  const missed = useAppSelector(selectMissed);
  const [screenOpenedAt] = useState(useServices().now);
  const insets = useSafeAreaInsets();
  const palette = usePalette();

  // The list waits while a note is read, unless it has grown since that was opened.
  if (!ring && !missed.some(({ at }) => !inNote || at > screenOpenedAt)) return null;
  return (
    <View style={[styles.place, { top: insets.top + SPACE.sm }]}>
      <View
        style={[styles.panel, { backgroundColor: palette.surface, borderColor: palette.accent, boxShadow: palette.shadow }]}
      >
        {ring ? <RingBanner key={ring.id} ring={ring} waiting={waiting.length} /> : <MissedList missed={missed} />}
      </View>
    </View>
  );
}

/** What rings or was missed, over every screen. It never takes the focus. */
export function Reminders(): ReactElement {
  const path = usePathname();
  useNoteOpening(path === "/");
  return <Panel key={path} inNote={path.startsWith("/note/")} />;
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: SPACE.sm, right: SPACE.sm, alignItems: "center", pointerEvents: "box-none" },
  panel: { width: "100%", maxWidth: SIZE.sheet, paddingHorizontal: SPACE.md, borderRadius: RADIUS.plus, borderWidth: 1.5 },
});
