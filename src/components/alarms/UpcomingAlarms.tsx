import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BellIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { agenda } from "@/domain/alarms/occurrences";
import { dayOf, instantOf } from "@/domain/alarms/wall";
import { useNow } from "@/hooks/useNow";
import { t } from "@/libs/i18n";
import { formatDay } from "@/libs/locale";

import { EmptyState } from "../ui/EmptyState";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { Text } from "../ui/Text";
import { NotificationBanner } from "./NotificationBanner";
import { OccurrenceRow } from "./OccurrenceRow";
import { SlotMeter } from "./SlotMeter";
import { useActiveAlarms, useWithFaces } from "./useAlarms";

/** What will ring, in order, as a list that fills its parent. `noteIds` narrows it to those notes. */
export function UpcomingAlarms({ noteIds }: { noteIds?: Iterable<string> }): ReactElement {
  const alarms = useActiveAlarms();
  const now = useNow();
  const occurrences = useMemo(() => {
    const wanted = noteIds && new Set(noteIds);
    return agenda(alarms?.filter(({ noteId }) => wanted?.has(noteId) ?? true) ?? [], now);
  }, [alarms, noteIds, now]);
  const rows = useWithFaces(occurrences, ({ alarm }) => alarm.noteId);

  const header = (
    <View style={styles.header}>
      <NotificationBanner />
      <SlotMeter now={now} />
    </View>
  );
  const empty = noteIds ? (
    <EmptyState icon={BellIcon} title={t("alarms.upcoming.noMatches")} message={t("alarms.upcoming.widen")} />
  ) : (
    <EmptyState icon={BellIcon} title={t("alarms.upcoming.empty")} message={t("alarms.calendar.howToAdd")} />
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ alarm, wall }) => `${alarm.id} ${wall}`}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={alarms && rows ? empty : LoadingIndicator}
      renderItem={({ item, index }) => (
        <View>
          {dayOf(rows?.[index - 1]?.wall ?? 0) !== dayOf(item.wall) && (
            <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.day}>
              {formatDay(instantOf(item.wall), now)}
            </Text>
          )}
          <OccurrenceRow withSlots occurrence={item} now={now} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  header: { paddingTop: SPACE.xs, paddingBottom: SPACE.md, gap: SPACE.md },
  day: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
