import { refreshAlarms } from "./alarms/watch";
import { watchLockedNotifications } from "./lock/notifications";
import { reconcilePlaces } from "./places/reconcile";
import type { AppThunk } from "./root";
import { syncInBackground } from "./sync/watch";

/** In order: what other devices changed comes in before the reminders are brought up to date. */
const STEPS: (() => AppThunk<Promise<unknown>>)[] = [syncInBackground, refreshAlarms, reconcilePlaces];

/** What a closed phone does when the system wakes the app. A step that fails does not hold up the next. */
export const refreshInBackground = (): AppThunk<Promise<boolean>> => async (dispatch) => {
  let succeeded = true;
  const unsubscribe = dispatch(watchLockedNotifications);
  for (const step of STEPS) await dispatch(step()).catch(() => (succeeded = false));
  unsubscribe();
  return succeeded;
};
