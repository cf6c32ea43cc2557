// The emulator sometimes corrupts a gRPC stream (firebase/firebase-tools#8654). The SDK reports RESOURCE_EXHAUSTED and
// backs off for 60 s, so this listener reconnects immediately.
import { getApps, onLog } from "firebase/app";
import { disableNetwork, enableNetwork, getFirestore, setLogLevel } from "firebase/firestore";

setLogLevel("error");
onLog(({ message }) => {
  if (!message.includes("Using maximum backoff delay")) return;
  const databases = getApps().map((app) => getFirestore(app));
  void Promise.allSettled(databases.map(async (db) => disableNetwork(db).then(() => enableNetwork(db))));
});
