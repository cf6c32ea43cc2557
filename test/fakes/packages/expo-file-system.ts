// The calls that the app makes, over a real temporary folder.
import { randomUUID } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { afterAll } from "vitest";

const root = path.resolve(".build/phone-disks", randomUUID());
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

/** `free` counts down with each write. `lent` maps the content addresses of other Android apps to paths. */
export const disk = { free: Infinity, lent: new Map() };

export const FileMode = { ReadOnly: "r", WriteOnly: "r+" };

class Entry {
  constructor(base, ...names) {
    const uri = base.uri ?? base;
    this.uri = names.length > 0 ? pathToFileURL(path.join(fileURLToPath(uri), ...names)).href : uri;
  }
  get path() {
    return this.uri.startsWith("content:") ? (disk.lent.get(this.uri) ?? path.join(root, "gone")) : fileURLToPath(this.uri);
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
    return fs.readdirSync(this.path).map((name) => new File(this, name));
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
  async copy(folder) {
    fs.copyFileSync(this.path, path.join(folder.path, path.basename(this.path)), fs.constants.COPYFILE_EXCL);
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
  const file = new File(pathToFileURL(root).href, `outside-${++outsiders}`, name);
  file.create({ intermediates: true });
  fs.writeFileSync(file.path, content);
  return file.uri;
}
