import { weakMapMemoize } from "@reduxjs/toolkit";

import { isNoEdit } from "@/domain/drawing/shapes";
import { storeEdit, type DrawingEdit } from "@/libs/database/drawings";

import type { Services } from "../services";

const KEY = "unsaved-strokes";
/** Some hundreds of strokes, and well within the key-value stores' size limits. */
const MAX_JSON_LENGTH = 500_000;

/**
 * The drawing edits that are not in the database yet, one for each drawing session. Persisting them costs only as
 * much as the edits, and is synchronous in a browser, where a closing tab does not wait for the database's worker.
 */
class StrokeJournal {
  private readonly editsBySessionId = new Map<string, DrawingEdit>();

  constructor(private readonly services: Services) {}

  /** Adds the edits that the previous launch persisted. */
  async load(): Promise<void> {
    const { keyValues, newId } = this.services;
    const json = ((await keyValues.getItem(KEY)) as string | null) ?? "[]";
    // Release 1.0.0 persisted a single edit.
    const edits = [JSON.parse(json) as DrawingEdit | DrawingEdit[]].flat();
    for (const edit of edits) this.editsBySessionId.set(newId(), edit);
  }

  /** Replaces the edit of `sessionId`. Resolves with whether the journal was persisted. */
  setEdit(sessionId: string, edit: DrawingEdit): Promise<boolean> {
    if (isNoEdit(edit)) this.editsBySessionId.delete(sessionId);
    else this.editsBySessionId.set(sessionId, edit);
    return this.persist();
  }

  /** Moves the edits into the database, oldest first. An edit whose write fails stays in the journal. */
  async flush(): Promise<void> {
    for (const [sessionId, edit] of [...this.editsBySessionId]) {
      await this.services.library.write("user", (tx) => storeEdit(tx, edit));
      if (this.editsBySessionId.get(sessionId) === edit) this.editsBySessionId.delete(sessionId);
      await this.persist();
    }
  }

  private async persist(): Promise<boolean> {
    const { keyValues } = this.services;
    const edits = [...this.editsBySessionId.values()];
    const json = JSON.stringify(edits);
    if (json.length > MAX_JSON_LENGTH) return false;
    try {
      await (edits.length > 0 ? keyValues.setItem(KEY, json) : keyValues.removeItem(KEY));
      return true;
    } catch {
      return false;
    }
  }
}

export const getStrokeJournal = weakMapMemoize((services: Services): StrokeJournal => new StrokeJournal(services));
