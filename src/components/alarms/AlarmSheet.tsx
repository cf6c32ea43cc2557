import type { ReactElement } from "react";
import { View } from "react-native";
import { BellIcon, TrashIcon } from "react-native-heroicons/outline";

import { LIMITS } from "@/domain/limits";
import type { Alarm } from "@/domain/records";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { askToNotify, deleteAlarm, saveAlarm } from "@/store/alarms/actions";
import { selectStanding } from "@/store/alarms/slice";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { ErrorText } from "../ui/ErrorText";
import { InvalidFormNotice } from "../ui/InvalidFormNotice";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { NotificationBanner } from "./NotificationBanner";
import { CalendarSwitch } from "./sheet/CalendarSwitch";
import { NextTimes } from "./sheet/NextTimes";
import { RepeatFields } from "./sheet/RepeatFields";
import { StartFields } from "./sheet/StartFields";
import { useAlarmForm } from "./sheet/useAlarmForm";
import { useNoteAlarms } from "./useAlarms";

interface Props {
  noteId: string;
  /** The alarm to change. Without one, the sheet adds an alarm. */
  alarm?: Alarm;
  onClose: () => void;
}

export function AlarmSheet({ noteId, alarm, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const act = useAction();
  const form = useAlarmForm(alarm);
  const ids = useNoteAlarms(noteId)?.map(({ id }) => id);
  const isQueued = useAppSelector((state) => selectStanding(state)?.queued.includes(alarm?.id ?? ""));
  const max = LIMITS.alarmsPerNote;
  const place = ids && (ids.indexOf(alarm?.id ?? "") + 1 || ids.length + 1);

  const { submit, busy, error } = useSubmit(async () => {
    if (!form.validate()) return;
    void act(askToNotify());
    await dispatch(saveAlarm(noteId, form.draft, alarm?.id));
    onClose();
  });

  function remove(id: string): void {
    onClose();
    void act(deleteAlarm(id));
  }

  const footer = (
    <>
      {Object.keys(form.errors).length > 0 && <InvalidFormNotice />}
      <ErrorText message={error} />
      <ButtonRow>
        {alarm && (
          <Button
            kind="quiet"
            icon={TrashIcon}
            label={t("common.delete")}
            aria-label={t("alarms.sheet.delete")}
            onPress={() => remove(alarm.id)}
          />
        )}
        <Button label={t("common.save")} busy={busy} onPress={submit} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={t("alarms.sheet.title")}
      aside={place ? t(place > max ? "alarms.sheet.full" : "alarms.sheet.place", { place, max }) : undefined}
      footer={footer}
      onClose={onClose}
    >
      <NotificationBanner offer={alarm !== undefined} />
      {isQueued && <Banner message={t("alarms.sheet.queued", { max: LIMITS.notificationSlots })} />}
      <StartFields {...form} />
      <RepeatFields {...form} />
      <View>
        {alarm && (
          <SwitchRow
            icon={BellIcon}
            label={t("alarms.sheet.on")}
            on={form.draft.active}
            onChange={(active) => form.change({ active })}
          />
        )}
        <CalendarSwitch on={form.draft.inCalendar} onChange={(inCalendar) => form.change({ inCalendar })} />
      </View>
      <NextTimes {...form} />
    </Sheet>
  );
}
