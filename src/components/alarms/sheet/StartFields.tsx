import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { quickPicks } from "@/domain/alarms/draft";
import { dayOf, parseWall, timeOf, wallText, type Wall } from "@/domain/alarms/wall";
import { t } from "@/libs/i18n";

import { Chip } from "../../ui/Chip";
import { ChipRow } from "../../ui/ChipRow";
import { ErrorText } from "../../ui/ErrorText";
import { fullDate, timeOfDay } from "../describe";
import { DaySheet } from "./DaySheet";
import { FieldRow, PickerField } from "./PickerField";
import { TimeSheet } from "./TimeSheet";
import type { AlarmForm } from "./useAlarmForm";

export function StartFields({ draft, now, errors, change }: AlarmForm): ReactElement {
  const [picking, setPicking] = useState<"day" | "time">();
  const start = parseWall(draft.start);
  const dayLabel = t(draft.repeat === "none" ? "alarms.sheet.date" : "alarms.sheet.starts");
  const invalid = errors.start !== undefined;
  const setStart = (wall: Wall): void => change({ start: wallText(wall) });
  const stopPicking = (): void => setPicking(undefined);

  return (
    <View style={styles.fields}>
      <ChipRow style={styles.picks}>
        {quickPicks(now).map(({ name, wall }) => (
          <Chip key={name} label={t(`alarms.sheet.quick.${name}`)} selected={wall === start} onPress={() => setStart(wall)} />
        ))}
      </ChipRow>
      <FieldRow>
        <PickerField
          label={dayLabel}
          value={fullDate(start)}
          invalid={invalid}
          onPress={() => setPicking("day")}
          style={styles.day}
        />
        <PickerField
          label={t("alarms.sheet.time")}
          value={timeOfDay(start)}
          invalid={invalid}
          onPress={() => setPicking("time")}
          style={styles.time}
        />
      </FieldRow>
      <ErrorText message={errors.start} />
      {picking === "day" && (
        <DaySheet title={dayLabel} day={dayOf(start)} onPick={(day) => setStart(day + timeOf(start))} onClose={stopPicking} />
      )}
      {picking === "time" && (
        <TimeSheet time={timeOf(start)} onChange={(time) => setStart(dayOf(start) + time)} onClose={stopPicking} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  picks: { columnGap: 6 },
  day: { flexGrow: 2 },
  time: { flexGrow: 1 },
});
