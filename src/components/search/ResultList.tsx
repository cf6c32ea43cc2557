import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";
import { t } from "@/libs/i18n";

import { Text } from "../ui/Text";
import { LaterResultRow, ResultRow } from "./ResultRow";
import type { Results } from "./useResults";

/** Rows keep their places from one keystroke to the next, so only their words are drawn again. */
const byPlace = (_noteId: string, index: number): string => String(index);

export const ResultList = memo(function ResultList({
  results,
  onOpen,
}: {
  results: Results;
  onOpen: () => void;
}): ReactElement {
  const { search, noteIds, hits } = results;
  const list = useRef<FlashListRef<string>>(null);
  const searched = JSON.stringify(search);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searched]);

  return (
    <>
      <Text role="status" aria-live="polite" variant="detail" tone="muted" style={styles.count}>
        {t("common.notes", { count: noteIds.length })}
      </Text>
      <FlashList
        ref={list}
        data={noteIds}
        keyExtractor={byPlace}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => {
          const hit = hits.get(item);
          return hit ? (
            <ResultRow hit={hit} onOpen={onOpen} />
          ) : (
            <LaterResultRow noteId={item} terms={search.terms} onOpen={onOpen} />
          );
        }}
      />
    </>
  );
});

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  list: { paddingBottom: SPACE.xl },
});
