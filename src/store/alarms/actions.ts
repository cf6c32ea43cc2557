import { draftFaults, refuseFaults, tidied, type AlarmDraft } from "@/domain/alarms/draft";
import { withTestAlarm } from "@/domain/alarms/ledger";
import { LIMITS } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import { reportFailure } from "../feedback/report";
import type { AppThunk } from "../root";
import { addToCalendar } from "./calendar";
import { reconcileAlarms } from "./reconcile";

/** Asks for permission to notify. Do not wait for it: a browser's question can be left unanswered for good. */
export const askToNotify =
  (): AppThunk =>
  async (dispatch, _getState, { notifier }) => {
    if ((await notifier.permission()) !== "undetermined") return;
    await notifier.requestPermission();
    await dispatch(reconcileAlarms());
  };

/** Adds an alarm to a note or, given its `id`, changes one. */
export const saveAlarm =
  (noteId: string, draft: AlarmDraft, id?: string): AppThunk =>
  async (dispatch) => {
    const { alarm, before } = await dispatch(
      commit(async (tx) => {
        if (!(await tx.get("notes", noteId))) throw new Refusal("common.noteGone");
        const siblings = await tx.children("alarms", [noteId]);
        const stored = siblings.find((sibling) => sibling.id === id);
        if (!stored && siblings.length >= LIMITS.alarmsPerNote) {
          throw new Refusal("alarms.refusals.tooMany", { max: LIMITS.alarmsPerNote });
        }
        refuseFaults(draftFaults(draft, tx.now));
        const saved = { id: tx.newId(), noteId, createdAt: tx.now, ...stored, ...tidied(draft) };
        await tx.save("alarms", [saved]);
        return { alarm: saved, before: stored };
      })
    );
    // The alarm is saved whatever the calendar makes of it.
    if (alarm.inCalendar)
      await dispatch(addToCalendar(alarm, before)).catch((error: unknown) => dispatch(reportFailure(error)));
  };

export const deleteAlarm = (id: string): AppThunk => commit((tx) => tx.erase("alarms", [id]), { notice: t("alarms.deleted") });

/** Goes the way of every alarm, through the plan and the system. */
export const ringTestAlarm =
  (): AppThunk =>
  async (dispatch, _getState, { notifier }) => {
    if (!notifier.onlyWhileOpen && (await notifier.requestPermission()) !== "granted")
      throw new Refusal("alarms.check.testBlocked");
    await dispatch(reconcileAlarms(withTestAlarm));
  };
