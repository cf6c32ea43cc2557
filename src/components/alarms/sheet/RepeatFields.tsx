import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { dayText, parseWall } from "@/domain/alarms/wall";
import { REPEATS } from "@/domain/records/types/alarm";
import { t } from "@/libs/i18n";

import { Button } from "../../ui/Button";
import { ErrorText } from "../../ui/ErrorText";
import { Segmented } from "../../ui/Segmented";
import { Text } from "../../ui/Text";
import { fullDate } from "../describe";
import { DaySheet } from "./DaySheet";
import { EveryField } from "./EveryField";
import { FieldRow, PickerField } from "./PickerField";
import type { AlarmForm } from "./useAlarmForm";
import { WeekdayPicker } from "./WeekdayPicker";

export function RepeatFields({ draft, errors, change }: AlarmForm): ReactElement {
  const [pickingEnd, setPickingEnd] = useState(false);
  const end = draft.end === null ? null : parseWall(draft.end);

  function neverEnd(): void {
    change({ end: null });
    setPickingEnd(false);
  }

  return (
    <>
      <View style={styles.stack}>
        <Text aria-hidden variant="detail" tone="muted">
          {t("alarms.sheet.repeat")}
        </Text>
        <Segmented
          label={t("alarms.sheet.repeat")}
          options={REPEATS.map((value) => ({ value, label: t(`alarms.repeats.${value}`) }))}
          value={draft.repeat}
          onChange={(repeat) => change({ repeat })}
        />
      </View>
      {draft.repeat === "weekly" && (
        <View style={styles.stack}>
          <WeekdayPicker chosen={draft.weekdays} onChange={(weekdays) => change({ weekdays })} />
          <ErrorText message={errors.weekdays} />
        </View>
      )}
      {draft.repeat !== "none" && (
        <FieldRow>
          <View style={[styles.stack, styles.half]}>
            <EveryField cadence={draft.repeat} every={draft.every} onChange={(every) => change({ every })} />
            <ErrorText message={errors.every} />
          </View>
          <View style={[styles.stack, styles.half]}>
            <PickerField
              label={t("alarms.sheet.ends")}
              value={end === null ? t("alarms.sheet.never") : fullDate(end)}
              invalid={errors.end !== undefined}
              onPress={() => setPickingEnd(true)}
            />
            <ErrorText message={errors.end} />
          </View>
        </FieldRow>
      )}
      {pickingEnd && (
        <DaySheet
          title={t("alarms.sheet.ends")}
          day={end}
          near={parseWall(draft.start)}
          onPick={(day) => change({ end: dayText(day) })}
          onClose={() => setPickingEnd(false)}
          footer={<Button kind="quiet" label={t("alarms.sheet.never")} onPress={neverEnd} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  half: { flexGrow: 1, flexBasis: 120 },
});
