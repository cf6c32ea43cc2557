import type { ReactElement } from "react";
import { CheckIcon } from "react-native-heroicons/outline";

import { LIMITS, MB } from "@/domain/limits";
import { useSubmit } from "@/hooks/useSubmit";
import type { MadeBackup } from "@/libs/backup";
import { handOverFile } from "@/libs/files/platform";
import { t } from "@/libs/i18n";
import { formatMegabytes } from "@/libs/locale";

import { goBack } from "../navigation/goBack";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { TileRow } from "../ui/TileRow";
import { Actions } from "./Actions";
import { HoldingsGroup } from "./HoldingsGroup";

const NAMED = 20;

function namesOf(titles: readonly string[]): string {
  const names = titles
    .slice(0, NAMED)
    .map((title) => t("backup.gaps.name", { title }))
    .join(", ");
  return titles.length > NAMED ? t("backup.gaps.more", { names, count: titles.length - NAMED }) : names;
}

export function BackupMade({ file, holdings, gaps }: MadeBackup): ReactElement {
  const { submit, busy, error } = useSubmit(() => handOverFile(file));
  const max = LIMITS.zipRecordsEntryBytes / MB;
  return (
    <>
      <HoldingsGroup holdings={holdings}>
        <TileRow
          icon={CheckIcon}
          color="mint"
          title={t("backup.made.title")}
          detail={t("backup.fileDetail", { name: file.name, size: formatMegabytes(file.size) })}
        />
      </HoldingsGroup>
      {(["missing", "tooLarge"] as const)
        .filter((gap) => gaps[gap].length > 0)
        .map((gap) => (
          <Banner
            key={gap}
            warning
            message={t(`backup.gaps.${gap}`, { count: gaps[gap].length, names: namesOf(gaps[gap]), max })}
          />
        ))}
      <Banner message={t("backup.made.keep")} />
      <Actions>
        <ErrorText message={error} />
        <Button kind="quiet" label={t("backup.made.again")} busy={busy} onPress={submit} />
        <Button label={t("common.done")} onPress={goBack} />
      </Actions>
    </>
  );
}
