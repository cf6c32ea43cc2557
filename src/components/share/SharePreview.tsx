import { partition } from "es-toolkit/array";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LinkIcon, MicrophoneIcon, PaperClipIcon } from "react-native-heroicons/outline";

import { paperColor } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import { isPicture, isVoice } from "@/domain/attachments/kinds";
import { parseBody } from "@/domain/body/document";
import { previewLines, previewText } from "@/domain/notes/preview";
import type { SharedItem } from "@/domain/share/item";
import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectDefaultColor } from "@/store/settings/settings";

import { panelStyles } from "../attachments/AttachmentPanel";
import { describeFile } from "../attachments/describeFile";
import { FileLabel } from "../attachments/FileLabel";
import { Thumbnail } from "../attachments/Thumbnail";
import { Text } from "../ui/Text";

const SHOWN = 3;

/** The note that a shared item will become. */
export function SharePreview({ item }: { item: SharedItem }): ReactElement {
  const color = useAppSelector(selectDefaultColor);
  const lines = previewLines(parseBody(item.body), { lines: 5, characters: 400 });
  const [photos, files] = partition(item.files, isPicture);
  const rows = [
    ...item.links.map((url) => ({ icon: LinkIcon, name: new URL(url).host, detail: url })),
    ...files.map((file) => ({
      icon: isVoice(file) ? MicrophoneIcon : PaperClipIcon,
      name: file.name,
      detail: describeFile(file),
    })),
  ];
  const unshown = photos.slice(SHOWN).length + rows.slice(SHOWN).length;

  return (
    <View style={[styles.note, { backgroundColor: paperColor(color) }]}>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.slice(0, SHOWN).map((photo, index) => (
            <View key={index} accessible role="img" aria-label={photo.name} style={styles.photo}>
              <Thumbnail photo={photo} />
            </View>
          ))}
        </View>
      )}
      {item.title !== "" && (
        <Text variant="cardTitle" tone="ink" numberOfLines={2}>
          {item.title}
        </Text>
      )}
      {lines.length > 0 && (
        <Text variant="small" tone="ink" numberOfLines={5}>
          {lines.map((line) => previewText([line])).join("\n")}
        </Text>
      )}
      {rows.slice(0, SHOWN).map((row, index) => (
        <View key={index} style={panelStyles.panel}>
          <FileLabel {...row} />
        </View>
      ))}
      {unshown > 0 && (
        <Text variant="detail" tone="mutedInk">
          {t("share.more", { count: unshown })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72, padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.card },
  photos: { height: 120, flexDirection: "row", gap: SPACE.sm },
  photo: { flex: 1, borderRadius: RADIUS.small, overflow: "hidden" },
});
