import { restored, type RestoreOptions } from "@/domain/history/restore";
import { Refusal } from "@/domain/refusal";
import { keepVersions } from "@/libs/database/history";
import { readVersion } from "@/libs/database/versions";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";
import { fetchVersions } from "../sync/link";
import { keepPendingVersions } from "./keep";

/** For opening a note's History: the note as it stands is listed too, and what other devices kept is fetched at once. */
export const completeHistory =
  (noteId: string): AppThunk =>
  async (dispatch, _getState, { library }) => {
    await dispatch(keepPendingVersions());
    await library.write("upkeep", (tx) => keepVersions(tx, [noteId]));
    await dispatch(fetchVersions(noteId));
  };

/** Makes a version the note's current content, which is then listed as a new version. */
export const restoreVersion =
  (versionId: string, options?: RestoreOptions): AppThunk =>
  async (dispatch) => {
    await dispatch(
      commit(
        async (tx) => {
          const version = await readVersion(tx, versionId);
          if (!version) throw new Refusal("history.notHere");
          const [current] = await tx.bundles([version.note.id]);
          if (!current) throw new Refusal("common.noteGone");

          const goneTags = await tx.erasedAmong(version.noteTags.map(({ tagId }) => tagId));
          const noteTags = version.noteTags.filter(({ tagId }) => !goneTags.includes(tagId));
          await keepVersions(tx, [current.note.id]);
          await tx.apply(restored(current, { ...version, noteTags }, tx.now, options));
        },
        { notice: t("history.restored") }
      )
    );
    await dispatch(keepPendingVersions());
  };

/** The user has looked at a version. If it is the losing copy of a conflict, the badge goes on every device. */
export const versionSeen = (noteId: string, versionId: string): AppThunk =>
  commit(
    (tx) => tx.update("notes", [noteId], (note) => (note.conflictVersionId === versionId ? { conflictVersionId: null } : {})),
    { timeline: "none" }
  );
