import type { ReactElement } from "react";

import { upcoming } from "@/domain/alarms/occurrences";
import { instantOf } from "@/domain/alarms/wall";
import type { Alarm } from "@/domain/records";
import { useAppSelector } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { formatMoment } from "@/libs/locale";
import { selectStanding } from "@/store/alarms/slice";

import { Pill } from "../ui/Pill";
import { iconOf, stateOf } from "./describe";

function NextAlarm({ alarms }: { alarms: readonly Alarm[] }): ReactElement | null {
  const now = useNow();
  const [next] = upcoming(alarms, 1, now);
  const state = useAppSelector((root) => next && stateOf(next.alarm, selectStanding(root), now));
  return next && state ? <Pill icon={iconOf(next.alarm, state)} label={formatMoment(instantOf(next.wall), now)} /> : null;
}

/** When a card's next alarm rings. A card without one watches no clock. */
export function AlarmPill({ alarms }: { alarms: readonly Alarm[] }): ReactElement | null {
  const active = alarms.filter((alarm) => alarm.active);
  return active.length > 0 ? <NextAlarm alarms={active} /> : null;
}
