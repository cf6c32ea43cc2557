export type { MadeBackup } from "./make";
export type { Backup } from "./types";

/** The only way to the code that writes and reads backups, so that it is one chunk that is loaded on first use. */
export const loadBackupEngine = (): Promise<typeof import("./engine")> => import("./engine");
