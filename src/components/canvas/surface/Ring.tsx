import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { inBrowser } from "../inBrowser";

/** How an item is selected. One that is selected alone has a handle to resize it by. */
export type Mark = "alone" | "among" | null;

export const markOf = (id: string, marked: ReadonlySet<string>): Mark =>
  marked.has(id) ? (marked.size === 1 ? "alone" : "among") : null;

const OUTSET = 5;

export function Ring({ mark, radius }: { mark: Mark; radius: number }): ReactElement {
  const palette = usePalette();
  return (
    <>
      <View style={[styles.ring, { borderColor: palette.text, borderRadius: radius + OUTSET }]} />
      {mark === "alone" && <View style={[styles.handle, { backgroundColor: palette.text, borderColor: palette.ground }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: "absolute", inset: -OUTSET, borderWidth: 2.5, pointerEvents: "none" },
  handle: {
    position: "absolute",
    right: -10,
    bottom: -10,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    ...inBrowser({ cursor: "nwse-resize", pointerEvents: "auto" }),
  },
});
