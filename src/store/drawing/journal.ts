import { isNoEdit } from "@/domain/drawing/shapes";
import type { DrawingEdit } from "@/libs/database/drawings";

import type { Services } from "../services";

type KeyValues = Services["keyValues"];

const KEY = "unsaved-strokes";
/** Some hundreds of strokes, and well within what the key-value stores take. */
const LONGEST = 500_000;

export const readJournal = async (keyValues: KeyValues): Promise<DrawingEdit | null> =>
  JSON.parse(((await keyValues.getItem(KEY)) as string | null) ?? "null") as DrawingEdit | null;

export const clearJournal = (keyValues: KeyValues): Promise<void> => keyValues.removeItem(KEY) as Promise<void>;

/**
 * Notes the strokes that are not in the database yet, and says whether there was room. That costs only as much as the
 * edit, and a browser writes it at once: a closing tab does not wait for the database's worker.
 */
export function writeJournal(keyValues: KeyValues, edit: DrawingEdit): Promise<boolean> {
  const text = JSON.stringify(edit);
  if (text.length > LONGEST) return Promise.resolve(false);
  const writing = isNoEdit(edit) ? clearJournal(keyValues) : (keyValues.setItem(KEY, text) as Promise<void>);
  return writing.then(
    () => true,
    () => false
  );
}
