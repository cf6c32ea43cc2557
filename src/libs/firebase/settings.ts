import type { FirebaseOptions } from "firebase/app";

/** Where accounts and synced records live. */
export interface CloudSettings {
  /** Firebase keeps one sign-in under each name. */
  appName: string;
  options: FirebaseOptions;
  /** Takes the place of Google's servers. */
  emulators?: Record<"auth" | "firestore" | "functions", { host: string; port: number }>;
}

/** The project that the build's settings name, if they name one. */
export function releaseCloud(): CloudSettings | null {
  const options = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  return options.apiKey && options.projectId ? { appName: "corkbell", options } : null;
}
