import { randomUUID } from "node:crypto";
import { deleteApp, getApps } from "firebase/app";
import { afterAll } from "vitest";

import * as firebase from "@/libs/firebase/sdk";
import { currentSession } from "@/store/account/session";
import { requestSignInCode, signInWithCode } from "@/store/account/signIn";

import { EMULATED_CLOUD } from "../../../dev/cloud";
import { memoryKeyValues, testApp } from "../../support/app";
import { newAddress, withCode } from "../../support/codes";
import "./streams";

export { newAddress };

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Each device in this process needs a Firebase app of its own. */
const cloudSettings = () => ({ ...EMULATED_CLOUD, appName: randomUUID() });

/** A `testApp` that talks to the emulators. */
export const cloudApp = (options = {}) => testApp({ cloud: cloudSettings(), ...options });

/**
 * Signs a device in with a real code, and gives its session. An address has one code at a time and gets five in a
 * quarter of an hour, so its devices sign in one after the other.
 */
export async function signIn(app, address = newAddress()) {
  await app.dispatch(signInWithCode(await withCode(address, () => app.dispatch(requestSignInCode(address)))));
  return app.dispatch(currentSession());
}

export const signedOutCloud = () => firebase.connect(cloudSettings(), memoryKeyValues());

/** A session with no store or library behind it. */
export async function signedInCloud(address = newAddress()) {
  const cloud = signedOutCloud();
  const typed = await withCode(address, () => firebase.call(cloud, "requestCode", { address }));
  const { account, token } = await firebase.call(cloud, "redeemCode", typed);
  await firebase.signInWithToken(cloud, token);
  return { account, cloud, firebase };
}

/** For `expect.poll`: how long a busy machine may take. */
export const PATIENTLY = { timeout: 60_000 };
