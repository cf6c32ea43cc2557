import { coalesce } from "../async/coalesce";
import { readBacklog } from "./backlog";
import { openChannel, type Ends } from "./channel";
import { catchUp, LIVE_FEEDS } from "./pull";
import { push } from "./push";
import { RemoteFault, type Remote } from "./remote";
import { startSession, type Session } from "./session";
import { STARTING, type SyncStatus } from "./status";

const FIRST_WAIT_MS = 1000;
/** A try that reaches nothing costs nothing, so those stay frequent. */
const LONGEST_WAIT_MS = { unreachable: 20_000, other: 300_000 };
/** Firestore holds a write until it is online again, and says nothing meanwhile. */
const OVERDUE_MS = 10_000;

interface Listeners {
  onStatus(status: SyncStatus): void;
  onCaughtUp(serverNow: number): Promise<void>;
}

export interface SyncEngine {
  /** Starts a round at once, and says whether it got through. */
  syncNow(): Promise<boolean>;
  /** Fetches the versions of one note, or of all, without waiting for their turn. */
  fetchVersions(noteId?: string): Promise<void>;
  /** The system's word is only a hint, so either way a new round finds out. */
  networkChanged(connected: boolean): void;
  stop(): void;
}

/** Keeps a library in step with its account until it is stopped, trying again after each failure with a growing wait. */
export function startSync(ends: Ends, { onStatus, onCaughtUp }: Listeners): SyncEngine {
  let status = STARTING;
  let session: Session | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function report(change: Partial<SyncStatus>): void {
    if (stopped) return;
    onStatus((status = { ...status, ...change }));
    if (change.refused) retryLater();
  }

  function retryLater(): void {
    const longest = LONGEST_WAIT_MS[status.problem === "unreachable" ? "unreachable" : "other"];
    retry ??= setTimeout(syncNow, Math.min(longest, FIRST_WAIT_MS * 2 ** failures++));
  }

  function failed(error: unknown): void {
    if (stopped) return;
    if (!(error instanceof RemoteFault)) console.error(error);
    report({ problem: error instanceof RemoteFault ? error.kind : "storage" });
    retryLater();
  }

  const recount = coalesce(() => ends.library.read(readBacklog).then(report, failed));

  async function watched<Result>(request: Promise<Result>): Promise<Result> {
    const overdue = setTimeout(report, OVERDUE_MS, { problem: "unreachable" });
    const result = await request.finally(() => clearTimeout(overdue));
    if (status.problem === "unreachable") report({ problem: null });
    if (status.catchingUp) void recount();
    return result;
  }

  const remote: Remote = {
    ...ends.remote,
    serverTime: () => watched(ends.remote.serverTime()),
    write: (documents) => watched(ends.remote.write(documents)),
  };

  async function syncNow(): Promise<boolean> {
    clearTimeout(retry);
    retry = undefined;
    session?.end();
    if (stopped) return false;
    report({ catchingUp: true });
    session = startSession({ ...ends, remote }, { report, failed, caughtUp: onCaughtUp });
    const gotThrough = await session.started;
    if (gotThrough && status.refused === 0) failures = 0;
    return gotThrough;
  }

  const unsubscribe = ends.library.subscribe(({ origin }) => origin !== "sync" && void recount());
  void recount();
  void syncNow();

  return {
    syncNow,
    fetchVersions: async (noteId) => session?.fetchVersions(noteId),
    networkChanged(connected) {
      if (!connected) report({ problem: "unreachable" });
      ends.remote.reconnect().then(syncNow, failed);
    },
    stop() {
      stopped = true;
      clearTimeout(retry);
      unsubscribe();
      session?.end();
    },
  };
}

/** One round of records with no listeners, for a closed phone that has only seconds. The pull goes first. */
export async function syncOnce(ends: Ends): Promise<void> {
  const channel = openChannel(ends);
  await catchUp(channel, LIVE_FEEDS);
  await push(channel, new Set());
}
