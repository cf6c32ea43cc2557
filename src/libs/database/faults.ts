import { Refusal } from "@/domain/refusal";

export type StorageFaultKind = "full" | "damaged" | "newer" | "unreadable";

export class StorageFault extends Refusal {
  constructor(
    readonly kind: StorageFaultKind,
    cause?: unknown
  ) {
    super(`storage.${kind}.message`, {}, { cause });
  }
}

/** expo-sqlite passes on SQLite's own words and no code. */
export function throwStorageFault(error: unknown): never {
  const text = String(error);
  // In a browser, no room shows as a journal that cannot be opened or a write that is cut short.
  if (/disk is full|quota|no space|unable to open|code 10: disk I\/O/i.test(text)) throw new StorageFault("full", error);
  if (/malformed|not a database|corrupt|SyntaxError/i.test(text)) throw new StorageFault("damaged", error);
  throw new StorageFault("unreadable", error);
}

export const faultKindOf = (error: unknown): StorageFaultKind => (error instanceof StorageFault ? error.kind : "unreadable");
