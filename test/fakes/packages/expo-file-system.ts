// The calls that the app makes, over a real temporary folder.
import { randomUUID } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { afterAll } from "vitest";

const root = path.resolve(".build/phone-disks", randomUUID());
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

/** `free` decreases with each write. `contentPaths` maps Android content URIs to paths. `pipes` holds the URIs served as pipes. */
export const disk = { free: Infinity, contentPaths: new Map(), pipes: new Set() };

/** expo-file-system percent-encodes only these characters, and leaves the rest to `URL`. */
const encodeName = (name) => name.replace(/[%\\\s?#]/g, encodeURIComponent);

export const FileMode = { ReadOnly: "r", WriteOnly: "r+" };

class Entry {
  constructor(base, ...names) {
    const url = new URL(base.uri ?? base);
    url.pathname = path.posix.join(url.pathname, ...names.map(encodeName));
    this.uri = url.href;
  }
  get path() {
    if (/[[\]^|]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
    return this.uri.startsWith("content:")
      ? (disk.contentPaths.get(this.uri) ?? path.join(root, "gone"))
      : fileURLToPath(this.uri);
  }
  get name() {
    return Paths.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(`${this.uri}/${encodeURIComponent(name)}`));
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get contentUri() {
    return `content://corkbell/${this.name}`;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }
  async copy(to, { overwrite = false } = {}) {
    if ((disk.free -= this.size) < 0) throw new Error("write failed: ENOSPC (No space left on device)");
    const target = to instanceof Directory ? path.join(to.path, path.basename(this.path)) : to.path;
    fs.copyFileSync(this.path, target, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    if (disk.pipes.has(this.uri)) fs.truncateSync(target);
  }
  async move(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error("Destination already exists");
    fs.renameSync(this.path, target.path);
    this.uri = target.uri;
  }
  open(mode) {
    if (this.uri.startsWith("content:")) throw new Error(`File handle is not supported for ${this.uri}`);
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const read = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += read;
        return bytes.slice(0, read);
      },
      writeBytes(bytes) {
        if ((disk.free -= bytes.length) < 0) throw new Error("write failed: ENOSPC (No space left on device)");
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  document: new Directory(pathToFileURL(root).href, "document"),
  cache: new Directory(pathToFileURL(root).href, "cache"),
  basename: (uri) => decodeURIComponent(uri.split("/").at(-1)),
};

let outsiders = 0;

/** Makes a file as a picker or another app would, and gives its address. */
export function phoneFile(name, content) {
  const file = new File(`${pathToFileURL(root).href}/outside-${++outsiders}/${encodeURIComponent(name)}`);
  file.create({ intermediates: true });
  fs.writeFileSync(file.path, content);
  return file.uri;
}
