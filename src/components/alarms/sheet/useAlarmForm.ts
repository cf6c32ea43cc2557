import { mapValues } from "es-toolkit/object";
import { useState } from "react";

import { draftFaults, newDraft, type AlarmDraft, type Faults } from "@/domain/alarms/draft";
import { parseWall, weekdayOf } from "@/domain/alarms/wall";
import { useNow } from "@/hooks/useNow";
import { explain } from "@/libs/i18n";

export interface AlarmForm {
  draft: AlarmDraft;
  now: number;
  /** Empty until a first try to save. From then on it follows the entries. */
  errors: Partial<Record<keyof Faults, string>>;
  change(entries: Partial<AlarmDraft>): void;
  validate(): boolean;
}

export function useAlarmForm(alarm: AlarmDraft | undefined): AlarmForm {
  const now = useNow();
  const [initial] = useState(() => alarm ?? newDraft(now));
  const [entered, setEntered] = useState<Partial<AlarmDraft>>({});
  const [tried, setTried] = useState(false);

  // Until weekdays are chosen, a weekly alarm rings on the weekday that it starts on.
  const weekdays = initial.weekdays.length > 0 ? initial.weekdays : [weekdayOf(parseWall(entered.start ?? initial.start))];
  const draft = { ...initial, weekdays, ...entered };
  const faults = draftFaults(draft, now);

  return {
    draft,
    now,
    errors: tried ? mapValues(faults, explain) : {},
    // Whoever gives an alarm a new time wants it to ring.
    change: (entries) => setEntered((earlier) => ({ ...(entries.start && { active: true }), ...earlier, ...entries })),
    validate() {
      setTried(true);
      return Object.keys(faults).length === 0;
    },
  };
}
