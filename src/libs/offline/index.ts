import { Platform } from "react-native";

/** Copying the app for offline use waits until launch is well over. */
const AFTER_LAUNCH_MS = 3000;

/** Lets a release in a browser start with no network. A phone has the whole app already. */
export function prepareForOffline(): void {
  if (Platform.OS !== "web" || __DEV__) return;
  setTimeout(() => void navigator.serviceWorker?.register("/service-worker.js").catch(console.warn), AFTER_LAUNCH_MS);
}
