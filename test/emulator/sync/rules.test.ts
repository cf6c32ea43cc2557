import { assertFails, assertSucceeds, initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { omit, range } from "es-toolkit";
import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
  writeBatch,
} from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";

import { RECORD_TYPES } from "@/domain/records";

import firebase from "../../../firebase.json";
import indexes from "../../../firestore.indexes.json";

const HASH = "a".repeat(64);
const UID = randomUUID();
const HOME = `users/${UID}`;
let environment, owner, outsiders;

beforeAll(async () => {
  setLogLevel("silent");
  const { host, port } = firebase.emulators.firestore;
  environment = await initializeTestEnvironment({
    projectId: "demo-rules",
    firestore: { host, port, rules: readFileSync("firestore.rules", "utf8") },
  });
  owner = environment.authenticatedContext(UID).firestore();
  await asServer("users/neighbour", { adFree: true });
  outsiders = [
    environment.unauthenticatedContext(),
    environment.authenticatedContext("neighbour"),
    environment.authenticatedContext("stranger", { admin: true }),
  ].map((context) => context.firestore());
});
afterAll(() => environment.cleanup());

const asServer = (path, data) => environment.withSecurityRulesDisabled((server) => setDoc(doc(server.firestore(), path), data));

const aRecord = (fields) => ({
  rev: 1,
  syncedAt: serverTimestamp(),
  stamps: { content: "s" },
  seen: ["s"],
  parentId: null,
  data: "{}",
  blobs: null,
  ...fields,
});
const aListing = (fields) => ({ chunks: 1, whole: true, syncedAt: serverTimestamp(), ...fields });
const aChunk = (size = 1) => ({ bytes: Bytes.fromUint8Array(new Uint8Array(size)), last: true });

const COLLECTIONS = [
  ...RECORD_TYPES.map((type) => [type, "id", (rev) => aRecord({ rev })]),
  ["blobs", HASH, () => aListing()],
  ["chunks", `${HASH}.0`, () => aChunk()],
  ["clock", "now", () => ({ syncedAt: serverTimestamp() })],
];

async function assertShutOut(db, folder, id, data) {
  await assertFails(getDoc(doc(db, folder, id)));
  await assertFails(getDocs(collection(db, folder)));
  await assertFails(setDoc(doc(db, folder, id), data));
  await assertFails(deleteDoc(doc(db, folder, id)));
}

test.each(COLLECTIONS)("only the owner reads and writes %s", async (name, id, dataAt) => {
  const folder = `${HOME}/${name}`;
  await Promise.all(outsiders.map((db) => assertFails(setDoc(doc(db, folder, id), dataAt(1)))));
  await assertSucceeds(setDoc(doc(owner, folder, id), dataAt(1)));
  await Promise.all(outsiders.map((db) => assertShutOut(db, folder, id, dataAt(2))));
  await assertSucceeds(setDoc(doc(owner, folder, id), dataAt(2)));
  await assertSucceeds(getDoc(doc(owner, folder, id)));
  await assertFails(getDocs(collectionGroup(owner, name)));
});

test("a record is replaced only by its next revision, and is never deleted", async () => {
  const note = doc(owner, HOME, "notes/revisions");
  for (const rev of [0, 2]) await assertFails(setDoc(note, aRecord({ rev })));
  await assertSucceeds(setDoc(note, aRecord()));
  for (const rev of [1, 3]) await assertFails(setDoc(note, aRecord({ rev })));
  await assertFails(updateDoc(note, { data: "{}" }));
  await assertFails(deleteDoc(note));
  await assertSucceeds(setDoc(note, aRecord({ rev: 2, data: null })));
});

