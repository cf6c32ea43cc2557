import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { Fill, Folder } from "./file";
import { fileFromUri, restAfter } from "./phoneFile";

let drafts = 0;

async function fillFile(file: File, fill: Fill): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill(async (bytes) => {
      handle.writeBytes(bytes);
      await restAfter(bytes.length);
    });
  } finally {
    handle.close();
  }
}

export function openFolder(place: "document" | "cache", folderName: string): Folder {
  const folder = (): Directory => new Directory(Paths[place], folderName);
  // expo-file-system does not percent-encode brackets in `name`, and Android rejects such a URI.
  const getFile = (name: string): File => new File(`${folder().uri}/${encodeURIComponent(name)}`);
  return {
    async write(name, fill) {
      const draft = getFile(`${name}.${++drafts}.draft`);
      const target = getFile(name);
      try {
        await fillFile(draft, fill);
        await draft.move(target, { overwrite: true });
      } catch (error) {
        if (draft.exists) draft.delete();
        throw error;
      }
      return fileFromUri(target.uri, { name });
    },
    async open(name) {
      const file = getFile(name);
      return file.exists ? fileFromUri(file.uri, { name }) : null;
    },
    async remove(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    list: async () => (folder().exists ? folder().list() : []).map((entry) => entry.name),
  };
}
