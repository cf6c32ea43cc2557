import { watchAccount } from "./account/watch";
import { watchAlarms } from "./alarms/watch";
import { watchAttachments } from "./attachments/watch";
import { watchStorage } from "./backup/watch";
import { watchPurchases } from "./billing/watch";
import { watchDrawings } from "./drawing/actions";
import { watchDrafts } from "./editor/drafts";
import { watchHistory } from "./history/keep";
import { watchLock } from "./lock/gate";
import { watchPlaces } from "./places/watch";
import type { Watcher } from "./root";
import { watchShares } from "./share/watch";
import { watchSync } from "./sync/watch";
import { watchTrash } from "./trash/watch";

const WATCHERS: Watcher[] = [
  watchDrafts,
  watchLock,
  watchTrash,
  watchAlarms,
  watchPlaces,
  watchHistory,
  watchSync,
  watchPurchases,
  watchAttachments,
  watchShares,
  watchDrawings,
  watchAccount,
  watchStorage,
];

/** Starts all that goes on while the app is open. */
export const watchEverything: Watcher = (dispatch) => {
  const stops = WATCHERS.map((watcher) => dispatch(watcher));
  return () => stops.forEach((stop) => stop());
};
