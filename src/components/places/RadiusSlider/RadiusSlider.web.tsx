import { useState, type CSSProperties, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZE } from "@/constants/theme";
import { LIMITS } from "@/domain/limits";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { formatDistance } from "../words";
import { RADIUS_STEP_M, type RadiusSliderProps } from "./props";

const UNSEEN: CSSProperties = { position: "absolute", width: "100%", height: "100%", margin: 0, opacity: 0, cursor: "pointer" };

/** The browser's own slider lies unseen over the drawing, as the phones' library has no keyboard control on the web. */
export function RadiusSlider({ value, onChange }: RadiusSliderProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const { min, max } = LIMITS.radiusMetres;
  return (
    <View style={styles.slider}>
      <View style={[styles.track, { flex: value - min, backgroundColor: palette.accent }]} />
      <View
        style={[styles.thumb, focused && styles.focused, { backgroundColor: palette.accent, outlineColor: palette.text }]}
      />
      <View style={[styles.track, { flex: max - value, backgroundColor: palette.line }]} />
      <input
        type="range"
        aria-label={t("places.radius")}
        aria-valuetext={formatDistance(value)}
        min={min}
        max={max}
        step={RADIUS_STEP_M}
        value={value}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        onFocus={({ target }) => setFocused(target.matches(":focus-visible"))}
        onBlur={() => setFocused(false)}
        style={UNSEEN}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.target, flexDirection: "row", alignItems: "center" },
  track: { height: 4, borderRadius: 2 },
  thumb: { width: 24, height: 24, borderRadius: 12, marginHorizontal: -1, zIndex: 1, pointerEvents: "none" },
  focused: { outlineWidth: 2, outlineOffset: 2, outlineStyle: "solid" },
});
