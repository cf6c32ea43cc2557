import type { Trigger } from "@/domain/alarms/trigger";

export type NotifierPermission = "granted" | "denied" | "undetermined";

export interface Message {
  id: string;
  title: string;
  body: string;
  /** The note that a tap opens. */
  noteId: string | null;
}

export interface ScheduledMessage extends Message {
  trigger: Trigger;
}

/** A message that was delivered, and when. */
export interface Ring extends Message {
  at: number;
}

export type Answer = "open" | "snooze" | "done";

export interface NotifierListener {
  /** Something rang while the app was running. */
  onRing(ring: Ring): void;
  /** The user acted on a notification. A tap that started the app is reported too. */
  onAnswer(ring: Ring, answer: Answer): void;
}

/** The system's local notifications. */
export interface Notifier {
  /** True where the app keeps the time itself. Its own banner then rings, with or without permission. */
  readonly onlyWhileOpen: boolean;
  /** Whether the system moves what is pending to a new time zone without the app's help. */
  readonly followsZone: boolean;
  permission(): Promise<NotifierPermission>;
  requestPermission(): Promise<NotifierPermission>;
  /** Replaces what is pending under the same id. "queued" means that the system had no place for it. */
  schedule(message: ScheduledMessage): Promise<"scheduled" | "queued">;
  cancel(ids: readonly string[]): Promise<void>;
  pending(): Promise<ScheduledMessage[]>;
  /** Rings at once: as the app's banner while it is in front, and as a notification otherwise. */
  notifyNow(message: Message): Promise<void>;
  /** What has rung and still lies in the system's tray. */
  delivered(): Promise<Ring[]>;
  /** The time of the last boot, on a system that drops due notifications when it boots. Otherwise 0. */
  getDroppedBefore(): Promise<number>;
  dismiss(id: string): Promise<void>;
  listen(listener: NotifierListener): () => void;
}
