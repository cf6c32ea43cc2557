import type { ReactElement } from "react";

import { t } from "@/libs/i18n";

import { Banner } from "../ui/Banner";
import { openConflict } from "./openHistory";

export function ConflictBanner({ noteId, versionId }: { noteId: string; versionId: string | null }): ReactElement | null {
  if (versionId === null) return null;
  return (
    <Banner
      message={t("history.conflict.banner")}
      action={{
        label: t("history.conflict.review"),
        onPress: () => openConflict({ id: noteId, conflictVersionId: versionId }),
      }}
    />
  );
}
