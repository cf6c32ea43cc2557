import { FlashList } from "@shopify/flash-list";
import { sumBy } from "es-toolkit/math";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TrashIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { LIMITS } from "@/domain/limits";
import { hasExpired } from "@/domain/trash";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { useColumns } from "@/hooks/useColumns";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { useNow } from "@/hooks/useNow";
import { readTrash, type TrashItem } from "@/libs/database/trash";
import { t, titleOf } from "@/libs/i18n";
import { formatDate } from "@/libs/locale";
import { selectBoards } from "@/store/boards/selectors";
import { deleteForever, restoreFromTrash } from "@/store/trash/actions";
import { purgeTrashAt } from "@/store/trash/purge";

import { RailScreen } from "../navigation/RailScreen";
import { Banner } from "../ui/Banner";
import { Chip } from "../ui/Chip";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { ScrollableEmptyState } from "../ui/EmptyState";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { Text } from "../ui/Text";
import { RehomeSheet } from "./RehomeSheet";
import { TrashRow } from "./TrashRow";

function describeDeletion(items: readonly TrashItem[], allItems: readonly TrashItem[]): string {
  const [only] = items;
  const ids = new Set<string | undefined>(items.map(({ id }) => id));
  // Erasing a board also erases its separately listed notes.
  const erasedItems = allItems.filter(({ id, boardId }) => ids.has(id) || ids.has(boardId));
  const notes = t("common.notes", { count: sumBy(erasedItems, (item) => item.notes ?? 1) });
  if (only && items.length === 1) return t(`trash.confirm.${only.type}`, { name: titleOf(only), notes });
  return t("trash.confirm.all", { notes, count: items.filter(({ type }) => type === "boards").length });
}

export function TrashScreen(): ReactElement {
  const items = useLibraryQuery("trash", readTrash, ({ types }) => types.has("notes") || types.has("boards"));
  const boards = useAppSelector(selectBoards);
  const dispatch = useAppDispatch();
  const act = useAction();
  const now = useNow();
  const columnCount = useColumns();
  const [homeless, setHomeless] = useState<TrashItem>();
  const [doomed, setDoomed] = useState<TrashItem[]>();
  const expired = items?.filter(({ deletedAt }) => hasExpired(deletedAt, now)).length ?? 0;
  const keptFor = t("trash.keptFor", { days: LIMITS.trashDays });

  function restore(item: TrashItem): void {
    if (item.type === "notes" && !boards.some(({ id }) => id === item.boardId)) setHomeless(item);
    else void act(restoreFromTrash(item));
  }

  const header = (
    <View style={styles.header}>
      {expired > 0 ? (
        <Banner
          warning
          message={t("trash.expired.message", { count: expired, today: formatDate(now, { dateStyle: "long" }) })}
          action={{ label: t("trash.expired.action"), onPress: () => act(purgeTrashAt(now)) }}
        />
      ) : (
        <Text variant="detail" tone="muted">
          {keptFor}
        </Text>
      )}
    </View>
  );

  return (
    <RailScreen
      section="trash"
      action={Boolean(items?.length) && <Chip label={t("trash.emptyIt")} onPress={() => setDoomed(items)} />}
    >
      {items?.length === 0 ? (
        <ScrollableEmptyState icon={TrashIcon} color="sand" title={t("trash.empty")} message={keptFor} />
      ) : (
        <FlashList
          data={items}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={header}
          ListEmptyComponent={LoadingIndicator}
          renderItem={({ item }) => (
            <TrashRow item={item} now={now} onRestore={() => restore(item)} onErase={() => setDoomed([item])} />
          )}
        />
      )}
      {homeless && <RehomeSheet note={homeless} onClose={() => setHomeless(undefined)} />}
      {doomed && (
        <ConfirmDialog
          title={t("trash.confirm.title")}
          message={describeDeletion(doomed, items ?? [])}
          confirmLabel={t("trash.erase")}
          onConfirm={() => dispatch(deleteForever(doomed.map(({ id }) => id)))}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </RailScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xxl },
  header: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.md },
});
