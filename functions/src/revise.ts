import { GrpcStatus, type DocumentReference, type UpdateData } from "firebase-admin/firestore";

const LOST_RACE = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

/**
 * Replaces a document with what `change` makes of it, or deletes it for null, and starts over if another call wrote
 * first. Transactions would do too, but a burst of them on one document block each other until they all time out.
 */
export async function revise<Fields extends object>(
  entry: DocumentReference<Fields, Fields>,
  change: (stored: Fields | undefined) => Fields | null
): Promise<Fields | null> {
  const seen = await entry.get();
  const next = change(seen.data());
  const asSeen = { lastUpdateTime: seen.updateTime };
  try {
    if (!next) await entry.delete(asSeen);
    else if (seen.exists) await entry.update(next as UpdateData<Fields>, asSeen);
    else await entry.create(next);
    return next;
  } catch (error) {
    if (!LOST_RACE.includes((error as { code: GrpcStatus }).code)) throw error;
    return revise(entry, change);
  }
}
