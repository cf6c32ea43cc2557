import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BellIcon } from "react-native-heroicons/outline";

import { paperColor } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import type { NoteBundle } from "@/domain/notes/bundle";
import { t } from "@/libs/i18n";

import { AttachmentList } from "../attachments/AttachmentList";
import { DrawingPicture } from "../drawing/DrawingPicture";
import { LinkFace } from "../links/LinkFace";
import { NoteBackground } from "../note/NoteBackground";
import { TagPills } from "../tags/TagPills";
import { ChipRow } from "../ui/ChipRow";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";
import { VersionText } from "./VersionText";

/** A note as a version holds it. Nothing on it can be changed. */
export function VersionPaper({ bundle }: { bundle: NoteBundle }): ReactElement {
  const { note, attachments, drawings, linkCards, noteTags, alarms, locationReminders } = bundle;
  const reminders = alarms.length + locationReminders.length;

  return (
    <View
      role="article"
      aria-label={t("history.preview")}
      style={[styles.paper, { backgroundColor: paperColor(note.bgValue) }]}
    >
      <NoteBackground bgType={note.bgType} bgValue={note.bgValue} />
      {note.title !== "" && (
        <Text selectable variant="heading" tone="ink">
          {note.title}
        </Text>
      )}
      <VersionText note={note} />
      {attachments.length > 0 && <AttachmentList attachments={attachments} />}
      {drawings.map(({ id, shapes }) => (
        <DrawingPicture key={id} shapes={shapes} />
      ))}
      {linkCards.map((link) => (
        <LinkFace key={link.id} link={link} />
      ))}
      {noteTags.length + reminders > 0 && (
        <ChipRow style={styles.pills}>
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
