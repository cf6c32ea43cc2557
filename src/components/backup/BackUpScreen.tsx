import { useState, type ReactElement } from "react";

import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import type { MadeBackup } from "@/libs/backup";
import { readHoldings } from "@/libs/database/holdings";
import { t } from "@/libs/i18n";

import { Screen } from "../navigation/Screen";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { BackUpForm } from "./BackUpForm";
import { BackupMade } from "./BackupMade";

export function BackUpScreen(): ReactElement {
  const holdings = useLibraryQuery("holdings", readHoldings, () => true);
  const [made, setMade] = useState<MadeBackup>();
  return (
    <Screen title={t("backup.title")}>
      {!holdings && <LoadingIndicator />}
      {made ? <BackupMade {...made} /> : holdings && <BackUpForm holdings={holdings} onMade={setMade} />}
    </Screen>
  );
}
