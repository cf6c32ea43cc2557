import { useState, type ReactElement } from "react";

import type { Alarm } from "@/domain/records";
import { useAppSelector } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { t } from "@/libs/i18n";
import { selectStanding } from "@/store/alarms/slice";

import { Chip } from "../ui/Chip";
import { AlarmSheet } from "./AlarmSheet";
import { describeAlarm, iconOf, stateOf, withState } from "./describe";
import { useNoteAlarms } from "./useAlarms";

/** A chip for each of a note's alarms, to go in a `ChipRow`. Each opens its alarm. */
export function AlarmChips({ noteId }: { noteId: string }): ReactElement {
  const alarms = useNoteAlarms(noteId);
  const standing = useAppSelector(selectStanding);
  const now = useNow();
  const [opened, setOpened] = useState<Alarm>();

  return (
    <>
      {alarms?.map((alarm) => {
        const state = stateOf(alarm, standing, now);
        const text = withState(describeAlarm(alarm, now), state);
        return (
          <Chip
            key={alarm.id}
            onNote
            icon={iconOf(alarm, state)}
            label={text}
            aria-label={t("alarms.chip", { text })}
            onPress={() => setOpened(alarm)}
          />
        );
      })}
      {opened && <AlarmSheet noteId={noteId} alarm={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
