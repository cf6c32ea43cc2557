import { Platform } from "react-native";

/** Asks a browser not to clear the app's storage when it runs short of room, and says whether that is now sure. */
export const keepStorage = async (): Promise<boolean> =>
  Platform.OS !== "web" || navigator.storage.persist().catch(() => false);
