import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, Text as Span, View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { SPACE, TYPE } from "@/constants/theme";
import { parseBody } from "@/domain/body/document";
import { previewLines, type PreviewLine } from "@/domain/notes/preview";
import type { Note } from "@/domain/records";
import { t } from "@/libs/i18n";

import { styleOf } from "../canvas/card/CardWords";
import { Chip } from "../ui/Chip";
import { Icon, outlineGlyph } from "../ui/icons";
import { Text } from "../ui/Text";

const LINES_AT_ONCE = 200;
const BOX = "M7.5 4h9A3.5 3.5 0 0 1 20 7.5v9a3.5 3.5 0 0 1-3.5 3.5h-9A3.5 3.5 0 0 1 4 16.5v-9A3.5 3.5 0 0 1 7.5 4Z";
const OpenBox = outlineGlyph(BOX);
const TickedBox = outlineGlyph(`${BOX}M8.5 12.3l2.4 2.4 4.6-5.2`);

function Line({ line, note }: { line: PreviewLine; note: Note }): ReactElement {
  const { spans, depth = 0, marker, task } = line;
  return (
    <View style={styles.line}>
      {depth > 0 && (
        <View style={[styles.lead, { minWidth: Math.min(depth, 6) * SPACE.xl }]}>
          {task && (
            <View role="img" aria-label={t(task.checked ? "history.ticked" : "history.unticked")}>
              <Icon glyph={task.checked ? TickedBox : OpenBox} color={ON_NOTE.ink} />
            </View>
          )}
          {marker !== undefined && <Text tone="ink">{marker}</Text>}
        </View>
      )}
      <Text selectable tone={task?.checked ? "mutedInk" : "ink"} style={[styles.words, task?.checked && styles.done]}>
        {spans.map((span, index) => (
          <Span key={index} style={styleOf(span, note)}>
            {span.text}
          </Span>
        ))}
      </Text>
    </View>
  );
}

/** A body to read and copy from. A long one is drawn a part at a time. */
export function VersionText({ note }: { note: Note }): ReactElement {
  const { body } = note;
  const [shown, setShown] = useState(LINES_AT_ONCE);
  const lines = useMemo(() => previewLines(parseBody(body), { lines: shown + 1, characters: Infinity }), [body, shown]);
  return (
    <View>
      {lines.slice(0, shown).map((line, index) => (
        <Line key={index} line={line} note={note} />
      ))}
      {lines.length > shown && <Chip onNote label={t("history.showMore")} onPress={() => setShown(shown * 2)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TYPE.body.lineHeight, marginBottom: 2, flexDirection: "row", gap: 6 },
  lead: { alignItems: "flex-end" },
  words: { flex: 1 },
  done: { textDecorationLine: "line-through" },
});
