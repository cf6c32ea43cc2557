import type { Library, Reader, Transaction } from "../database";
import type { MediaStore } from "../media";
import { readOwner } from "./ownership";
import type { Remote } from "./remote";

export interface Ends {
  uid: string;
  library: Library;
  media: MediaStore;
  remote: Remote;
}

/** What every step of sync works through. Once it is closed, a reply that comes late can no longer touch the library. */
export interface Channel extends Pick<Ends, "media" | "remote"> {
  readonly deviceId: string;
  readonly closed: boolean;
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  close(): void;
}

export function openChannel({ uid, library, media, remote }: Ends): Channel {
  let closed = false;
  let owned = false;

  /** The owner is looked up before the first read and before every write. */
  async function guard(reader: Reader, writing: boolean): Promise<void> {
    if (writing || !owned) owned = (await readOwner(reader)) === uid;
    if (closed || !owned) throw new Error("The library is not synced with this account");
  }

  return {
    media,
    remote,
    deviceId: library.deviceId,
    get closed() {
      return closed;
    },
    read: (work) => library.read((reader) => guard(reader, false).then(() => work(reader))),
    write: async (work) => (await library.write("sync", (tx) => guard(tx, true).then(() => work(tx)))).result,
    close: () => void (closed = true),
  };
}
