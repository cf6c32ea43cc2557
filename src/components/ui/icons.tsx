import { memo, type ComponentType, type ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SIZE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
  "aria-hidden"?: boolean;
  style?: ViewStyle;
}

/** A Heroicons outline icon, or one of ours in the same style. */
export type Glyph = ComponentType<GlyphProps>;

export const Icon = memo(function Icon({
  glyph: Shape,
  size = SIZE.icon,
  color,
  strokeWidth = 1.7,
}: GlyphProps & { glyph: Glyph }): ReactElement {
  const palette = usePalette();
  return <Shape aria-hidden style={styles.icon} size={size} color={color ?? palette.text} strokeWidth={strokeWidth} />;
});

/** Makes an icon that Heroicons lacks from a path on its 24-unit grid. */
export function outlineGlyph(path: string): Glyph {
  return function OutlineGlyph({ size = 24, color, ...props }: GlyphProps): ReactElement {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={color} {...props}>
        <Path d={path} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    );
  };
}

export const PinIcon = outlineGlyph(
  "M14.5 3.5l6 6M15.5 4.5l-4.2 4.7-4.8.9-1.3 1.3 7.4 7.4 1.3-1.3.9-4.8 4.7-4.2M8.8 15.2L4 20"
);

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
