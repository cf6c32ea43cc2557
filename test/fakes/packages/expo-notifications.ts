// A phone's notification system, with the habits read in expo-notifications' source. It follows `Date` and `TZ`.
import { vi } from "vitest";

import { system } from "./expo-device";
import { Platform } from "./react-native";

export const SchedulableTriggerInputTypes = Object.fromEntries(
  ["calendar", "daily", "weekly", "monthly", "yearly", "date"].map((type) => [type.toUpperCase(), type])
);
export const AndroidImportance = { NONE: 2, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidNotificationPriority = { MAX: "max" };

const received = new Set();
const responded = new Set();

function nextFiring({ type, repeats, date, year, month, day, weekday, hour, minute }) {
  // iOS truncates a date trigger to whole seconds.
  if (type === "date") return Platform.OS === "ios" ? date - (date % 1000) : date;
  if (type === "calendar" && !repeats) return +new Date(year, month - 1, day, hour, minute);
  const today = new Date();
  for (let days = 0; ; days++) {
    const at = new Date(today.getFullYear(), today.getMonth(), today.getDate() + days, hour, minute);
    const parts = [
      [weekday, at.getDay() + 1],
      [day, at.getDate()],
      [month, at.getMonth() + Number(type === "calendar")],
    ];
    if (at > today && parts.every(([wanted, actual]) => wanted === undefined || wanted === actual)) return +at;
  }
}

function arm(request) {
  const next = nextFiring(request.trigger);
  if (next > Date.now()) phone.pending.set(request.identifier, { request, next });
  else phone.pending.delete(request.identifier);
}

function deliver(request) {
  const notification = { request, date: Platform.OS === "ios" ? Date.now() / 1000 : Date.now() };
  const { title, body, data } = request.content;
  phone.tray.set(request.identifier, notification);
  phone.rung.push({ id: request.identifier, title, body, noteId: data.noteId, at: new Date().toISOString() });
  for (const listener of received) listener(notification);
}

export const phone = {
  reset(os = "ios") {
    Platform.OS = os;
    system.bootTime = 0;
    Object.assign(phone, { status: "granted", pending: new Map(), tray: new Map(), channels: new Map(), rung: [] });
    Object.assign(phone, { buttons: [], scheduleCalls: 0, lastResponse: null });
    received.clear();
    responded.clear();
  },

  /** Moves the clock on, ringing what comes due. */
  runUntil(end) {
    for (;;) {
      const [due] = [...phone.pending.values()].filter(({ next }) => next <= +new Date(end)).sort((a, b) => a.next - b.next);
      if (!due) return void vi.setSystemTime(end);
      vi.setSystemTime(due.next);
      arm(due.request);
      deliver(due.request);
    }
  },

  /** iOS works its triggers out again. Android keeps the instants. */
  moveTo(zone) {
    vi.stubEnv("TZ", zone);
    if (Platform.OS === "ios") phone.reboot();
  },

  /** Triggers that are past due are dropped. Android also clears its tray. */
  reboot() {
    system.bootTime = Date.now();
    if (Platform.OS === "android") phone.tray.clear();
    for (const { request } of [...phone.pending.values()]) arm(request);
  },

  /** Android's timers go, and the library's list stays. */
  loseTimers: () => phone.pending.forEach((entry) => (entry.next = Infinity)),

  press(id, actionIdentifier = "expo.modules.notifications.actions.DEFAULT") {
    const response = { actionIdentifier, notification: phone.tray.get(id) };
    phone.lastResponse = response;
    for (const listener of responded) listener(response);
    return response;
  },
};
phone.reset(Platform.OS);

export async function scheduleNotificationAsync(input) {
  const request = JSON.parse(JSON.stringify(input));
  const { type, day, channelId } = request.trigger;
  if (Platform.OS === "android" && type === "calendar")
    throw new Error("Trigger of type: calendar is not supported on Android.");
  if (Platform.OS === "android" && !phone.channels.has(channelId)) throw new Error("There is no such channel");
  if (type === "monthly" && day > 28) throw new RangeError("The day is not in every month");
  phone.scheduleCalls++;
  phone.pending.delete(request.identifier);
  if (type) arm(request);
  else deliver(request);
  if (Platform.OS === "ios" && phone.pending.size > 64) phone.pending.delete(phone.pending.keys().next().value);
  return request.identifier;
}

const subscribeTo = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const getAllScheduledNotificationsAsync = async () => [...phone.pending.values()].map(({ request }) => request);
export const cancelScheduledNotificationAsync = async (id) => void phone.pending.delete(id);
export const getPresentedNotificationsAsync = async () => [...phone.tray.values()];
export const dismissNotificationAsync = async (id) => void phone.tray.delete(id);
export const getPermissionsAsync = async () => ({
  status: Platform.OS === "android" && phone.status === "undetermined" ? "denied" : phone.status,
  granted: phone.status === "granted",
  canAskAgain: phone.status !== "denied",
});
export const setNotificationChannelAsync = async (id, channel) => phone.channels.has(id) || phone.channels.set(id, channel);
export const getNotificationChannelAsync = async (id) => phone.channels.get(id) ?? null;
export const setNotificationCategoryAsync = async (_id, buttons) => void (phone.buttons = buttons);
export const setNotificationHandler = () => {};
export const addNotificationReceivedListener = subscribeTo(received);
export const addNotificationResponseReceivedListener = subscribeTo(responded);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
export const registerTaskAsync = vi.fn(async () => null);

export function requestPermissionsAsync() {
  if (phone.status === "undetermined") phone.status = "granted";
  return getPermissionsAsync();
}
