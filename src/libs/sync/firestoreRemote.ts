import { chunk, groupBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import {
  Bytes,
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type CollectionReference,
  type Firestore,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from "firebase/firestore";

import { RemoteFault, type Feed, type FeedItem, type RecordDocument, type Remote } from "./remote";

const PAGE = 500;
/** The most ids that one query may name. */
const IDS_IN_QUERY = 30;
const REFUSALS = ["permission-denied", "invalid-argument", "unauthenticated", "failed-precondition"];

const faultOf = (error: FirestoreError): RemoteFault =>
  new RemoteFault(REFUSALS.includes(error.code) ? "refused" : "unreachable", error);
const asFault = (error: FirestoreError): Promise<never> => Promise.reject(faultOf(error));

/** Firestore shows this device's unanswered writes as if they were stored. They are left out. */
function itemsOf<Item extends FeedItem>(feed: Feed, snapshots: readonly QueryDocumentSnapshot[]): Item[] {
  return snapshots
    .filter(({ metadata }) => !metadata.hasPendingWrites)
    .map((snapshot) => {
      const { syncedAt, ...fields } = snapshot.data();
      const name = feed === "blobs" ? { key: snapshot.id } : { type: feed, id: snapshot.id };
      return { ...fields, ...name, syncedAt: (syncedAt as Timestamp).toMillis() } as Item;
    });
}

export function firestoreRemote(db: Firestore, uid: string): Remote {
  const folder = (name: Feed | "chunks" | "clock"): CollectionReference => collection(db, "users", uid, name);
  const from = (feed: Feed, since: number): Query =>
    query(folder(feed), where("syncedAt", ">=", Timestamp.fromMillis(since)), orderBy("syncedAt"));
  const ask = (question: Query): Promise<QueryDocumentSnapshot[]> =>
    getDocsFromServer(question).then(({ docs }) => docs, asFault);
  let unanswered = 0;

  async function commit(fill: (batch: WriteBatch) => void): Promise<void> {
    const batch = writeBatch(db);
    fill(batch);
    unanswered++;
    await batch
      .commit()
      .finally(() => unanswered--)
      .catch(asFault);
  }

  return {
    async serverTime() {
      const clock = doc(folder("clock"), "now");
      await commit((batch) => batch.set(clock, { syncedAt: serverTimestamp() }));
      const time = (await getDocFromServer(clock).catch(asFault)).get("syncedAt", {
        serverTimestamps: "previous",
      }) as Timestamp | null;
      if (!time) throw new RemoteFault("unreachable");
      return time.toMillis();
    },

    write: (documents) =>
      commit((batch) => {
        for (const { type, id, ...fields } of documents)
          batch.set(doc(folder(type), id), { ...fields, syncedAt: serverTimestamp() });
      }),

    async fetch(keys) {
      const documents: RecordDocument[] = [];
      for (const [type, sameType] of Object.entries(groupBy(keys, (key) => key.type))) {
        for (const ids of chunk(
          sameType.map(({ id }) => id),
          IDS_IN_QUERY
        )) {
          const found = await ask(query(folder(type as Feed), where(documentId(), "in", ids)));
          documents.push(...itemsOf<RecordDocument>(type as Feed, found));
        }
      }
      return documents;
    },

    fetchChildren: async (type, parentId) => itemsOf(type, await ask(query(folder(type), where("parentId", "==", parentId)))),

    async readFeed(feed, since, take) {
      const paged = query(from(feed, since), limit(PAGE));
      for (let page = await ask(paged); page.length > 0;) {
        const next = page.length < PAGE ? [] : ask(query(paged, startAfter(page.at(-1))));
        [page] = await Promise.all([next, take(itemsOf(feed, page))]);
      }
    },

    listen: (feed, since, hear, fail) =>
      onSnapshot(
        from(feed, since),
        { includeMetadataChanges: true },
        {
          next(snapshot) {
            const changes = snapshot.docChanges({ includeMetadataChanges: true }).filter(({ type }) => type !== "removed");
            // An unanswered write hides the server's copy of its document, which the cursor must not pass.
            hear(
              itemsOf(
                feed,
                changes.map((change) => change.doc)
              ),
              !snapshot.metadata.fromCache && unanswered === 0
            );
          },
          error: (error) => fail(faultOf(error)),
        }
      ),

    putChunk: ({ key, chunks, whole }, index, bytes) =>
      commit((batch) => {
        batch.set(doc(folder("chunks"), `${key}.${index}`), { bytes: Bytes.fromUint8Array(bytes), last: whole });
        // Listed from the first chunk on, so that an upload that never ends is still swept away.
        if (index === 0 || whole) batch.set(doc(folder("blobs"), key), { chunks, whole, syncedAt: serverTimestamp() });
      }),

    async getChunk(key, index) {
      const stored = (await getDocFromServer(doc(folder("chunks"), `${key}.${index}`)).catch(asFault)).data();
      return stored ? { bytes: (stored.bytes as Bytes).toUint8Array(), last: stored.last === true } : null;
    },

    dropBlob: (key, chunks) =>
      commit((batch) => {
        for (const index of range(chunks)) batch.delete(doc(folder("chunks"), `${key}.${index}`));
        batch.set(doc(folder("blobs"), key), { chunks: 0, whole: false, syncedAt: serverTimestamp() });
      }),

    reconnect: () =>
      disableNetwork(db)
        .then(() => enableNetwork(db))
        .catch(asFault),
  };
}
