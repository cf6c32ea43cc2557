import type { RegionReport } from "@/domain/places/crossings";
import type { Fix } from "@/domain/places/geo";
import type { Region } from "@/domain/places/regions";

export const FIX_TIMEOUT_MS = 15_000;

/** Reminders need "always", which is also a browser's one level. Phones watch no regions on an approximate position. */
export type LocationAccess = "unasked" | "denied" | "approximate" | "whileUsing" | "always";

export type LocationEvent =
  | ({ kind: "region" } & RegionReport)
  | { kind: "moved"; fix: Fix }
  /** The system may have dropped its regions. */
  | { kind: "failed" };

export interface Locator {
  /** Whether regions are watched with the app closed. */
  readonly worksClosed: boolean;
  access(): Promise<LocationAccess>;
  /** Shows the system's questions, as far as it will still ask them. */
  requestAccess(level: "whileUsing" | "always"): Promise<void>;
  isSwitchedOn(): Promise<boolean>;
  /** Measures now. It may take any length of time. */
  currentFix(): Promise<Fix>;
  lastFix(): Promise<Fix | null>;
  watchedIds(): Promise<string[]>;
  /** Replaces the watched regions. Each is then reported, whether or not anything changed. */
  watch(regions: readonly Region[]): Promise<void>;
  /** Switches coarse position updates on or off, unless they already are. */
  follow(on: boolean): Promise<void>;
  /** Call it while the script loads: a phone that wakes the app for an event renders nothing. */
  listen(listener: (event: LocationEvent) => Promise<void>): void;
}
