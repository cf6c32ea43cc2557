import type { Reader } from "@/libs/database";

export const LAST_BACKUP = "lastBackupAt";

/** When this device last made a backup, or null if it never has. */
export const readLastBackup = async (reader: Reader): Promise<number | null> =>
  (await reader.deviceValue<number>(LAST_BACKUP)) ?? null;
