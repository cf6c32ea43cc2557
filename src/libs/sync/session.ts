import { debounce } from "es-toolkit/function";
import { isEqual } from "es-toolkit/predicate";

import { mediaKeysOf, type Change } from "@/domain/records";

import { coalesce } from "../async/coalesce";
import { BATCH, type Commit } from "../database";
import { noteSynced, readBacklog } from "./backlog";
import { sweepBlobs } from "./blobs";
import { openChannel, type Ends } from "./channel";
import { moveFiles } from "./files";
import { settleOrphans } from "./orphans";
import { ARCHIVE_FEEDS, catchUp, follow, LIVE_FEEDS } from "./pull";
import { push } from "./push";
import { receive, receiveWanted } from "./receive";
import { unlessRefused, type Feed } from "./remote";
import type { SyncStatus } from "./status";

/** Another device keeps its version two seconds after its edit, so versions are fetched a little later than that. */
const VERSIONS_LAG_MS = 5000;

export interface SessionEvents {
  report(change: Partial<SyncStatus>): void;
  /** The library is up to date with the server at this time of the server's. */
  caughtUp(serverNow: number): Promise<void>;
  /** Something failed, and a new session should try again later. */
  failed(error: unknown): void;
}

export interface Session {
  /** Whether the first round got through: records, versions and files. */
  started: Promise<boolean>;
  fetchVersions(noteId?: string): Promise<void>;
  end(): void;
}

const changesFiles = ({ type, before, after }: Change): boolean =>
  !isEqual(mediaKeysOf(type, before), mediaKeysOf(type, after));

/** One spell of being connected: catch up, then send and receive changes as they happen, until records cannot move. */
export function startSession(ends: Ends, events: SessionEvents): Session {
  const channel = openChannel(ends);
  const parked = new Set<number>();
  const staying = new Set<string>();
  const stops: (() => void)[] = [];
  let mayHaveOrphans = true;
  let hasVersions = false;

  const report = (change: Partial<SyncStatus>): void => void (channel.closed || events.report(change));
  const stumble = (error: unknown): void => void (channel.closed || events.failed(error));
  function end(): void {
    channel.close();
    stops.splice(0).forEach((stop) => stop());
  }
  function fail(error: unknown): void {
    stumble(error);
    end();
  }

  const sendChanges = coalesce(async () => {
    await push(channel, parked);
    if (mayHaveOrphans) {
      mayHaveOrphans = false;
      await receiveWanted(channel, { unreadable: false });
      await settleOrphans(channel);
    }
    const backlog = await channel.write(noteSynced);
    if (backlog.waiting === 0) parked.clear();
    report({ ...backlog, refused: Math.min(parked.size, backlog.waiting) });
  });
  const exchangeFiles = coalesce(() => moveFiles(channel, staying, (files) => report({ files })));
  const pullVersions = coalesce(() => catchUp(channel, ARCHIVE_FEEDS));
  const pullVersionsSoon = debounce(() => void pullVersions().catch(stumble), VERSIONS_LAG_MS);

  function onCommit({ origin, changes, types }: Commit): void {
    mayHaveOrphans ||= origin === "sync";
    if (origin === "sync" && changes.length > 0) pullVersionsSoon();
    const usesFiles = changes.some(changesFiles) || (origin !== "upkeep" && types.has("versions"));
    void sendChanges().then(() => (usesFiles ? exchangeFiles().catch(stumble) : undefined), fail);
  }

  function onStored(feed: Feed): void {
    (feed === "blobs" ? exchangeFiles() : channel.read(readBacklog).then(report)).catch(stumble);
  }

  async function connect(): Promise<number | null> {
    const serverNow = await unlessRefused(channel.remote.serverTime());
    await catchUp(channel, LIVE_FEEDS, serverNow);
    await receiveWanted(channel, { unreadable: true });
    // A listener would hold a whole first upload in memory as it came back, so that is read in pages instead.
    if ((await channel.read(readBacklog)).waiting > BATCH) {
      await sendChanges();
      await catchUp(channel, LIVE_FEEDS);
    }
    stops.push(await follow(channel, onStored, fail), ends.library.subscribe(onCommit), pullVersionsSoon.cancel);
    await sendChanges();
    report({ catchingUp: false, problem: null });
    return serverNow;
  }

  async function fetchTheRest(serverNow: number | null): Promise<boolean> {
    await Promise.all([exchangeFiles(), catchUp(channel, ARCHIVE_FEEDS, serverNow).then(() => (hasVersions = true))]);
    if (serverNow !== null) {
      await events.caughtUp(serverNow);
      await sweepBlobs(channel, serverNow);
    }
    await sendChanges();
    await exchangeFiles();
    return true;
  }

  return {
    started: connect().then(fetchTheRest, fail).catch(stumble).then(Boolean),
    async fetchVersions(noteId) {
      if (noteId && !hasVersions) await receive(channel, await channel.remote.fetchChildren("versions", noteId));
      else await pullVersions();
    },
    end,
  };
}
