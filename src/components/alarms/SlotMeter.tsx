import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { LIMITS } from "@/domain/limits";
import { useAppSelector } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import { formatMoment } from "@/libs/locale";
import { selectStanding } from "@/store/alarms/slice";

import { Text } from "../ui/Text";

/** How many of the system's slots the alarms take, and how far ahead they are scheduled. */
export function SlotMeter({ now }: { now: number }): ReactElement | null {
  const palette = usePalette();
  const standing = useAppSelector(selectStanding);
  if (!standing) return null;
  const { slotsUsed: used, until } = standing;
  const max = LIMITS.notificationSlots;

  return (
    <View style={[styles.meter, { backgroundColor: palette.surface }]}>
      <Text variant="label">{t("alarms.upcoming.slotsUsed", { used, max })}</Text>
      <View style={[styles.track, { backgroundColor: palette.raised }]}>
        <View
          style={{
            width: `${Math.min(100, (100 * used) / max)}%`,
            backgroundColor: used > max ? palette.danger : palette.accent,
          }}
        />
      </View>
      {until !== null && (
        <Text variant="detail" tone="muted">
          {t("alarms.upcoming.until", { moment: formatMoment(until, now) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { padding: 14, gap: SPACE.sm, borderRadius: RADIUS.bar },
  track: { height: 6, borderRadius: 3, flexDirection: "row", overflow: "hidden" },
});
