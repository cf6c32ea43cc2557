import { LIMITS } from "@/domain/limits";

import { selectJson } from "../database";
import { fetchBlob, sendBlob } from "./blobs";
import type { Channel } from "./channel";
import { RemoteFault } from "./remote";

/** False for a file that stays here: one too large, or a damaged one, which every other device would turn down. */
async function upload(channel: Channel, key: string): Promise<boolean> {
  const file = await channel.media.get(key);
  if (!file || file.size > LIMITS.syncedFileBytes || (await channel.media.keyOf(file)) !== key) return false;
  await sendBlob(channel, key, file);
  return true;
}

async function download(channel: Channel, key: string): Promise<void> {
  const file = await fetchBlob(channel, key);
  if (file && !channel.closed) await channel.media.put(key, file);
}

/**
 * Sends the files in use that the server lacks and fetches those that this device lacks, one at a time, with those
 * that only History uses last. `staying` gathers the files that cannot be sent.
 */
export async function moveFiles(channel: Channel, staying: Set<string>, onProgress: (left: number) => void): Promise<void> {
  const source = `SELECT json_array(target, ifnull(whole, 0)) AS json FROM refs LEFT JOIN sync_blobs ON key = target
    WHERE is_file GROUP BY target ORDER BY min(type = 'versions')`;
  const used = await channel.read((reader) => selectJson<[key: string, onServer: number]>(reader, source));
  const here = new Set(used.length > 0 ? await channel.media.keys() : []);
  const due = used.filter(([key, onServer]) => here.has(key) !== Boolean(onServer) && !staying.has(key));

  const failures: unknown[] = [];
  for (const [index, [key]] of due.entries()) {
    onProgress(due.length - index);
    try {
      if (!here.has(key)) await download(channel, key);
      else if (!(await upload(channel, key))) staying.add(key);
    } catch (error) {
      if (error instanceof RemoteFault && error.kind === "unreachable") throw error;
      failures.push(error);
    }
    if (channel.closed) return;
  }
  onProgress(failures.length);
  if (failures.length > 0) throw failures[0];
}
