import { FlashList } from "@shopify/flash-list";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ClockIcon } from "react-native-heroicons/outline";

import { SIZE, SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/store";
import { useColumns } from "@/hooks/useColumns";
import { useFace } from "@/hooks/useFace";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { readVersionList } from "@/libs/database/versions";
import { t, titleOf } from "@/libs/i18n";
import { completeHistory } from "@/store/history/actions";

import { Screen } from "../navigation/Screen";
import { Banner } from "../ui/Banner";
import { ScrollableEmptyState } from "../ui/EmptyState";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { Text } from "../ui/Text";
import { VersionRow } from "./VersionRow";
import { VersionSheet } from "./VersionSheet";

/** A note's versions, newest first. Given `conflictId`, it opens on that copy. */
export function HistoryScreen({ noteId, conflictId }: { noteId: string; conflictId?: string }): ReactElement {
  const face = useFace(noteId);
  const versions = useLibraryQuery(
    `versions/${noteId}`,
    (reader) => readVersionList(reader, noteId),
    ({ types }) => types.has("versions")
  );
  const [openId, setOpenId] = useState(conflictId);
  const act = useAction();
  const columnCount = useColumns(SIZE.wideColumn);
  const open = versions?.find(({ id }) => id === openId);
  const loserId = face?.conflictVersionId ?? conflictId;

  useEffect(() => void act(completeHistory(noteId)), [act, noteId]);

  const header = face && versions && (
    <View style={styles.header}>
      {loserId !== undefined && !versions.some(({ id }) => id === loserId) && (
        <Banner message={t("history.conflict.notHere")} />
      )}
      <Text variant="detail" tone="muted" numberOfLines={2}>
        {t("history.count", { count: versions.length, name: titleOf(face) })}
      </Text>
    </View>
  );

  return (
    <Screen title={t("history.title")} scroll={false} maxWidth={SIZE.wideColumn}>
      {face === null || versions?.length === 0 ? (
        <ScrollableEmptyState
          icon={ClockIcon}
          title={t("history.empty")}
          message={t(face === null ? "common.noteGone" : "history.emptyHint")}
        />
      ) : (
        <FlashList
          data={versions}
          numColumns={columnCount}
          extraData={loserId}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={header}
          ListEmptyComponent={LoadingIndicator}
          renderItem={({ item, index }) => (
            <VersionRow
              version={item}
              mark={item.id === loserId ? t("history.conflict.label") : index === 0 ? t("history.latest") : undefined}
              onPress={() => setOpenId(item.id)}
            />
          )}
        />
      )}
      {face && open && (
        <VersionSheet
          noteId={noteId}
          version={open}
          lostConflict={open.id === conflictId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xxl },
  header: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.md, gap: SPACE.md },
});
