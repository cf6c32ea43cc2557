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
  readonly closed: boolean;
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  close(): void;
}

export function openChannel({ uid, library, media, remote }: Ends): Channel {
  const guarded =
    <Access extends Reader, Result>(work: (access: Access) => Promise<Result>) =>
    async (access: Access): Promise<Result> => {
      if (channel.closed || (await readOwner(access)) !== uid) throw new Error("The library has left this account");
      return work(access);
    };

  const channel = {
    media,
    remote,
    closed: false,
    read: (work) => library.read(guarded(work)),
    write: async (work) => (await library.write("sync", guarded(work))).result,
    close: () => void Object.assign(channel, { closed: true }),
  } as Channel;
  return channel;
}
