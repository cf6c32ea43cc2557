import { LIMITS } from "@/domain/limits";
import { timekeeper } from "@/libs/notifier/timekeeper";
import type { Notifier } from "@/libs/notifier/types";

/** A `Notifier` that asks nothing of the system: a list of at most 64 pending messages, which ring as the app's banner. */
export function localNotifier(now = (): number => Date.now()): Notifier {
  const keeper = timekeeper({ now });
  return {
    ...keeper,
    permission: async () => "granted",
    requestPermission: async () => "granted",
    async schedule(message) {
      const others = (await keeper.pending()).filter(({ id }) => id !== message.id);
      return others.length < LIMITS.notificationSlots ? keeper.schedule(message) : "queued";
    },
  };
}
