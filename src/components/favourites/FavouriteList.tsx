import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZE, SPACE } from "@/constants/theme";
import type { NoteFace } from "@/domain/notes/face";
import { useAction } from "@/hooks/store";
import { useColumns } from "@/hooks/useColumns";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { readFavourites } from "@/libs/database/favourites";
import { t, titleOf } from "@/libs/i18n";
import { removeFavourite } from "@/store/favourites/actions";

import { goToCanvas } from "../navigation/goBack";
import { ListedNote } from "../search/ListedNote";
import { SearchLink } from "../search/SearchField";
import { Button } from "../ui/Button";
import { ScrollableEmptyState } from "../ui/EmptyState";
import { PinIcon } from "../ui/icons";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { PLUS_CLEARANCE } from "../ui/PlusButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function Favourite({ face }: { face: NoteFace }): ReactElement {
  const act = useAction();
  return (
    <View style={styles.cell}>
      <ListedNote face={face} />
      <Touchable
        aria-label={t("search.favourites.unpin", { title: titleOf(face) })}
        onPress={() => act(removeFavourite(face))}
        style={styles.overPin}
      />
    </View>
  );
}

export function FavouriteList(): ReactElement {
  const columns = useColumns();
  const faces = useLibraryQuery("favourites", readFavourites, (commit) => commit.faces.size > 0 || commit.types.has("boards"));
  return (
    <>
      <SearchLink />
      {faces?.length === 0 ? (
        <ScrollableEmptyState
          icon={PinIcon}
          color="coral"
          title={t("search.favourites.empty.title")}
          message={t("search.favourites.empty.message")}
        >
          <Button label={t("common.goToNotes")} onPress={goToCanvas} />
        </ScrollableEmptyState>
      ) : (
        <FlashList
          data={faces}
          numColumns={columns}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text variant="detail" tone="muted" style={styles.count}>
              {faces && t("search.favourites.count", { count: faces.length })}
            </Text>
          }
          ListEmptyComponent={LoadingIndicator}
          renderItem={({ item }) => <Favourite face={item} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  list: { paddingHorizontal: SPACE.sm, paddingBottom: PLUS_CLEARANCE },
  count: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  overPin: { position: "absolute", top: 0, right: 0, width: SIZE.target, height: SIZE.target },
});
