import { once } from "es-toolkit/function";
import { getUptimeAsync } from "expo-device";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { SNOOZE_MINUTES } from "@/domain/alarms/ledger";
import { repeats } from "@/domain/alarms/trigger";

import { isInFront } from "../foreground";
import { t } from "../i18n";
import { answerOf, CATEGORY, CHANNEL, isFromThisZone, requestInput, ringOf, scheduledOf } from "./expoShapes";
import type { Notifier, NotifierPermission } from "./types";

async function declareChannelAndButtons(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t("alarms.channel"),
      importance: Notifications.AndroidImportance.MAX,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      enableVibrate: true,
    });
  }
  await Notifications.setNotificationCategoryAsync(CATEGORY, [
    {
      identifier: "snooze",
      buttonTitle: t("alarms.snooze", { minutes: SNOOZE_MINUTES }),
      // Only Android runs a task for a button while the app is closed.
      options: { opensAppToForeground: Platform.OS === "ios" },
    },
    { identifier: "done", buttonTitle: t("common.done"), options: { opensAppToForeground: false } },
  ]);
}

async function permissionOf({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<NotifierPermission> {
  // Android reports "denied" before it has ever asked.
  if (status !== "granted") return canAskAgain && !granted ? "undetermined" : "denied";
  // Android lets the user silence the channel and leave the app's permission on.
  const channel = Platform.OS === "android" ? await Notifications.getNotificationChannelAsync(CHANNEL) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE ? "denied" : "granted";
}

/**
 * Stopping an app by force clears Android's timers and leaves the library's list of them as it was. What was scheduled
 * in another zone is left to the reconciler, as its instant now stands for another time of day.
 */
async function rearm(): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  for (const message of requests.filter(isFromThisZone).map(scheduledOf)) {
    const { kind, at } = message.trigger;
    if (repeats(kind) || at > Date.now()) await Notifications.scheduleNotificationAsync(requestInput(message, message.trigger));
  }
}

export function deviceNotifier(): Notifier {
  // Alarms are still worth scheduling after a failure here.
  const prepare = once(() =>
    declareChannelAndButtons()
      .then(Platform.OS === "android" ? rearm : undefined)
      .catch(console.error)
  );

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !isInFront(),
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    onlyWhileOpen: false,
    followsZone: Platform.OS === "ios",
    permission: () => Notifications.getPermissionsAsync().then(permissionOf),
    async requestPermission() {
      // Android asks only once there is a channel.
      await prepare();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    async schedule(message) {
      await prepare();
      await Notifications.scheduleNotificationAsync(requestInput(message, message.trigger));
      return "scheduled";
    },
    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    async pending() {
      await prepare();
      return (await Notifications.getAllScheduledNotificationsAsync()).map(scheduledOf);
    },
    async notifyNow(message) {
      await prepare();
      await Notifications.scheduleNotificationAsync(requestInput(message));
    },
    delivered: async () => (await Notifications.getPresentedNotificationsAsync()).map(ringOf),
    getDroppedBefore: async () => (Platform.OS === "android" ? Date.now() - (await getUptimeAsync()) : 0),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    listen({ onRing, onAnswer }) {
      const answered = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        onAnswer(ringOf(response.notification), answerOf(response));
      };
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) => onRing(ringOf(notification))),
        Notifications.addNotificationResponseReceivedListener(answered),
      ];
      answered(Notifications.getLastNotificationResponse());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
