import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ON_NOTE, paperColor } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import { parseBody } from "@/domain/body/document";
import { previewLines, previewText } from "@/domain/notes/preview";
import { useAppSelector } from "@/hooks/store";
import { selectDefaultColor } from "@/store/settings/settings";
import type { Plan } from "@/store/transfer/plan";

import { Text } from "../ui/Text";

const SHOWN = 2;

/** The latest notes of an import, by which the user can tell that it is the right file. */
export function ImportSamples({ plan }: { plan: Plan }): ReactElement | null {
  const color = useAppSelector(selectDefaultColor);
  const samples = (plan.boards[0]?.notes ?? [])
    .filter(({ trashed, fields }) => !trashed && (fields.title || fields.body))
    .sort((a, b) => (b.fields.updatedAt ?? 0) - (a.fields.updatedAt ?? 0))
    .slice(0, SHOWN);

  if (samples.length === 0) return null;
  return (
    <View style={styles.row}>
      {samples.map(({ id, fields: { title, body, bgValue } }) => (
        <View key={id} style={[styles.card, { backgroundColor: paperColor(bgValue ?? color) }]}>
          {title !== "" && (
            <Text variant="cardTitle" tone="ink" numberOfLines={1}>
              {title}
            </Text>
          )}
          <Text variant="small" tone="ink" numberOfLines={title ? 2 : 3}>
            {previewText(previewLines(parseBody(body), { lines: 6, characters: 200 }))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  card: {
    flex: 1,
    padding: SPACE.md,
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: ON_NOTE.chip,
  },
});
