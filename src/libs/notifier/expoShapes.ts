import {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes as Types,
  type Notification,
  type NotificationRequest,
  type NotificationRequestInput,
  type NotificationResponse,
  type NotificationTriggerInput,
} from "expo-notifications";
import { Platform } from "react-native";

import type { Trigger } from "@/domain/alarms/trigger";
import { wallAt } from "@/domain/alarms/wall";

import type { Answer, Message, Ring, ScheduledMessage } from "./types";

export const CHANNEL = "reminders";
export const CATEGORY = "reminder";

function triggerInput({ kind, at }: Trigger): NotificationTriggerInput {
  const date = new Date(at);
  const [day, month] = [date.getDate(), date.getMonth()];
  const time = { channelId: CHANNEL, hour: date.getHours(), minute: date.getMinutes() };

  if (kind === "daily") return { type: Types.DAILY, ...time };
  if (kind === "weekly") return { type: Types.WEEKLY, weekday: date.getDay() + 1, ...time };
  // On iOS, MONTHLY and YEARLY triggers use the user's calendar, which may not be Gregorian, and a DATE trigger becomes a
  // time interval, which ignores time zone changes.
  if (kind !== "timer" && Platform.OS === "ios") {
    const fields = { monthly: {}, yearly: { month: month + 1 }, dated: { month: month + 1, year: date.getFullYear() } };
    return { type: Types.CALENDAR, repeats: kind !== "dated", ...fields[kind], day, ...time };
  }
  if (kind === "monthly") return { type: Types.MONTHLY, day, ...time };
  if (kind === "yearly") return { type: Types.YEARLY, month, day, ...time };
  return { type: Types.DATE, channelId: CHANNEL, date: at };
}

/** Without a trigger it rings at once. Each phone reports triggers in a shape of its own, so ours travels in `data`. */
export function requestInput({ id, title, body, noteId }: Message, trigger?: Trigger): NotificationRequestInput {
  return {
    identifier: id,
    trigger: trigger ? triggerInput(trigger) : { channelId: CHANNEL },
    content: {
      title,
      body,
      data: { ...(noteId !== null && { noteId }), ...(trigger && { ...trigger, wall: wallAt(trigger.at) }) },
      sound: true,
      categoryIdentifier: CATEGORY,
      interruptionLevel: "timeSensitive",
      priority: AndroidNotificationPriority.MAX,
    },
  };
}

function messageOf({ identifier, content }: NotificationRequest): Message {
  // A background task is handed the data unparsed.
  const data = content.data ?? JSON.parse((content as { dataString?: string }).dataString ?? "{}");
  return { id: identifier, title: content.title ?? "", body: content.body ?? "", noteId: data.noteId ?? null };
}

export function scheduledOf(request: NotificationRequest): ScheduledMessage {
  const { kind = "timer", at = 0 } = (request.content.data ?? {}) as Partial<Trigger>;
  return { ...messageOf(request), trigger: { kind, at } };
}

export const isFromThisZone = (request: NotificationRequest): boolean =>
  request.content.data?.wall === wallAt(scheduledOf(request).trigger.at);

/** iOS gives the date in seconds. */
export const ringOf = ({ request, date }: Notification): Ring => ({
  ...messageOf(request),
  at: Platform.OS === "ios" ? Math.round(date * 1000) : date,
});

export const answerOf = ({ actionIdentifier }: NotificationResponse): Answer =>
  actionIdentifier === "snooze" || actionIdentifier === "done" ? actionIdentifier : "open";
