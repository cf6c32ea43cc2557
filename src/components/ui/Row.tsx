import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChevronRightIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type Glyph } from "./icons";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: Glyph;
  /** A line under the label. */
  detail?: string;
  /** The current choice, at the row's end. */
  value?: string;
  trailing?: ReactNode;
  /** Shows that the row leads somewhere. */
  chevron?: boolean;
  danger?: boolean;
}

/** A line of a settings group or a menu. Without `onPress` it only tells. */
export function Row({
  label,
  icon,
  detail,
  value,
  trailing,
  chevron = false,
  danger = false,
  ...props
}: RowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {icon && <Icon glyph={icon} color={danger ? palette.danger : undefined} />}
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text variant="row" tone={danger ? "danger" : "text"} style={styles.text}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="detail" tone="muted" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {detail !== undefined && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>

      {trailing}
      {chevron && <Icon glyph={ChevronRightIcon} size={16} color={palette.muted} />}
    </>
  );

  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} style={[styles.row, props.style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: SPACE.sm, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
  // The value wraps below the label when both do not fit one line.
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  text: { flexShrink: 1 },
});
