import { mediaKeysOf, type Change } from "@/domain/records";

import type { AppThunk } from "../root";
import { readInbox } from "../share/inbox";

const keysIn = ({ type, before, after }: Change): string[] => [...mediaKeysOf(type, before), ...mediaKeysOf(type, after)];

/** Removes the files that no note, version, trashed item, waiting share or undo step uses. */
export const sweepMedia =
  (): AppThunk =>
  async (_dispatch, getState, { library, media }) => {
    const used = await library.read(async (reader) => {
      const shared = (await readInbox(reader)).flatMap(({ files }) => files.map(({ fileKey }) => fileKey));
      const recorded = await reader.usedMediaKeys();
      // Read in the same turn as the records, so that an undo cannot slip between the two.
      const { editor, library: outside } = getState().undo;
      const steps = [editor, outside].flatMap(({ undo, redo }) => [...undo, ...redo]);
      return new Set([...shared, ...recorded, ...steps.flatMap(({ changes }) => changes?.flatMap(keysIn) ?? [])]);
    });
    await media.deleteAllBut(used);
  };
