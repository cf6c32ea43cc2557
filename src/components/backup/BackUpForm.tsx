import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { ArchiveBoxIcon, ArrowUpTrayIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { isLongEnough } from "@/domain/backup/choices";
import { LIMITS } from "@/domain/limits";
import { useAppDispatch } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { useSubmit } from "@/hooks/useSubmit";
import type { MadeBackup } from "@/libs/backup";
import type { Holdings } from "@/libs/database/holdings";
import { keepStorage } from "@/libs/files/persistence";
import { t } from "@/libs/i18n";
import { formatMoment } from "@/libs/locale";
import { backUp } from "@/store/backup/actions";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Text } from "../ui/Text";
import { TileRow } from "../ui/TileRow";
import { Actions } from "./Actions";
import { HoldingsGroup } from "./HoldingsGroup";
import { PassphraseField } from "./PassphraseField";
import { useLastBackup } from "./useLastBackup";
import { useProgress } from "../feedback/useProgress";

const min = LIMITS.passphraseCharacters;

export function BackUpForm({
  holdings,
  onMade,
}: {
  holdings: Holdings;
  onMade: (made?: MadeBackup) => void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const last = useLastBackup();
  const now = useNow();
  const job = useProgress(t("backup.working"));
  const repeatField = useRef<TextInput>(null);
  const [passphrase, setPassphrase] = useState("");
  const [repeated, setRepeated] = useState("");
  const [tried, setTried] = useState(false);
  const [isKept, setKept] = useState(true);
  useEffect(() => void keepStorage().then(setKept), []);

  const hasLocked = holdings.lockedNotes > 0;
  const tooShort = hasLocked && !isLongEnough(passphrase);
  const differs = hasLocked && !tooShort && repeated !== passphrase;
  const { submit, busy, error } = useSubmit(async () => {
    setTried(true);
    if (!tooShort && !differs) onMade(await job.run((report) => dispatch(backUp(passphrase, report))));
  });

  if (last === undefined) return null;
  return (
    <>
      <HoldingsGroup holdings={holdings}>
        <TileRow
          icon={ArchiveBoxIcon}
          color={last === null ? "apricot" : "sky"}
          title={last === null ? t("backup.none") : t("backup.last", { when: formatMoment(last, now) })}
          detail={t("backup.pitch")}
        />
      </HoldingsGroup>
      {hasLocked && (
        <View style={styles.locked}>
          <Text role="heading" aria-level={2} variant="strong">
            {t("backup.passphrase.title", { count: holdings.lockedNotes })}
          </Text>
          <Text variant="small" tone="muted">
            {t("backup.passphrase.choose", { min })}
          </Text>
          <PassphraseField
            isNew
            value={passphrase}
            error={tried && tooShort ? t("backup.passphrase.tooShort", { min }) : undefined}
            onChangeText={setPassphrase}
            onSubmitEditing={() => repeatField.current?.focus()}
          />
          <PassphraseField
            isNew
            ref={repeatField}
            label={t("backup.passphrase.repeat")}
            value={repeated}
            error={tried && differs ? t("backup.passphrase.differs") : undefined}
            onChangeText={setRepeated}
            onSubmitEditing={() => void submit()}
          />
        </View>
      )}
      {!isKept && <Banner message={t("backup.mayBeCleared")} />}
      <Actions>
        <ErrorText message={error} />
        <Button icon={ArrowUpTrayIcon} label={t("backup.action")} busy={busy} onPress={submit} />
      </Actions>
      {job.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  locked: { gap: SPACE.sm },
});
