import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SIZE, SPACE } from "@/constants/theme";
import { useColumns } from "@/hooks/useColumns";
import { t } from "@/libs/i18n";

import { AdSlot } from "../billing/AdSlot";
import { Text } from "../ui/Text";
import { LaterResultRow, ResultRow, ROW_HEIGHT } from "./ResultRow";
import { FIRST_ROWS, type Results } from "./useResults";

const FOOTER = <AdSlot place="search" />;

/** Rows go by their place, not their note, so a keystroke draws only their words again. */
export const ResultList = memo(function ResultList({
  results,
  onOpen,
}: {
  results: Results;
  onOpen: () => void;
}): ReactElement {
  const { search, noteIds, hits } = results;
  const list = useRef<FlashListRef<string>>(null);
  const columnCount = useColumns(SIZE.wideColumn);
  const searched = JSON.stringify(search);
  // The list lays out every row that it is given, so it gets more only as it is scrolled.
  const [reach, setReach] = useState({ searched, rows: FIRST_ROWS });
  const rows = reach.searched === searched ? reach.rows : FIRST_ROWS;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searched]);

  return (
    <>
      <Text role="status" aria-live="polite" variant="detail" tone="muted" style={styles.count}>
        {t("common.notes", { count: noteIds.length })}
      </Text>
      <FlashList
        ref={list}
        data={noteIds.slice(0, rows)}
        numColumns={columnCount}
        contentContainerStyle={styles.list}
        drawDistance={ROW_HEIGHT}
        onEndReached={() => rows < noteIds.length && setReach({ searched, rows: rows * 8 })}
        onEndReachedThreshold={0.25}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={rows >= noteIds.length ? FOOTER : null}
        ListFooterComponentStyle={styles.footer}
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
  list: { paddingHorizontal: SPACE.sm },
  footer: { padding: SPACE.sm, paddingBottom: SPACE.lg },
});
