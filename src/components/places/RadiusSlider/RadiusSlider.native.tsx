import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SIZE } from "@/constants/theme";
import { LIMITS } from "@/domain/limits";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { formatDistance } from "../words";
import { RADIUS_STEP_M, type RadiusSliderProps } from "./props";

export function RadiusSlider({ value, onChange }: RadiusSliderProps): ReactElement {
  const palette = usePalette();
  return (
    <Slider
      accessibilityLabel={t("places.radius")}
      accessibilityValue={{ text: formatDistance(value) }}
      minimumValue={LIMITS.radiusMetres.min}
      maximumValue={LIMITS.radiusMetres.max}
      step={RADIUS_STEP_M}
      value={value}
      onValueChange={(metres) => onChange(Math.round(metres))}
      tapToSeek
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.line}
      thumbTintColor={palette.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.target },
});
