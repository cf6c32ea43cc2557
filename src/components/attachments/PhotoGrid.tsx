import { chunk } from "es-toolkit/array";
import { lazy, Suspense, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import type { Attachment } from "@/domain/records";
import { t } from "@/libs/i18n";

import { Touchable } from "../ui/Touchable";
import { Thumbnail } from "./Thumbnail";

const PhotoViewer = lazy(() => import("./PhotoViewer"));

const COLUMNS = 3;
/** The shape of a photo in a row of one, two or three. */
const ASPECTS = [1.9, 1.3, 1];

interface Props {
  photos: readonly Attachment[];
  editable: boolean;
  onOptions: (photo: Attachment) => void;
}

export function PhotoGrid({ photos, editable, onOptions }: Props): ReactElement {
  const [viewedId, setViewedId] = useState<string>();
  const viewed = photos.find(({ id }) => id === viewedId);
  // The short row comes first, so that the grid has no hole.
  const leading = photos.length % COLUMNS || COLUMNS;
  const rows = [photos.slice(0, leading), ...chunk(photos.slice(leading), COLUMNS)];

  return (
    <View style={styles.grid}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((photo) => (
            <Touchable
              key={photo.id}
              aria-label={t("media.photo.view", { name: photo.name })}
              onPress={() => setViewedId(photo.id)}
              onLongPress={() => onOptions(photo)}
              style={[styles.photo, { aspectRatio: ASPECTS[row.length - 1] }]}
            >
              <Thumbnail photo={photo} sharp={row.length < COLUMNS} />
            </Touchable>
          ))}
        </View>
      ))}
      <Suspense>
        {viewed && (
          <PhotoViewer photos={photos} photo={viewed} editable={editable} onView={(photo) => setViewedId(photo?.id)} />
        )}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.sm },
  row: { flexDirection: "row", gap: SPACE.sm },
  photo: { flex: 1, borderRadius: RADIUS.card, overflow: "hidden" },
});
