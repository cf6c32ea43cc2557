import type { ReactElement } from "react";

import { isBooked } from "@/domain/alarms/booking";
import type { Occurrence } from "@/domain/alarms/occurrences";
import { slotsOf } from "@/domain/alarms/series";
import { instantOf } from "@/domain/alarms/wall";
import type { NoteFace } from "@/domain/notes/face";
import type { Alarm } from "@/domain/records";
import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectStanding, type Standing } from "@/store/alarms/slice";
import { selectBoardNames } from "@/store/boards/selectors";

import { openNote } from "../navigation/openNote";
import { AlarmRow } from "./AlarmRow";
import { describeRepeat, withState, type AlarmState } from "./describe";

interface Props {
  occurrence: Occurrence<Alarm> & { face: NoteFace };
  now: number;
  withSlots?: boolean;
}

function occurrenceState({ alarm, wall }: Occurrence<Alarm>, standing: Standing | null, now: number): AlarmState {
  if (!standing || instantOf(wall) <= now) return "active";
  if (standing.blocked) return "noPermission";
  return isBooked(standing.booked, alarm.id, wall) ? "active" : "queued";
}

export function OccurrenceRow({ occurrence, now, withSlots = false }: Props): ReactElement {
  const { alarm, wall, face } = occurrence;
  const act = useAction();
  const board = useAppSelector(selectBoardNames).get(face.boardId);
  const state = occurrenceState(occurrence, useAppSelector(selectStanding), now);
  const facts = [board, describeRepeat(alarm), withSlots && t("alarms.slots", { count: slotsOf(alarm) })];
  return (
    <AlarmRow
      face={face}
      at={instantOf(wall)}
      detail={withState(facts.filter(Boolean).join(" · "), state)}
      onPress={() => act(openNote(face.id))}
    />
  );
}
