import { snoozeEnd, withAnswered, withSnooze, type Delivery } from "@/domain/alarms/ledger";
import { isInFront } from "@/libs/foreground";
import { t } from "@/libs/i18n";
import { formatTime } from "@/libs/locale";
import type { Answer } from "@/libs/notifier/types";

import { noticeShown } from "../feedback/slice";
import type { AppThunk } from "../root";
import { reconcileAlarms } from "./reconcile";
import { answered, openingSet } from "./slice";

/** Takes deliveries off this device's banner, Missed list and tray. Later occurrences are not touched. */
export const settle =
  (deliveries: readonly Delivery[], { snooze = false } = {}): AppThunk =>
  async (dispatch, _getState, { notifier }) => {
    dispatch(answered(deliveries));
    const toSnooze = snooze ? deliveries : [];
    await dispatch(
      reconcileAlarms((ledger, now) =>
        toSnooze.reduce((next, each) => withSnooze(next, each, now), withAnswered(ledger, deliveries))
      )
    );
    await Promise.all(deliveries.map(({ id }) => notifier.dismiss(id)));
  };

export const answerRing =
  (delivery: Delivery, answer: Answer): AppThunk =>
  async (dispatch, _getState, { now }) => {
    const snooze = answer === "snooze";
    const time = formatTime(snoozeEnd(now()));
    if (answer === "open") dispatch(openingSet({ delivery, asked: true }));
    await dispatch(settle([delivery], { snooze }));
    if (snooze && isInFront()) dispatch(noticeShown({ text: t("alarms.snoozed", { time }) }));
  };
