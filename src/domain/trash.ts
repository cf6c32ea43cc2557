import { millisecondsInDay } from "date-fns/constants";

import { LIMITS } from "./limits";

const KEPT_MS = LIMITS.trashDays * millisecondsInDay;

export const hasExpired = (deletedAt: number, now: number): boolean => now - deletedAt >= KEPT_MS;

export const daysLeft = (deletedAt: number, now: number): number =>
  Math.min(LIMITS.trashDays, Math.max(0, Math.ceil((deletedAt + KEPT_MS - now) / millisecondsInDay)));

/** After so long without a launch the clock may have jumped, so the user is asked before anything is purged. */
export const isClockInDoubt = (lastCheckedAt: number, now: number): boolean => now - lastCheckedAt > KEPT_MS;
