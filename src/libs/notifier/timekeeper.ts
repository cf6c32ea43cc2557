import { comingAfter } from "@/domain/alarms/occurrences";
import { repeats, ringsOf } from "@/domain/alarms/trigger";
import { instantOf } from "@/domain/alarms/wall";

import type { Message, Notifier, NotifierListener, Ring, ScheduledMessage } from "./types";

/** The clock is read again and again, as one long timeout would not notice sleep or a change of the time. */
const TICK_MS = 1000;

interface Host {
  now(): number;
  /** Shows a ring outside the app, and gives the function that takes it away. */
  present?(ring: Ring, open: () => void): (() => void) | undefined;
}

/** The scheduling half of a `Notifier`, for where the system schedules nothing. */
export function timekeeper({ now, present }: Host): Omit<Notifier, "permission" | "requestPermission"> {
  const waiting = new Map<string, ScheduledMessage>();
  const tray = new Map<string, { ring: Ring; remove?: () => void }>();
  const listeners = new Set<NotifierListener>();

  function deliver({ id, title, body, noteId }: Message, at: number): void {
    const ring = { id, title, body, noteId, at };
    const remove = present?.(ring, () => listeners.forEach((listener) => listener.onAnswer(ring, "open")));
    tray.set(id, { ring, remove });
    for (const listener of listeners) listener.onRing(ring);
  }

  function deliverDue(): void {
    for (const message of [...waiting.values()]) {
      const { id, trigger } = message;
      if (trigger.at > now()) continue;
      waiting.delete(id);
      if (repeats(trigger.kind)) {
        waiting.set(id, { ...message, trigger: { ...trigger, at: instantOf(comingAfter(now())(ringsOf(trigger))) } });
      }
      deliver(message, trigger.at);
    }
  }

  return {
    onlyWhileOpen: true,
    followsZone: false,
    async schedule(message) {
      waiting.set(message.id, message);
      return "scheduled";
    },
    cancel: async (ids) => ids.forEach((id) => waiting.delete(id)),
    async pending() {
      deliverDue();
      return [...waiting.values()];
    },
    notifyNow: async (message) => deliver(message, now()),
    delivered: async () => Array.from(tray.values(), ({ ring }) => ring),
    getDroppedBefore: async () => 0,
    async dismiss(id) {
      tray.get(id)?.remove?.();
      tray.delete(id);
    },
    listen(listener) {
      listeners.add(listener);
      const ticking = setInterval(deliverDue, TICK_MS);
      return () => {
        listeners.delete(listener);
        clearInterval(ticking);
      };
    },
  };
}
