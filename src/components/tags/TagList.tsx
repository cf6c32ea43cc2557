import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TagIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { tagsLike } from "@/domain/tags/tags";
import { useColumns } from "@/hooks/useColumns";
import type { CountedTag } from "@/libs/database/tags";
import { t } from "@/libs/i18n";

import { goToCanvas } from "../navigation/goBack";
import { SearchField } from "../search/SearchField";
import { Button } from "../ui/Button";
import { ScrollableEmptyState } from "../ui/EmptyState";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { PLUS_CLEARANCE } from "../ui/PlusButton";
import { Text } from "../ui/Text";
import { TagMenu } from "./TagMenu";
import { TagRow } from "./TagRow";
import { useCountedTags } from "./useTags";

export function TagList(): ReactElement {
  const tags = useCountedTags();
  const columns = useColumns();
  const [typed, setTyped] = useState("");
  const [menuFor, setMenuFor] = useState<CountedTag>();

  if (!tags) return <LoadingIndicator />;
  if (tags.length === 0) {
    return (
      <ScrollableEmptyState icon={TagIcon} color="mint" title={t("tags.empty.title")} message={t("tags.empty.message")}>
        <Button label={t("common.goToNotes")} onPress={goToCanvas} />
      </ScrollableEmptyState>
    );
  }
  return (
    <>
      <SearchField label={t("tags.find")} value={typed} onChangeText={setTyped} style={styles.field} />
      {/* Rows go by their place, not their id, so that the Tab key follows the order on screen after a change. */}
      <FlashList
        data={tagsLike(tags, typed)}
        numColumns={columns}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<Text tone="muted">{t("tags.noneLike")}</Text>}
        renderItem={({ item }) => <TagRow tag={item} onMenu={() => setMenuFor(item)} />}
      />
      {menuFor && (
        <TagMenu tag={menuFor} others={tags.filter(({ id }) => id !== menuFor.id)} onClose={() => setMenuFor(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, marginBottom: SPACE.xs },
  list: { paddingHorizontal: SPACE.md, paddingBottom: PLUS_CLEARANCE },
});
