import type { VersionSummary } from "@/domain/history/snapshot";
import { useAppSelector, useServices } from "@/hooks/store";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { useNow } from "@/hooks/useNow";
import { readVersionSummary, type ListedVersion } from "@/libs/database/versions";
import { t } from "@/libs/i18n";
import { formatDate, formatDay } from "@/libs/locale";
import { selectDeviceName } from "@/store/sync/devices";

interface Labels {
  summary: VersionSummary | null | undefined;
  /** With seconds, as versions come seconds apart. */
  moment: string;
  device: string | undefined;
}

/** When and where a version was written. */
export function useVersionLabels({ id, createdAt }: ListedVersion): Labels {
  const { library } = useServices();
  const summary = useLibraryQuery(
    `summary/${id}`,
    (reader) => readVersionSummary(reader, id),
    () => false
  );
  const name = useAppSelector((state) => summary && selectDeviceName(state, summary.deviceId)) ?? t("history.otherDevice");
  const day = formatDay(createdAt, useNow());
  return {
    summary,
    moment: t("common.dayAndTime", { day, time: formatDate(createdAt, { timeStyle: "medium" }) }),
    device: summary ? (summary.deviceId === library.deviceId ? t("history.thisDevice") : name) : undefined,
  };
}
