import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ArchiveBoxIcon, LockClosedIcon } from "react-native-heroicons/outline";

import { RESTORE_MODES, type RestoreMode } from "@/domain/backup/choices";
import { useAppDispatch } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { useSubmit } from "@/hooks/useSubmit";
import type { Backup } from "@/libs/backup";
import type { LocalFile } from "@/libs/files/file";
import { t } from "@/libs/i18n";
import { formatMegabytes, formatMoment } from "@/libs/locale";
import { restore } from "@/store/backup/actions";
import { ensureBoardOpen } from "@/store/openBoard/load";

import { goToCanvas } from "../navigation/goBack";
import { Button } from "../ui/Button";
import { ChoiceRow } from "../ui/ChoiceRow";
import { ErrorText } from "../ui/ErrorText";
import { Group } from "../ui/Group";
import { SwitchRow } from "../ui/SwitchRow";
import { TileRow } from "../ui/TileRow";
import { Actions } from "./Actions";
import { HoldingsGroup } from "./HoldingsGroup";
import { PassphraseField } from "./PassphraseField";
import { useProgress } from "../feedback/useProgress";

interface Props {
  file: LocalFile;
  backup: Backup;
  onChooseAnother: () => unknown;
}

/** What a backup holds, and the choices about restoring it. */
export function RestoreForm({ file, backup, onChooseAnother }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const job = useProgress(t("backup.restore.working"));
  const [mode, setMode] = useState<RestoreMode>("merge");
  const [withLocked, setWithLocked] = useState(backup.locked !== null);
  const [passphrase, setPassphrase] = useState("");
  const { submit, busy, error, clearError } = useSubmit(async () => {
    const choices = { mode, passphrase: withLocked ? passphrase : null };
    const restored = await job.run((report) => dispatch(restore(backup, choices, report)));
    if (!restored) return;
    await dispatch(ensureBoardOpen());
    goToCanvas();
  });

  return (
    <>
      <HoldingsGroup holdings={backup.holdings}>
        <TileRow
          icon={ArchiveBoxIcon}
          color="sky"
          title={t("backup.restore.made", { when: formatMoment(backup.createdAt, now) })}
          detail={t("backup.fileDetail", { name: file.name, size: formatMegabytes(file.size) })}
        />
      </HoldingsGroup>
      <View role="radiogroup" aria-label={t("backup.restore.how")}>
        <Group title={t("backup.restore.how")}>
          {RESTORE_MODES.map((option) => (
            <ChoiceRow
              key={option}
              label={t(`backup.restore.${option}`)}
              detail={t(`backup.restore.${option}Hint`)}
              chosen={option === mode}
              onPress={() => setMode(option)}
            />
          ))}
        </Group>
      </View>
      {backup.locked && (
        <Group>
          <SwitchRow
            icon={LockClosedIcon}
            label={t("backup.passphrase.include", { count: backup.holdings.lockedNotes })}
            on={withLocked}
            onChange={(on) => {
              setWithLocked(on);
              clearError();
            }}
          />
        </Group>
      )}
      {withLocked && (
        <PassphraseField
          value={passphrase}
          error={error}
          onChange={clearError}
          onChangeText={setPassphrase}
          onSubmitEditing={() => void submit()}
        />
      )}
      <Actions>
        {!withLocked && <ErrorText message={error} />}
        <Button label={t("backup.restore.action")} busy={busy} onPress={submit} />
        <Button kind="plain" label={t("backup.restore.another")} onPress={onChooseAnother} />
      </Actions>
      {job.dialog}
    </>
  );
}
