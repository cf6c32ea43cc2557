import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ChevronLeftIcon, ChevronRightIcon, DocumentTextIcon, TrashIcon, XMarkIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PALETTES, RADIUS, SIZE, SPACE } from "@/constants/theme";
import type { Attachment } from "@/domain/records";
import { useAction } from "@/hooks/store";
import { useFileSync } from "@/hooks/useFileSync";
import { useMediaUri } from "@/hooks/useMediaUri";
import { t } from "@/libs/i18n";
import { removeAttachment, shareAttachment } from "@/store/attachments/actions";

import { LayerNotice } from "../feedback/NoticeBar";
import { IconButton } from "../ui/IconButton";
import { Layer } from "../ui/Layer";
import { Text } from "../ui/Text";
import { describeFile } from "./describeFile";
import { HAND_OVER } from "./handOver";
import { ZoomablePhoto } from "./ZoomablePhoto";

/** Photos look best on the dark, whatever the theme. */
const DARK = PALETTES.night;

interface Props {
  photos: readonly Attachment[];
  photo: Attachment;
  editable: boolean;
  /** With no photo, the viewer closes. */
  onView: (photo?: Attachment) => void;
}

export default function PhotoViewer({ photos, photo, editable, onView }: Props): ReactElement {
  const act = useAction();
  const insets = useSafeAreaInsets();
  const uri = useMediaUri(photo.fileKey);
  const [failedUri, setFailedUri] = useState<string | null>();
  const [textShown, setTextShown] = useState(false);
  const index = photos.indexOf(photo);
  const previewOnly = uri === null || (uri !== undefined && uri === failedUri);
  const remark = useFileSync(photo.fileKey, photo.bytes) ?? (previewOnly ? t("media.photo.previewOnly") : undefined);

  const turn = (step: number): void => onView(photos.at((index + step) % photos.length));

  function remove(): void {
    onView();
    void act(removeAttachment(photo));
  }

  return (
    <Layer label={photo.name} onDismiss={() => onView()}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: insets.top + SPACE.sm, paddingBottom: insets.bottom + SPACE.lg }]}>
        <View style={[styles.header, { marginLeft: insets.left, marginRight: insets.right }]}>
          <IconButton icon={XMarkIcon} label={t("common.close")} color={DARK.text} onPress={() => onView()} />
          <View style={styles.words}>
            <Text role="heading" variant="strong" numberOfLines={1} style={styles.text}>
              {photo.name}
            </Text>
            <Text variant="detail" style={styles.muted}>
              {photos.length > 1 && `${t("media.photo.position", { position: index + 1, total: photos.length })} · `}
              {remark ?? describeFile(photo)}
            </Text>
          </View>
        </View>
        <ZoomablePhoto
          key={photo.id}
          label={photo.name}
          uri={(previewOnly ? null : uri) ?? photo.thumbnail}
          onError={() => setFailedUri(uri)}
          onSwipe={turn}
        />
        {textShown && Boolean(photo.ocrText) && (
          <ScrollView tabIndex={0} style={styles.found}>
            <Text selectable style={[styles.text, styles.foundText]}>
              {photo.ocrText}
            </Text>
          </ScrollView>
        )}
        <View style={styles.tools}>
          {photos.length > 1 && (
            <IconButton icon={ChevronLeftIcon} label={t("media.photo.previous")} color={DARK.text} onPress={() => turn(-1)} />
          )}
          {Boolean(photo.ocrText) && (
            <IconButton
              icon={DocumentTextIcon}
              label={t("media.photo.text")}
              aria-expanded={textShown}
              color={textShown ? DARK.accent : DARK.text}
              onPress={() => setTextShown(!textShown)}
            />
          )}
          <IconButton {...HAND_OVER} disabled={uri === null} color={DARK.text} onPress={() => act(shareAttachment(photo))} />
          {editable && <IconButton icon={TrashIcon} label={t("common.remove")} color={DARK.danger} onPress={remove} />}
          {photos.length > 1 && (
            <IconButton icon={ChevronRightIcon} label={t("media.photo.next")} color={DARK.text} onPress={() => turn(1)} />
          )}
        </View>
      </View>
      <LayerNotice />
    </Layer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: SPACE.md, backgroundColor: DARK.ground },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, paddingLeft: SPACE.sm, paddingRight: SPACE.lg },
  words: { flex: 1 },
  text: { color: DARK.text },
  muted: { color: DARK.muted },
  found: {
    flexGrow: 0,
    alignSelf: "center",
    width: "92%",
    maxWidth: SIZE.sheet,
    maxHeight: "35%",
    borderRadius: RADIUS.bar,
    backgroundColor: DARK.surface,
  },
  foundText: { padding: SPACE.lg },
  tools: {
    alignSelf: "center",
    flexDirection: "row",
    gap: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.bar,
    backgroundColor: DARK.surface,
  },
});
