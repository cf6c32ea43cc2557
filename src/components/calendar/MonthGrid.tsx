import { range } from "es-toolkit/math";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FONT, RADIUS, SIZE, SPACE } from "@/constants/theme";
import { DAY, dayOf, fieldsOf, monthOf, monthStart, wallAt, WEEK, weekStartOf, type Wall } from "@/domain/alarms/wall";
import { useNow } from "@/hooks/useNow";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import { firstWeekday, formatNumber } from "@/libs/locale";

import { formatWall, weekdayName, weekdaysInOrder } from "../alarms/describe";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const MOST_WEEKS = 6;

export interface MonthGridProps {
  /** Months since January 1970. */
  month: number;
  chosen: Wall | null;
  onChoose: (day: Wall) => void;
  /** The number of alarms on each day that gets a dot. */
  counts?: ReadonlyMap<Wall, number>;
  /** Always shows six weeks, so that the arrows of a sheet stay under the thumb. */
  steady?: boolean;
  weekHeight?: number;
}

export function MonthGrid({ month, chosen, onChoose, counts, steady = false, weekHeight = 48 }: MonthGridProps): ReactElement {
  const palette = usePalette();
  const today = dayOf(wallAt(useNow()));
  const corner = weekStartOf(monthStart(month), firstWeekday());
  const weeks = range(corner, steady ? corner + MOST_WEEKS * WEEK : monthStart(month + 1), WEEK);

  function cell(day: Wall): ReactElement {
    const isOutside = monthOf(day) !== month;
    if (isOutside && !steady) return <View key={day} style={styles.target} />;
    const count = counts?.get(day);
    const isChosen = day === chosen;
    const name = formatWall(day, { weekday: "long", day: "numeric", month: "long" });
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={isChosen}
        aria-label={[name, day === today && t("common.today"), count && t("alarms.count", { count })]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onChoose(day)}
        style={styles.target}
      >
        <View
          style={[
            styles.day,
            day === today && { borderColor: palette.accent },
            isChosen && { backgroundColor: palette.accent },
          ]}
        >
          <Text
            tone={isChosen ? "onAccent" : day < today || isOutside ? "muted" : "text"}
            maxFontSizeMultiplier={1.4}
            style={{ fontFamily: isChosen ? FONT.bold : isOutside ? FONT.regular : FONT.medium }}
          >
            {formatNumber(fieldsOf(day).getUTCDate())}
          </Text>
          {count !== undefined && (
            <View style={[styles.dot, { backgroundColor: isChosen ? palette.onAccent : palette.accent }]} />
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={formatWall(monthStart(month), { month: "long", year: "numeric" })}>
      <View aria-hidden style={styles.week}>
        {weekdaysInOrder().map((weekday) => (
          <Text key={weekday} variant="detail" tone="muted" style={styles.weekday}>
            {weekdayName(weekday, "narrow")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week} style={[styles.week, { height: weekHeight }]}>
          {range(week, week + WEEK, DAY).map(cell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  weekday: { flex: 1, paddingBottom: SPACE.xs, textAlign: "center" },
  target: { flex: 1, alignItems: "center", justifyContent: "center" },
  day: {
    width: "100%",
    maxWidth: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
  },
  dot: { position: "absolute", bottom: 3, width: 5, height: 5, borderRadius: 2.5 },
});
