import { isSameDay } from "date-fns/isSameDay";
import { debounce, once } from "es-toolkit/function";

import { coalesce } from "@/libs/async/coalesce";
import { changesAlarms, rewordsAlarms } from "@/libs/database/alarms";
import { isInFront, onEnterFront, onLeaveFront } from "@/libs/foreground";
import { evictTimeZoneCache } from "@/libs/locale/zone";

import { reportFailure } from "../feedback/report";
import { watchLockedNotifications } from "../lock/notifications";
import type { AppThunk, Watcher } from "../root";
import { askToNotify } from "./actions";
import { answerRing } from "./answer";
import { reconcileCalendar } from "./calendar";
import { reconcileAlarms } from "./reconcile";
import { openingSet, rang, selectMissed, selectStanding } from "./slice";

const TYPING_PAUSE_MS = 2000;
const CLOCK_CHECK_MS = 20_000;

/** Brings the notifications and the phone's calendar up to date. */
export const refreshAlarms = (): AppThunk => async (dispatch) => {
  await Promise.all([dispatch(reconcileAlarms()), dispatch(reconcileCalendar())]);
};

export const watchAlarms: Watcher = (dispatch, getState, { library, notifier, now }) => {
  const report = (error: unknown): void => void dispatch(reportFailure(error));
  const getZoneOffset = (): number => {
    evictTimeZoneCache();
    return new Date(now()).getTimezoneOffset();
  };
  let plannedOffset = getZoneOffset();
  let cameByNotification = false;

  const refresh = coalesce(async () => {
    plannedOffset = getZoneOffset();
    await dispatch(refreshAlarms()).catch(report);
    // Alarms can arrive by sync on a phone that was never asked.
    const standing = selectStanding(getState());
    if (standing?.blocked && standing.slotsUsed > 0 && isInFront()) askOnce();
  });
  const askOnce = once(() => void dispatch(askToNotify()).catch(report));
  const refreshAfterTyping = debounce(refresh, TYPING_PAUSE_MS);

  async function openMissedNote(): Promise<void> {
    await refresh();
    // iOS also mounts the app for a background launch, where opening the note would dismiss an unseen notification.
    if (!isInFront()) return;
    const [delivery, ...others] = selectMissed(getState());
    if (delivery && others.length === 0 && isSameDay(delivery.at, now()) && !cameByNotification) {
      dispatch(openingSet({ delivery, asked: false }));
    }
  }

  /** No event tells of a new time zone, nor of an alarm that the system let slip. */
  const clockCheck = setInterval(() => {
    const isDue = selectStanding(getState())?.booked.some(({ at }) => at <= now());
    if (isDue || getZoneOffset() !== plannedOffset) void refresh();
  }, CLOCK_CHECK_MS);

  const stops = [
    notifier.listen({
      onRing(ring) {
        dispatch(rang(ring));
        void refresh();
      },
      onAnswer(ring, answer) {
        cameByNotification = true;
        dispatch(answerRing(ring, answer)).catch(report);
      },
    }),
    dispatch(watchLockedNotifications),
    library.subscribe((commit) => {
      if (changesAlarms(commit)) void refresh();
      else if (rewordsAlarms(commit)) void (isInFront() ? refreshAfterTyping() : refresh());
    }),
    onEnterFront(() => void openMissedNote()),
    onLeaveFront(() => {
      cameByNotification = false;
      refreshAfterTyping.flush();
    }),
    refreshAfterTyping.cancel,
    () => clearInterval(clockCheck),
  ];
  void openMissedNote();
  return () => stops.forEach((stop) => stop());
};
