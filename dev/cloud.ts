import type { CloudSettings } from "@/libs/firebase/settings";

import firebase from "../firebase.json";

/** The emulators that `npm run dev` and `npm test` start. A "demo-" project exists nowhere else. */
export const EMULATED_CLOUD: CloudSettings = {
  appName: "corkbell",
  options: { projectId: "demo-corkbell", apiKey: "demo-corkbell" },
  emulators: firebase.emulators,
};
