// Converts an account's Firestore documents to and from JSON, keyed by their path under users/{uid}.
import { server } from "./server";

export async function readDocuments(uid) {
  const documents = {};
  for (const collection of await server.users.doc(uid).listCollections()) {
    for (const snapshot of (await collection.get()).docs) {
      const { syncedAt, bytes, ...fields } = snapshot.data();
      documents[`${collection.id}/${snapshot.id}`] = {
        ...fields,
        syncedAt: syncedAt?.toDate(),
        bytes: bytes?.toString("base64"),
      };
    }
  }
  return documents;
}

/** `syncedAt` is set to the current time, so that trashed records are not purged as expired. */
export function writeDocuments(uid, documents) {
  const batch = server.db.batch();
  for (const [name, { syncedAt, bytes, ...fields }] of Object.entries(documents)) {
    batch.set(server.db.doc(`users/${uid}/${name}`), {
      ...fields,
      ...(syncedAt && { syncedAt: new Date() }),
      ...(bytes && { bytes: Buffer.from(bytes, "base64") }),
    });
  }
  return batch.commit();
}
