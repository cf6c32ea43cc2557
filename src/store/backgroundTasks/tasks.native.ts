import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { answerOf, ringOf } from "@/libs/notifier/expoShapes";

import { answerRing } from "../alarms/answer";
import { refreshInBackground } from "../backgroundRefresh";
import type { App } from "../startApp";

const REFRESH = "refresh";
const NOTIFICATION_BUTTON = "notification-button";
const REFRESH_MINUTES = 60;

/** Call as the bundle loads: the system starts these tasks with no screen mounted. */
export function defineBackgroundTasks(runningApp: () => Promise<App>): void {
  defineTask(REFRESH, async () => {
    const succeeded = await (await runningApp()).store.dispatch(refreshInBackground());
    return succeeded ? BackgroundTask.BackgroundTaskResult.Success : BackgroundTask.BackgroundTaskResult.Failed;
  });

  defineTask<Notifications.NotificationTaskPayload>(NOTIFICATION_BUTTON, async ({ data }) => {
    // A tap brings the app to the front, which then hears of it.
    if (!("actionIdentifier" in data) || answerOf(data) === "open") return;
    await (await runningApp()).store.dispatch(answerRing(ringOf(data.notification), answerOf(data)));
  });

  BackgroundTask.registerTaskAsync(REFRESH, { minimumInterval: REFRESH_MINUTES }).catch(console.error);
  if (Platform.OS === "android") Notifications.registerTaskAsync(NOTIFICATION_BUTTON).catch(console.error);
}
