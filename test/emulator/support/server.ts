// The functions' own code, run in the test's process on the emulators' data. Here a test can set its clock and settings.

import { EMULATED_CLOUD } from "../../../dev/cloud";

const { options, emulators } = EMULATED_CLOUD;

Object.assign(process.env, {
  GCLOUD_PROJECT: options.projectId,
  FIRESTORE_EMULATOR_HOST: `${emulators.firestore.host}:${emulators.firestore.port}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${emulators.auth.host}:${emulators.auth.port}`,
  METADATA_SERVER_DETECTION: "none",
});

export const server = await import("../../../functions/src/firebase");
const functions = await import("../../../functions/src/index");

/** `from` is the caller's network address, as Google's front end would report it. */
export const runFunction = (name, data, { uid, from } = {}) =>
  functions[name].run({ data, auth: uid && { uid }, rawRequest: { headers: { "x-forwarded-for": from } } });

/** "ok", or why the server refused, whether it was called from here or through the app's own code. */
export const outcomeOf = (call) =>
  call.then(
    () => "ok",
    (error) => (error.cause ?? error).details?.reason ?? Promise.reject(error)
  );
