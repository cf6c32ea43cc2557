import type { Backlog } from "./backlog";

export interface SyncStatus extends Backlog {
  /** The first pull since launch, or since a failure, is not done. */
  catchingUp: boolean;
  /** Files still to be sent or fetched. */
  files: number;
  /** Waiting changes that the server turned down one by one. */
  refused: number;
  problem: "unreachable" | "refused" | "storage" | null;
}

export const STARTING: SyncStatus = {
  catchingUp: true,
  waiting: 0,
  unread: 0,
  files: 0,
  refused: 0,
  problem: null,
  lastSyncAt: null,
};

export type SyncState = "synced" | "working" | "offline" | "troubled";

export function stateOf({ problem, refused, unread, catchingUp, waiting, files }: SyncStatus): SyncState {
  if (problem === "unreachable") return "offline";
  if (problem || refused > 0 || unread > 0) return "troubled";
  return catchingUp || waiting > 0 || files > 0 ? "working" : "synced";
}
