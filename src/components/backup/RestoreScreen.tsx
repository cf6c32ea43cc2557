import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ArchiveBoxIcon, ExclamationTriangleIcon } from "react-native-heroicons/outline";

import { NotABackup } from "@/domain/backup/faults";
import type { Backup } from "@/libs/backup";
import type { LocalFile } from "@/libs/files/file";
import { pickFiles } from "@/libs/files/pickFiles";
import { explain, t } from "@/libs/i18n";
import { checkBackup } from "@/store/backup/actions";

import { Screen } from "../navigation/Screen";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { RestoreForm } from "./RestoreForm";
import { useProgress } from "../feedback/useProgress";

type Chosen = { file: LocalFile; backup: Backup } | { title: string; reason: string };

const refusalOf = (error: unknown): Chosen =>
  error instanceof NotABackup
    ? { title: t("backup.invalid.title"), reason: error.reason }
    : { title: t("backup.restore.failed"), reason: explain(error) };

export function RestoreScreen(): ReactElement {
  const job = useProgress(t("backup.restore.reading"));
  const [chosen, setChosen] = useState<Chosen>();

  async function choose(): Promise<void> {
    try {
      // Systems disagree on a zip's type, so any file may be picked.
      const [file] = await pickFiles();
      if (!file) return;
      setChosen(undefined);
      const backup = await job.run((report) => checkBackup(file, report));
      if (backup) setChosen({ file, backup });
    } catch (error) {
      setChosen(refusalOf(error));
    }
  }

  return (
    <Screen title={t("backup.restore.title")}>
      {chosen && "backup" in chosen ? (
        <RestoreForm {...chosen} onChooseAnother={choose} />
      ) : (
        <>
          {chosen ? (
            <View role="alert" style={styles.refusal}>
              <EmptyState
                icon={ExclamationTriangleIcon}
                color="apricot"
                title={chosen.title}
                message={t("backup.restore.unchanged", { reason: chosen.reason })}
              />
            </View>
          ) : (
            <EmptyState icon={ArchiveBoxIcon} title={t("backup.restore.pitchTitle")} message={t("backup.restore.pitch")} />
          )}
          <Button label={t(chosen ? "backup.restore.another" : "backup.restore.choose")} onPress={choose} />
        </>
      )}
      {job.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  refusal: { flexGrow: 1 },
});
