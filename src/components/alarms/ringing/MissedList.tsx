import type { ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACE } from "@/constants/theme";
import type { Delivery } from "@/domain/alarms/ledger";
import { useAction } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { t } from "@/libs/i18n";
import { formatDay } from "@/libs/locale";
import { answerRing, settle } from "@/store/alarms/answer";

import { Chip } from "../../ui/Chip";
import { Text } from "../../ui/Text";
import { AlarmRow } from "../AlarmRow";
import { useWithFaces } from "../useAlarms";

/** The alarms that came while the app was closed, and were not acted on. */
export function MissedList({ missed }: { missed: readonly Delivery[] }): ReactElement {
  const act = useAction();
  const now = useNow();
  const rows = useWithFaces(missed, ({ noteId }) => noteId);
  const maxHeight = useWindowDimensions().height * 0.45;

  return (
    <View role="region" aria-label={t("alarms.missed.title")}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading">
          {t("alarms.missed.title")}
        </Text>
        <Chip label={t("alarms.missed.dismiss")} onPress={() => act(settle(missed))} />
      </View>
      <FlatList
        data={rows}
        style={{ maxHeight }}
        renderItem={({ item: { face, ...delivery } }) => (
          <AlarmRow
            face={face}
            at={delivery.at}
            detail={formatDay(delivery.at, now)}
            onPress={() => act(answerRing(delivery, "open"))}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
