import { range } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";

import { firestoreRemote } from "@/libs/sync/firestoreRemote";

import { EMULATED_CLOUD } from "../../../dev/cloud";
import { NO_FAULTS, simulate } from "../../support/sync/simulation";
import "../support/streams";

function connectAs(uid) {
  const app = initializeApp(EMULATED_CLOUD.options, randomUUID());
  const { host, port } = EMULATED_CLOUD.emulators.firestore;
  connectFirestoreEmulator(getFirestore(app), host, port, { mockUserToken: { sub: uid } });
  onTestFinished(() => deleteApp(app));
  return firestoreRemote(getFirestore(app), uid);
}

test.each(range(1, 1 + Number(process.env.SYNC_EMULATOR_SEEDS ?? 10)))(
  "three devices on Firestore end the same and lose no text, seed %i",
  async (seed) => {
    const uid = randomUUID();
    const { faults } = await simulate(
      seed,
      () => connectAs(uid),
      () => setTimeout(15, false)
    );
    expect(faults).toEqual(NO_FAULTS);
  }
);