test.each([
  ["the device's own time", aRecord({ syncedAt: Timestamp.fromMillis(0) })],
  ["a field of its own", aRecord({ adFree: true })],
  ["a revision as text", aRecord({ rev: "1" })],
  ["data that is not text", aRecord({ data: { title: "x" } })],
  ["too much data", aRecord({ data: "x".repeat(300_001) })],
  ["no stamp", aRecord({ stamps: {} })],
  ["stamps as a list", aRecord({ stamps: ["s"] })],
  ["too many devices", aRecord({ seen: range(33).map(String) })],
  ["too long a parent", aRecord({ parentId: "x".repeat(201) })],
  ["blobs as text", aRecord({ blobs: "x" })],
  ["a boardTrashStamp that is not a string", aRecord({ boardTrashStamp: ["s"] })],
  ["a boardTrashStamp over 64 characters", aRecord({ boardTrashStamp: "x".repeat(65) })],
  ...Object.keys(aRecord()).map((field) => [`no ${field} field`, omit(aRecord(), [field])]),
])("a record with %s is refused", (_fault, data) => assertFails(setDoc(doc(owner, HOME, "notes/malformed"), data)));

test("a tombstone with a boardTrashStamp is accepted", () =>
  assertSucceeds(setDoc(doc(owner, HOME, "notes/cascaded"), aRecord({ data: null, boardTrashStamp: "s" }))));

test("chunks, listings and the clock are checked for name, fields, types and size", async () => {
  await assertSucceeds(setDoc(doc(owner, HOME, `chunks/${HASH}.1`), aChunk(2 ** 19)));
  for (const [path, data] of [
    [`chunks/${HASH}.2`, aChunk(2 ** 19 + 1)],
    [`chunks/${HASH}.2`, { bytes: "text", last: true }],
    [`chunks/${HASH}.2`, { ...aChunk(), role: "admin" }],
    ["chunks/unhashed", aChunk()],
    [`blobs/${HASH}`, aListing({ chunks: -1 })],
    [`blobs/${HASH}`, aListing({ role: "admin" })],
    ["blobs/unhashed", aListing()],
    ["clock/now", { syncedAt: Timestamp.fromMillis(0) }],
    ["clock/other", { syncedAt: serverTimestamp() }],
  ]) {
    await assertFails(setDoc(doc(owner, HOME, path), data));
  }
});

test("the owner cannot create, change or remove adFree or a role, by any route", async () => {
  const user = doc(owner, HOME);
  for (const data of [{ adFree: true }, { role: "admin" }, {}]) await assertFails(setDoc(user, data));
  await asServer(HOME, { adFree: false, role: "user" });
  for (const data of [{ adFree: true }, { adFree: deleteField() }, { role: "admin" }, { roles: ["admin"] }]) {
    await assertFails(updateDoc(user, data));
    await assertFails(setDoc(user, data, { merge: true }));
  }
  await assertFails(setDoc(user, {}));
  await assertFails(deleteDoc(user));
  await assertFails(
    writeBatch(owner)
      .set(doc(owner, HOME, "notes/cover"), aRecord())
      .update(user, { adFree: true })
      .commit()
  );
  for (const path of ["roles/admin", "notes/id/roles/admin"]) await assertFails(setDoc(doc(owner, HOME, path), aRecord()));

  expect((await getDoc(user)).data()).toEqual({ adFree: false, role: "user" });
  await Promise.all(outsiders.map((db) => assertShutOut(db, "users", UID, {})));
});

test.each(["accounts", "signInCodes", "rateLimits", "passkeys", "passkeyChallenges", "purchases", "deletedAccounts"])(
  "no client reads or writes %s",
  async (folder) => {
    await asServer(`${folder}/secret`, { uid: UID });
    await Promise.all([owner, ...outsiders].map((db) => assertShutOut(db, folder, "secret", { uid: UID })));
    await assertFails(setDoc(doc(owner, folder, UID), { uid: UID }));
  }
);

test("a token that outlives its account writes nothing", async () => {
  await asServer("deletedAccounts/gone", {});
  const db = environment.authenticatedContext("gone").firestore();
  for (const [name, id, dataAt] of COLLECTIONS) await assertFails(setDoc(doc(db, "users/gone", name, id), dataAt(1)));
});

test("no record's data is indexed", () => {
  const exempt = indexes.fieldOverrides.filter((one) => one.fieldPath === "data" && one.indexes.length === 0);
  expect(exempt.map((one) => one.collectionGroup)).toEqual(RECORD_TYPES);
});
