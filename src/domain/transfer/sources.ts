import { extensionOf } from "../attachments/fileName";

/** A file that was chosen, or that lies in a zip that was. */
export interface Source {
  path: string;
  size: number;
  /** The name of its zip. */
  zip?: string;
  mime?: string;
  modifiedAt?: number;
  /** Refuses a file that is larger than `limit`. */
  bytes(limit: number): Promise<Uint8Array>;
}

const ENDINGS = {
  json: ["json"],
  canvas: ["canvas"],
  markdown: ["md", "markdown", "mdown", "mkd"],
  text: ["txt", "text"],
  zip: ["zip"],
};

export type Kind = keyof typeof ENDINGS;

export const kindOf = (path: string): Kind | undefined =>
  (Object.keys(ENDINGS) as Kind[]).find((kind) => ENDINGS[kind].includes(extensionOf(path)));

export const nameOf = (path: string): string => path.slice(path.lastIndexOf("/") + 1);

export const folderOf = (path: string): string => path.slice(0, path.lastIndexOf("/") + 1);

export function stemOf(path: string): string {
  const ending = extensionOf(path);
  return ending ? nameOf(path).slice(0, -ending.length - 1) : nameOf(path);
}

/** Equal for two ways of writing one path. */
function plainPath(path: string): string {
  const steps: string[] = [];
  for (const step of path.normalize("NFC").toLowerCase().split(/[/\\]/)) {
    if (step === "..") steps.pop();
    else if (step && step !== ".") steps.push(step);
  }
  return steps.join("/");
}

/** Finds the file that another refers to: beside it, or from a vault's root, or by name where folders were left behind. */
export function finderAmong(
  sources: readonly Source[]
): (from: Source, path: string, anyEnding?: boolean) => Source | undefined {
  const byPath = new Map<string, Source>();
  const byStem = new Map<string, Source>();
  const byTail = new Map<string, Source>();
  for (const source of sources) {
    const path = plainPath(source.path);
    byPath.set(`${source.zip ?? ""}/${path}`, source);
    if (!kindOf(path) && extensionOf(path) !== "html") byStem.set(stemOf(path), source);
    const steps = path.split("/").slice(-20);
    for (const start of steps.keys()) byTail.set(steps.slice(start).join("/"), source);
  }
  return (from, written, anyEnding) => {
    const path = plainPath(written);
    return (
      byPath.get(`${from.zip ?? ""}/${plainPath(folderOf(from.path) + written)}`) ??
      byPath.get(`${from.zip ?? ""}/${path}`) ??
      byTail.get(path) ??
      byPath.get(`/${nameOf(path)}`) ??
      (anyEnding ? byStem.get(stemOf(path)) : undefined)
    );
  };
}
