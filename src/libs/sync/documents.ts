import * as v from "valibot";

import { declarationOf, type Entry, type Fields } from "@/domain/records";
import { id as recordId } from "@/domain/records/declare";

import { fileFromBytes, readWhole, type LocalFile } from "../files/file";
import { fetchBlob, sendBlob } from "./blobs";
import type { Channel } from "./channel";
import type { OutgoingDocument, RecordDocument } from "./remote";

/** At three bytes each, this many characters still leave room in a document of 1 MiB. */
const INLINE_LENGTH = 300_000;

const asFile = (value: unknown): LocalFile => fileFromBytes(new TextEncoder().encode(JSON.stringify(value)));

/** A record as a document holds it. Its largest fields are sent ahead in chunks until the rest fits. */
export async function pack(channel: Channel, value: Fields | null): Promise<Pick<OutgoingDocument, "data" | "blobs">> {
  let data = value && JSON.stringify(value);
  if (!data || data.length <= INLINE_LENGTH) return { data, blobs: null };

  const rest = JSON.parse(data) as Fields;
  const blobs: Record<string, string> = {};
  const fields = Object.keys(rest).map((name) => ({ name, file: asFile(rest[name]) }));
  for (const { name, file } of fields.sort((a, b) => b.file.size - a.file.size)) {
    if (data.length <= INLINE_LENGTH) break;
    blobs[name] = await channel.media.keyOf(file);
    await sendBlob(channel, blobs[name], file);
    delete rest[name];
    data = JSON.stringify(rest);
  }
  return { data, blobs };
}

const json = v.pipe(v.string(), v.parseJson());
const stamp = v.pipe(v.string(), v.regex(/^[0-9a-z]{10}-[\w-]{1,40}$/));
const envelope = v.object({ id: recordId, stamps: v.record(v.string(), stamp), seen: v.array(stamp), data: v.nullable(json) });

/** A large field that is the same here, as after a drag, is not fetched again. */
async function readLargeField(channel: Channel, { type, id }: RecordDocument, name: string, key: string): Promise<unknown> {
  const here = ((await channel.read((reader) => reader.get(type, id))) as Fields | undefined)?.[name];
  if (here !== undefined && (await channel.media.keyOf(asFile(here))) === key) return here;
  const file = await fetchBlob(channel, key);
  const parsed = file && v.safeParse(json, new TextDecoder().decode(await readWhole(file)));
  return parsed?.success ? parsed.output : undefined;
}

/** The record in a document. Null if this release cannot read it, or if its chunks are not there. */
export async function unpack(channel: Channel, document: RecordDocument): Promise<Entry | null> {
  const { type, id, stamps, blobs } = document;
  const parsed = v.safeParse(envelope, document);
  if (!parsed.success) return null;
  if (document.data === null) return { type, id, stamps, value: null };

  const value: Fields = { ...(parsed.output.data as object), id };
  for (const [name, key] of Object.entries(blobs ?? {})) {
    value[name] = v.is(recordId, key) ? await readLargeField(channel, document, name, key) : undefined;
    if (value[name] === undefined) return null;
  }
  return v.is(declarationOf(type).schema, value) ? ({ type, id, stamps, value } as Entry) : null;
}
