import { FlashList } from "@shopify/flash-list";
import { useEffect, useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { MapPinIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { LIMITS } from "@/domain/limits";
import { listPlaces } from "@/domain/places/list";
import { useAction, useAppSelector } from "@/hooks/store";
import { useColumns } from "@/hooks/useColumns";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { t } from "@/libs/i18n";
import { refreshPosition } from "@/store/places/locate";
import { selectPlaces } from "@/store/places/slice";

import { NotificationBanner } from "../alarms/NotificationBanner";
import { goToCanvas } from "../navigation/goBack";
import { RailScreen } from "../navigation/RailScreen";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { LoadingIndicator } from "../ui/LoadingIndicator";
import { Text } from "../ui/Text";
import { AccessBanner } from "./AccessBanner";
import { PlaceRow } from "./PlaceRow";
import { SavedPlaces } from "./SavedPlaces";

export function PlacesScreen(): ReactElement {
  const act = useAction();
  const columnCount = useColumns();
  const { position, circles, waiting } = useAppSelector(selectPlaces);
  const reminders = useLibraryQuery(
    "places",
    (reader) => reader.onLiveNotes("locationReminders"),
    ({ faces, types }) => faces.size > 0 || types.has("boards")
  );
  const rows = useMemo(
    () =>
      reminders &&
      listPlaces(
        reminders.map(({ face }) => face),
        position
      ),
    [reminders, position]
  );

  useEffect(() => void act(refreshPosition()), [act]);

  const header = (
    <View style={styles.header}>
      {circles > 0 && <AccessBanner />}
      {circles > 0 && <NotificationBanner />}
      <SavedPlaces />
      {waiting.length > 0 && (
        <Text variant="detail" tone="muted">
          {t("places.list.waiting", { max: LIMITS.watchedRegions })}
        </Text>
      )}
    </View>
  );

  return (
    <RailScreen section="places">
      {rows?.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.list, styles.empty]}>
          {header}
          <EmptyState icon={MapPinIcon} color="mint" title={t("places.list.empty")} message={t("places.list.emptyHint")}>
            <Button label={t("common.goToNotes")} onPress={goToCanvas} />
          </EmptyState>
        </ScrollView>
      ) : (
        <FlashList
          data={rows}
          numColumns={columnCount}
          keyExtractor={({ face, place }) => (place ?? face).id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={header}
          ListEmptyComponent={LoadingIndicator}
          renderItem={({ item }) => <PlaceRow {...item} />}
        />
      )}
    </RailScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xxl },
  empty: { flexGrow: 1 },
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.md },
});
