import { range } from "es-toolkit/math";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { t } from "@/libs/i18n";
import { formatNumber } from "@/libs/locale";

import { ChoiceGrid } from "../../calendar/ChoiceGrid";
import { Button } from "../../ui/Button";
import { Field } from "../../ui/Field";
import { Segmented } from "../../ui/Segmented";
import { Sheet } from "../../ui/Sheet";
import { timeOfDay } from "../describe";
import { FieldRow } from "./PickerField";

const PARTS = ["hour", "minute"] as const;
const HALVES = ["am", "pm"] as const;

type Part = (typeof PARTS)[number];
type Entry = Record<Part, string> & { half: (typeof HALVES)[number] };

const twoDigits = (value: number): string => String(value).padStart(2, "0");

interface Props {
  /** Minutes since midnight. */
  time: number;
  onChange: (time: number) => void;
  onClose: () => void;
}

/** Picks a time with two taps, in the device's clock style. Any minute can be typed. */
export function TimeSheet({ time, onChange, onClose }: Props): ReactElement {
  const is24Hour = timeOfDay(13 * 60).includes(formatNumber(13));
  const hourText = (hour: number): string => (is24Hour ? twoDigits(hour) : String(hour % 12 || 12));
  const bounds = { hour: is24Hour ? { min: 0, max: 23 } : { min: 1, max: 12 }, minute: { min: 0, max: 59 } };
  const choices = { hour: range(is24Hour ? 24 : 12).map(hourText), minute: range(0, 60, 5).map(twoDigits) };
  const [entry, setEntry] = useState<Entry>({
    hour: hourText(Math.floor(time / 60)),
    minute: twoDigits(time % 60),
    half: time < 12 * 60 ? "am" : "pm",
  });
  const [tried, setTried] = useState(false);

  const fits = (part: Part, { [part]: text }: Entry): boolean =>
    /^\d+$/.test(text) && Number(text) >= bounds[part].min && Number(text) <= bounds[part].max;
  const isTime = (entered: Entry): boolean => PARTS.every((part) => fits(part, entered));

  function enter(entered: Partial<Entry>): void {
    const next = { ...entry, ...entered };
    setEntry(next);
    const hour = is24Hour ? Number(next.hour) : (Number(next.hour) % 12) + 12 * HALVES.indexOf(next.half);
    if (isTime(next)) onChange(hour * 60 + Number(next.minute));
  }

  const finish = (): void => (isTime(entry) ? onClose() : setTried(true));

  const footer = <Button label={t("alarms.sheet.setTime", { time: timeOfDay(time) })} onPress={finish} />;

  return (
    <Sheet title={t("alarms.sheet.time")} footer={footer} onClose={onClose}>
      <FieldRow>
        {PARTS.map((part) => (
          <Field
            key={part}
            selectTextOnFocus
            label={t(`alarms.sheet.${part}`)}
            inputMode="numeric"
            maxLength={2}
            value={entry[part]}
            error={tried && !fits(part, entry) ? t("alarms.sheet.between", bounds[part]) : undefined}
            onChangeText={(text) => enter({ [part]: text })}
            onSubmitEditing={finish}
            style={styles.part}
          />
        ))}
      </FieldRow>
      {!is24Hour && (
        <Segmented
          label={t("alarms.sheet.halfOfDay")}
          options={HALVES.map((value) => ({ value, label: t(`alarms.sheet.${value}`) }))}
          value={entry.half}
          onChange={(half) => enter({ half })}
        />
      )}
      {PARTS.map((part) => (
        <ChoiceGrid
          key={part}
          captioned
          label={t(`alarms.sheet.${part}`)}
          columns={6}
          choices={choices[part]}
          chosen={choices[part].findIndex((choice) => fits(part, entry) && Number(choice) === Number(entry[part]))}
          onChoose={(index) => enter({ [part]: choices[part][index] })}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  part: { flex: 1 },
});
