import { isLongEnough, type RestoreMode } from "@/domain/backup/choices";
import { Refusal } from "@/domain/refusal";
import type { Report } from "@/libs/async/progress";
import { loadBackupEngine, type Backup, type MadeBackup } from "@/libs/backup";
import { readHoldings } from "@/libs/database/holdings";
import type { LocalFile } from "@/libs/files/file";
import { handOverFile } from "@/libs/files/platform";
import { t } from "@/libs/i18n";

import { noticeShown } from "../feedback/slice";
import { keepPendingVersions } from "../history/keep";
import { ensureLockMethod } from "../lock/actions";
import { passLockGate } from "../lock/gate";
import type { AppThunk } from "../root";
import { fetchVersions } from "../sync/link";
import { LAST_BACKUP } from "./lastBackup";

/** Makes a backup and hands it to the user. Gives nothing if they turn back at the Lock Gate. */
export const backUp =
  (passphrase: string, report: Report): AppThunk<Promise<MadeBackup | undefined>> =>
  async (dispatch, _getState, services) => {
    const { library } = services;
    const hasLocked = (await library.read(readHoldings)).lockedNotes > 0;
    if (hasLocked && !isLongEnough(passphrase)) throw new Refusal("backup.passphrase.needed");
    if (hasLocked && !(await dispatch(passLockGate()))) return undefined;

    report({ step: "preparing" });
    await dispatch(keepPendingVersions());
    await dispatch(fetchVersions());
    const made = await (await loadBackupEngine()).makeBackup(services, hasLocked ? passphrase : null, report);
    await handOverFile(made.file);
    await library.write("upkeep", (tx) => tx.setDeviceValue(LAST_BACKUP, tx.now));
    return made;
  };

export const checkBackup = async (file: LocalFile, report: Report): Promise<Backup> =>
  (await loadBackupEngine()).readBackup(file, report);

export interface RestoreChoices {
  mode: RestoreMode;
  /** Null leaves the backup's locked notes out. */
  passphrase: string | null;
}

/** False if the user turns back when asked for the passcode that the locked notes need on this device. */
export const restore =
  (backup: Backup, { mode, passphrase }: RestoreChoices, report: Report): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, services) => {
    const { locked, holdings } = backup;
    const withLocked = locked !== null && passphrase !== null;
    if (withLocked && !passphrase) throw new Refusal("backup.passphrase.blank");

    report({ step: "preparing" });
    const { restoreBackup, sealOf } = await loadBackupEngine();
    const unlocked = withLocked ? await locked.unlock(await sealOf(passphrase, locked.salt), report) : undefined;
    if (unlocked && !(await dispatch(ensureLockMethod()))) return false;
    await dispatch(keepPendingVersions());
    await restoreBackup(services, { backup, unlocked, mode }, report);
    const count = holdings.notes - (withLocked ? 0 : holdings.lockedNotes);
    dispatch(noticeShown({ text: t("backup.restore.done", { count }) }));
    return true;
  };
