import { LIMITS } from "@/domain/limits";
import { t } from "@/libs/i18n";
import { selectAccount } from "@/store/account/slice";

import { useAppSelector } from "./store";
import { useMediaUri } from "./useMediaUri";

/** Says that a file is still on its way or that it never travels. Undefined where there is nothing to say. */
export function useFileSync(fileKey: string, bytes: number): string | undefined {
  const signedIn = Boolean(useAppSelector(selectAccount));
  const uri = useMediaUri(signedIn ? fileKey : null);
  if (!signedIn || uri === undefined) return undefined;
  if (bytes <= LIMITS.syncedFileBytes) return uri ? undefined : t("sync.file.coming");
  return t(uri ? "sync.file.onlyHere" : "sync.file.onlyThere", { size: LIMITS.syncedFileBytes / 2 ** 20 });
}
