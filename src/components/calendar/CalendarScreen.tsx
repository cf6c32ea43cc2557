import { FlashList } from "@shopify/flash-list";
import { clamp } from "es-toolkit/math";
import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { countsByDay, occurrencesOn } from "@/domain/alarms/occurrences";
import { dayOf, monthOf, monthStart, wallAt } from "@/domain/alarms/wall";
import { useIsWide } from "@/hooks/useIsWide";
import { useNow } from "@/hooks/useNow";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { formatWall } from "../alarms/describe";
import { OccurrenceRow } from "../alarms/OccurrenceRow";
import { useActiveAlarms, useWithFaces } from "../alarms/useAlarms";
import { Screen } from "../navigation/Screen";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { MonthView } from "./MonthView";

/** The height of the screen's title, the month's header and the margins. */
const MONTH_CHROME_HEIGHT = 200;

export function CalendarScreen(): ReactElement {
  const palette = usePalette();
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const now = useNow();
  const today = dayOf(wallAt(now));
  const [day, setDay] = useState(today);
  const month = monthOf(day);

  const alarms = useActiveAlarms();
  const counts = useMemo(() => countsByDay(alarms ?? [], month), [alarms, month]);
  const occurrences = useMemo(() => occurrencesOn(alarms ?? [], day), [alarms, day]);
  const rows = useWithFaces(occurrences, ({ alarm }) => alarm.noteId);

  const toToday = (
    <Touchable onPress={() => setDay(today)} style={styles.today}>
      <Text variant="label" tone="accent">
        {t("common.today")}
      </Text>
    </Touchable>
  );
  const monthView = (
    <View style={[styles.month, { backgroundColor: palette.surface }]}>
      <MonthView
        month={month}
        chosen={day}
        counts={counts}
        weekHeight={isWide ? clamp((height - MONTH_CHROME_HEIGHT) / 6, SIZE.target, width / 14) : undefined}
        onChoose={setDay}
        onMonth={(next) => setDay(next === monthOf(today) ? today : monthStart(next))}
      />
    </View>
  );
  const dayHeading = (
    <Text role="heading" aria-level={2} variant="strong" style={styles.day}>
      {formatWall(day, { weekday: "long", day: "numeric", month: "long" })}
    </Text>
  );
  const empty = (
    <View style={[styles.empty, { borderColor: palette.line }]}>
      <Text style={styles.centred}>{t("alarms.calendar.emptyDay")}</Text>
      <Text variant="small" tone="muted" style={styles.centred}>
        {t("alarms.calendar.howToAdd")}
      </Text>
    </View>
  );

  return (
    <Screen title={t("common.sections.calendar")} section="calendar" action={toToday} scroll={false}>
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.monthColumn}>
            <ScrollView contentContainerStyle={styles.monthContent}>{monthView}</ScrollView>
          </View>
        )}
        <View style={styles.dayColumn}>
          <FlashList
            data={rows}
            keyExtractor={({ alarm }) => alarm.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <>
                {!isWide && monthView}
                {dayHeading}
              </>
            }
            ListEmptyComponent={alarms && occurrences.length === 0 ? empty : LoadingIndicator}
            renderItem={({ item }) => <OccurrenceRow occurrence={item} now={now} />}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  monthColumn: { flex: 5 },
  monthContent: { paddingLeft: SPACE.lg, paddingBottom: SPACE.xl },
  dayColumn: { flex: 4 },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  today: { minHeight: SIZE.target, paddingHorizontal: SPACE.sm, justifyContent: "center" },
  month: {
    width: "100%",
    minWidth: 7 * SIZE.target,
    alignSelf: "center",
    padding: SPACE.xs,
    borderRadius: RADIUS.bar,
  },
  day: { paddingTop: SPACE.lg, paddingBottom: SPACE.md },
  empty: { padding: SPACE.xl, gap: SPACE.xs, borderRadius: RADIUS.card, borderWidth: 1, borderStyle: "dashed" },
  centred: { textAlign: "center" },
});
