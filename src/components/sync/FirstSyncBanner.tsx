import type { ReactElement } from "react";

import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectAccount } from "@/store/account/slice";
import { selectSyncStatus } from "@/store/sync/slice";

import { Banner } from "../ui/Banner";

/** Shown after sign-in until the first sync completes. */
export function FirstSyncBanner(): ReactElement | null {
  const account = useAppSelector(selectAccount);
  const { lastSyncAt, problem } = useAppSelector(selectSyncStatus);
  return account && lastSyncAt === null ? <Banner message={t(problem ? "sync.firstPullWaits" : "sync.firstPull")} /> : null;
}
