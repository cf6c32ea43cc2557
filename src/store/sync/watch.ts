import { throttle } from "es-toolkit/function";
import { withTimeout } from "es-toolkit/promise";

import { onEnterFront } from "@/libs/foreground";
import { onNetworkChange } from "@/libs/network";
import type { Ends } from "@/libs/sync/channel";
import type { SyncEngine } from "@/libs/sync/engine";

import { currentSession, whileSignedIn, type Session } from "../account/session";
import { reportFailure } from "../feedback/report";
import type { AppThunk, Watcher } from "../root";
import type { Services } from "../services";
import { nameThisDevice } from "./devices";
import { currentLink, startSyncing, stopSyncing, syncNow } from "./link";
import { purgeTrashByServerClock } from "./purge";
import { selectSyncStatus, statusChanged } from "./slice";

/** Listeners keep an open app current, so coming to the front starts a whole round only this often. */
const ROUND_GAP_MS = 15 * 60_000;
/** Of the half minute that a closed phone gets, the rest is for its reminders. */
const BACKGROUND_MS = 15_000;

function endsOf({ account: { uid }, cloud, firebase }: Session, { library, media }: Services): Ends {
  return { uid, library, media, remote: firebase.firestoreRemote(cloud.db, uid) };
}

const syncWith =
  (session: Session): Watcher =>
  (dispatch, getState, services) => {
    async function startEngine(): Promise<SyncEngine> {
      await dispatch(nameThisDevice());
      return session.firebase.startSync(endsOf(session, services), {
        onStatus: (status) => dispatch(statusChanged(status)),
        onCaughtUp: (serverNow) => dispatch(purgeTrashByServerClock(serverNow)),
      });
    }
    dispatch(startSyncing({ uid: session.account.uid, startEngine })).catch((error: unknown) => dispatch(reportFailure(error)));

    const round = (): void => void dispatch(syncNow());
    const occasionalRound = throttle(round, ROUND_GAP_MS, { edges: ["leading"] });
    const stops = [
      onEnterFront(() => (selectSyncStatus(getState()).problem ? round() : occasionalRound())),
      onNetworkChange((connected) => dispatch(currentLink())?.engine?.networkChanged(connected)),
      occasionalRound.cancel,
      () => dispatch(stopSyncing()),
    ];
    return () => stops.forEach((stop) => stop());
  };

export const watchSync: Watcher = (dispatch) => dispatch(whileSignedIn((session) => dispatch(syncWith(session))));

/** Brings in what other devices changed, so that an alarm set elsewhere reaches a closed phone. */
export const syncInBackground = (): AppThunk => (dispatch, _getState, services) =>
  withTimeout(async () => {
    const session = await dispatch(currentSession());
    if (session) await session.firebase.syncOnce(endsOf(session, services));
  }, BACKGROUND_MS);
