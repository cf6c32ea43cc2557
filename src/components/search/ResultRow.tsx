import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { LinkIcon, PaperClipIcon, PhotoIcon } from "react-native-heroicons/outline";

import { ON_NOTE, paperColor } from "@/constants/noteColors";
import type { Hit } from "@/domain/search/hit";
import type { MarkedSpan } from "@/domain/search/snippet";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { readHits } from "@/libs/database/search";
import { t, titleOf } from "@/libs/i18n";

import { Pill } from "../ui/Pill";
import { ListedNote } from "./ListedNote";

/** About what a row takes. */
export const ROW_HEIGHT = 120;

const SOURCES = { photo: PhotoIcon, file: PaperClipIcon, link: LinkIcon };

const wordsOf = (spans: readonly MarkedSpan[]): string => spans.map(({ text }) => text).join("");

function drawn(spans: readonly MarkedSpan[], color: string): ReactNode {
  if (wordsOf(spans) === "") return undefined;
  return spans.map(({ text, marked }, index) =>
    marked ? (
      <Text key={index} style={[styles.mark, { color }]}>
        {text}
      </Text>
    ) : (
      text
    )
  );
}

export function ResultRow({ hit, onOpen }: { hit: Hit; onOpen: () => void }): ReactElement {
  const { face, title, snippet, source, beyondTitle } = hit;
  const paper = paperColor(face.bgValue);
  const origin = source && source !== "body" ? { icon: SOURCES[source], label: t(`search.foundIn.${source}`) } : undefined;
  const spoken = [
    titleOf(face),
    face.pinned && t("common.pinned"),
    face.locked && t("common.locked"),
    wordsOf(snippet),
    origin?.label,
  ];

  return (
    <ListedNote
      face={face}
      terms={beyondTitle}
      aria-label={spoken.filter(Boolean).join(", ")}
      title={drawn(title, paper)}
      text={drawn(snippet, paper)}
      pills={origin && <Pill {...origin} />}
      onPress={onOpen}
    />
  );
}

interface LaterProps {
  noteId: string;
  terms: readonly string[];
  onOpen: () => void;
}

/** A row below the first screenful, which is read as it is about to scroll into view. */
export function LaterResultRow({ noteId, terms, onOpen }: LaterProps): ReactElement {
  const hits = useLibraryQuery(
    [noteId, ...terms].join(" "),
    (reader) => readHits(reader, [noteId], terms),
    ({ faces }) => faces.has(noteId)
  );
  return hits?.[0] ? <ResultRow hit={hits[0]} onOpen={onOpen} /> : <View style={styles.room} />;
}

const styles = StyleSheet.create({
  mark: { backgroundColor: ON_NOTE.ink, borderRadius: 4, paddingHorizontal: 2 },
  room: { height: ROW_HEIGHT },
});
