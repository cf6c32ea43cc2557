import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { readLastBackup } from "@/store/backup/lastBackup";

/** Read each time that the screen shows. Undefined until then, and null if this device never made a backup. */
export const useLastBackup = (): number | null | undefined => useLibraryQuery("lastBackup", readLastBackup, () => false);
