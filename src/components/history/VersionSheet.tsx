import { useEffect, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { ArrowUturnLeftIcon } from "react-native-heroicons/outline";

import { RADIUS } from "@/constants/theme";
import { useAction, useAppDispatch } from "@/hooks/store";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { useSubmit } from "@/hooks/useSubmit";
import { readVersion, type ListedVersion } from "@/libs/database/versions";
import { t } from "@/libs/i18n";
import { restoreVersion, versionSeen } from "@/store/history/actions";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { useVersionLabels } from "./useVersionLabels";
import { VersionPaper } from "./VersionPaper";

interface Props {
  noteId: string;
  version: ListedVersion;
  lostConflict: boolean;
  onClose: () => void;
}

export function VersionSheet({ noteId, version, lostConflict, onClose }: Props): ReactElement {
  const { id } = version;
  const { moment, device = "" } = useVersionLabels(version);
  const bundle = useLibraryQuery(
    `version/${id}`,
    (reader) => readVersion(reader, id),
    ({ types }) => types.has("versions")
  );
  const dispatch = useAppDispatch();
  const act = useAction();
  const { submit, busy, error } = useSubmit(() => dispatch(restoreVersion(id, { keepAddedParts: lostConflict })).then(onClose));
  const maxHeight = useWindowDimensions().height / 2;
  const shown = Boolean(bundle);

  useEffect(() => void (shown && act(versionSeen(noteId, id))), [act, noteId, id, shown]);

  return (
    <Sheet title={moment} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t(lostConflict ? "history.conflict.explained" : "history.writtenOn", { device })}
      </Text>
      {bundle === null && <Banner message={t("history.notHere")} />}
      {bundle && (
        <ScrollView nestedScrollEnabled tabIndex={0} style={[styles.paper, { maxHeight }]}>
          <VersionPaper bundle={bundle} />
        </ScrollView>
      )}
      <ErrorText message={error} />
      <Button icon={ArrowUturnLeftIcon} label={t("history.restore")} disabled={!bundle} busy={busy} onPress={submit} />
      <Text variant="detail" tone="muted" style={styles.hint}>
        {t("history.restoreHint")}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: RADIUS.bar },
  hint: { textAlign: "center" },
});
