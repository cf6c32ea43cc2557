import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BellIcon, LinkIcon } from "react-native-heroicons/outline";

import { paperColor } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import type { NoteBundle } from "@/domain/notes/bundle";
import { t } from "@/libs/i18n";

import { AttachmentList } from "../attachments/AttachmentList";
import { TagPills } from "../tags/TagPills";
import { ChipRow } from "../ui/ChipRow";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";
import { VersionText } from "./VersionText";

/** A note as a version holds it. Nothing on it can be changed. */
export function VersionPaper({ bundle }: { bundle: NoteBundle }): ReactElement {
  const { note, attachments, linkCards, noteTags, alarms, locationReminders } = bundle;
  const reminders = alarms.length + locationReminders.length;

  return (
    <View
      role="article"
      aria-label={t("history.preview")}
      style={[styles.paper, { backgroundColor: paperColor(note.bgValue) }]}
    >
      {note.title !== "" && (
        <Text selectable variant="heading" tone="ink">
          {note.title}
        </Text>
      )}
      <VersionText body={note.body} />
      {attachments.length > 0 && <AttachmentList attachments={attachments} />}
      {linkCards.length + noteTags.length + reminders > 0 && (
        <ChipRow style={styles.pills}>
          {linkCards.map(({ id, title, url }) => (
            <Pill key={id} icon={LinkIcon} label={title ?? url} />
          ))}
          {reminders > 0 && <Pill icon={BellIcon} label={t("history.reminders", { count: reminders })} />}
          <TagPills tagIds={noteTags.map(({ tagId }) => tagId)} />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { minHeight: 140, padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.bar, overflow: "hidden" },
  pills: { rowGap: SPACE.xs },
});
