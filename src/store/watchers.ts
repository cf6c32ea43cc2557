import { watchAlarms } from "./alarms/watch";
import { watchDrafts } from "./editor/drafts";
import { watchLock } from "./lock/gate";
import { watchPlaces } from "./places/watch";
import type { Watcher } from "./root";
import { watchTrash } from "./trash/watch";

const WATCHERS: Watcher[] = [watchDrafts, watchLock, watchTrash, watchAlarms, watchPlaces];

/** Starts all that goes on while the app is open. */
export const watchEverything: Watcher = (dispatch) => {
  const stops = WATCHERS.map((watcher) => dispatch(watcher));
  return () => stops.forEach((stop) => stop());
};
