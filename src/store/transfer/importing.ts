import { chunk } from "es-toolkit/array";

import type { StoredFile } from "@/domain/attachments/kinds";
import { LIMITS } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";
import { nameOf } from "@/domain/transfer/sources";
import { begin, type Report } from "@/libs/async/progress";
import { StorageFault } from "@/libs/database";
import { fileFromBytes, type LocalFile } from "@/libs/files/file";
import { explain, t } from "@/libs/i18n";
import { whySkipped } from "@/libs/transfer/Gathering";
import { readImport, type Found } from "@/libs/transfer/readImport";

import { commit } from "../commit";
import { noticeShown } from "../feedback/slice";
import { openBoard } from "../openBoard/load";
import type { AppThunk } from "../root";
import { selectDefaultColor } from "../settings/settings";
import { selectNextStep } from "../undo/slice";
import { undoStep } from "../undo/travel";
import { filesOf, planImport, type Plan } from "./plan";
import { savePlan } from "./save";

/** What the preview and the summary show. */
export interface Tally {
  plan: Plan;
  files: number;
  skipped: string[];
}

export type Preview = Tally & { found: Found };
export type Outcome = Tally & { undoStepId?: string };

const COPIED_TOGETHER = 3;

export const previewImport =
  (files: readonly LocalFile[], report: Report): AppThunk<Promise<Preview>> =>
  async (_dispatch, _getState, { library }) => {
    const found = await readImport(files, await import("@/domain/markup"), report);
    const plan = await library.read((reader) => planImport(reader, found.boards));
    return { found, plan, files: filesOf(plan).size, skipped: found.skipped };
  };

/** Copies the files first, then writes all records in one transaction: stopped at any point, it leaves no note behind. */
export const runImport =
  ({ found, plan: previewed, files }: Preview, report: Report): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState, { media }) => {
    const skipped = [...found.skipped];
    const stored = new Map<string, StoredFile>();
    const advance = begin(report, "files", files);

    for (const batch of chunk([...filesOf(previewed)], COPIED_TOGETHER)) {
      const { storeFile } = await import("@/libs/media/storeFile");
      const copies = batch.map(async ([id, { path, mime, bytes }]) => {
        try {
          stored.set(id, await storeFile(media, fileFromBytes(await bytes(LIMITS.attachmentBytes), nameOf(path), mime)));
        } catch (error) {
          if (error instanceof StorageFault) throw error;
          skipped.push(error instanceof Refusal && error.values.name ? explain(error) : whySkipped(nameOf(path), error));
        }
      });
      await Promise.all(copies);
      advance(batch.length);
    }

    const lastStep = (): string | undefined => selectNextStep(getState(), "library", "undo")?.id;
    const stepBefore = lastStep();
    const plan = await dispatch(
      commit(
        async (tx) => {
          // Sync may have brought some of it since the preview.
          const current = await planImport(tx, found.boards);
          await savePlan(tx, current, { stored, color: selectDefaultColor(getState()), report });
          return current;
        },
        { timeline: "library", origin: "import" }
      )
    );
    const undoStepId = lastStep() === stepBefore ? undefined : lastStep();
    const shown = plan.boards.find(({ notes }) => notes.some(({ trashed }) => !trashed)) ?? plan.boards[0];
    if (shown) await dispatch(openBoard(shown.id));
    return { plan, files: stored.size, skipped, undoStepId };
  };

export const undoImport =
  ({ undoStepId }: Outcome): AppThunk =>
  async (dispatch) => {
    if (undoStepId) await dispatch(undoStep(undoStepId));
    dispatch(noticeShown({ text: t("transfer.import.undone") }));
  };
