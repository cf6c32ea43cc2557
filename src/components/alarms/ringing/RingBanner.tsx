import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { BellAlertIcon } from "react-native-heroicons/outline";

import { DEFAULT_NOTE_COLOR } from "@/constants/noteColors";
import { SPACE } from "@/constants/theme";
import { SNOOZE_MINUTES } from "@/domain/alarms/ledger";
import { useAction } from "@/hooks/store";
import { t, titleOf } from "@/libs/i18n";
import type { Ring } from "@/libs/notifier";
import { formatTime } from "@/libs/locale";
import { answerRing } from "@/store/alarms/answer";

import { Chip } from "../../ui/Chip";
import { ChipRow } from "../../ui/ChipRow";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";
import { useWithFaces } from "../useAlarms";

/** A reminder that rang while the app was open. `waiting` counts those behind it. */
export function RingBanner({ ring, waiting }: { ring: Ring; waiting: number }): ReactElement {
  const act = useAction();
  const ringsWithFaces = useWithFaces([ring], ({ noteId }) => noteId);
  const face = ringsWithFaces?.[0]?.face;
  // The note may have been locked since it rang, and `ring.title` is body text if the note has no title.
  const loadedTitle = face?.locked ? titleOf(face) : ring.title;
  const title = ringsWithFaces ? loadedTitle : "";
  const body = ring.noteId === null || face?.locked === false ? ring.body.replace(t("alarms.openToContinue"), "").trim() : "";

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [ring, title]);

  return (
    <View role="alert" style={styles.banner}>
      <View style={styles.head}>
        <IconTile icon={BellAlertIcon} color={face?.bgValue ?? DEFAULT_NOTE_COLOR} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {[formatTime(ring.at), body].filter(Boolean).join(" · ")}
          </Text>
        </View>
        {waiting > 0 && (
          <Text variant="tiny" tone="accent">
            {t("alarms.ringing.more", { count: waiting })}
          </Text>
        )}
      </View>
      <ChipRow>
        {ring.noteId !== null && (
          <Chip selected label={t("alarms.ringing.open")} onPress={() => act(answerRing(ring, "open"))} style={styles.answer} />
        )}
        <Chip
          label={t("alarms.ringing.snooze")}
          aria-label={t("alarms.snooze", { minutes: SNOOZE_MINUTES })}
          onPress={() => act(answerRing(ring, "snooze"))}
          style={styles.answer}
        />
        <Chip label={t("common.done")} onPress={() => act(answerRing(ring, "done"))} style={styles.answer} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.sm },
  head: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
  answer: { flexGrow: 1 },
});
