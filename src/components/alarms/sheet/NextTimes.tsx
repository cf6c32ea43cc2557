import type { ReactElement } from "react";
import { View } from "react-native";

import { faultsOf } from "@/domain/alarms/draft";
import { upcoming } from "@/domain/alarms/occurrences";
import { slotsOf, type Schedule } from "@/domain/alarms/series";
import { instantOf } from "@/domain/alarms/wall";
import { useServices } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { formatDay, formatMoment, formatTime } from "@/libs/locale";

import { Text } from "../../ui/Text";
import type { AlarmForm } from "./useAlarmForm";

/** Some locales put a comma inside a date. */
const listed = (dates: string[]): string => dates.join(dates.some((date) => date.includes(",")) ? "; " : ", ");

function nextInWords(schedule: Schedule, now: number): string {
  if (Object.keys(faultsOf(schedule, now)).length > 0) return t("alarms.sheet.noNext");
  const instants = upcoming([schedule], 3, now).map(({ wall }) => instantOf(wall));
  // A change of the clocks can move one of them.
  const [time, ...otherTimes] = new Set(instants.map(formatTime));
  const times =
    otherTimes.length > 0
      ? listed(instants.map((instant) => formatMoment(instant, now)))
      : t("alarms.sheet.timesAt", { days: listed(instants.map((instant) => formatDay(instant, now))), time });
  return `${t("alarms.sheet.next", { times })} · ${t("alarms.slots", { count: slotsOf(schedule) })}`;
}

/** The next three times that the entries would ring. */
export function NextTimes({ draft, now }: AlarmForm): ReactElement {
  const { notifier } = useServices();
  return (
    <View>
      <Text aria-live="polite" variant="detail" tone="muted">
        {draft.active ? nextInWords(draft, now) : t("alarms.sheet.isOff")}
      </Text>
      {notifier.onlyWhileOpen && (
        <Text variant="detail" tone="muted">
          {t("alarms.permission.whileOpen")}
        </Text>
      )}
    </View>
  );
}
