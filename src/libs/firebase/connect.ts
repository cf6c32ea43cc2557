import { initializeApp, type FirebaseApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, type Auth, type ReactNativeAsyncStorage } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore, type Firestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions, type Functions } from "firebase/functions";

import { authPersistence } from "./persistence";
import type { CloudSettings } from "./settings";

export interface Cloud {
  app: FirebaseApp;
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

const clouds = new WeakMap<CloudSettings, Cloud>();

function start({ appName, options, emulators }: CloudSettings, keyValues: ReactNativeAsyncStorage): Cloud {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence: authPersistence(keyValues) });
  const db = getFirestore(app);
  const functions = getFunctions(app);
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.auth.host}:${emulators.auth.port}`, { disableWarnings: true });
    connectFirestoreEmulator(db, emulators.firestore.host, emulators.firestore.port);
    connectFunctionsEmulator(functions, emulators.functions.host, emulators.functions.port);
  }
  return { app, auth, db, functions };
}

/** Firebase's services for these settings, started on first use. */
export function connect(settings: CloudSettings, keyValues: ReactNativeAsyncStorage): Cloud {
  const cloud = clouds.get(settings) ?? start(settings, keyValues);
  clouds.set(settings, cloud);
  return cloud;
}
