import { ringsAlike } from "@/domain/alarms/trigger";

import type { Notifier, ScheduledMessage } from "./types";

const isAlike = (held: ScheduledMessage, wanted: ScheduledMessage): boolean =>
  (["id", "title", "body", "noteId"] as const).every((field) => held[field] === wanted[field]) &&
  ringsAlike(held.trigger, wanted.trigger);

/**
 * Turns what is `pending` into what is `wanted` with the fewest calls, and gives the ids that the system did not take.
 * The messages in `forcedIds` are scheduled again even if they match a pending one.
 */
export async function makePending(
  notifier: Notifier,
  wanted: readonly ScheduledMessage[],
  pending: readonly ScheduledMessage[],
  forcedIds: readonly string[]
): Promise<string[]> {
  // Cancelling comes first, as nobody can say which ones iOS keeps once it holds too many.
  const stale = pending.filter((held) => !wanted.some(({ id }) => id === held.id));
  if (stale.length > 0) await notifier.cancel(stale.map(({ id }) => id));

  const refused = [];
  for (const message of wanted) {
    if (!forcedIds.includes(message.id) && pending.some((held) => isAlike(held, message))) continue;
    // One that fails must not hold up the rest. It shows as queued, and is tried again next time.
    if ((await notifier.schedule(message).catch(console.error)) !== "scheduled") refused.push(message.id);
  }
  return refused;
}
