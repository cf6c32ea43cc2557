import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";

// Only the package's React Native build has this, and its types describe the browser's.
declare module "firebase/auth" {
  function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const authPersistence = getReactNativePersistence;
