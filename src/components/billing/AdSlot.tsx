import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { useAppSelector, useServices } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import { selectAccount, selectAdFree } from "@/store/account/slice";

import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** One of Corkbell's own promotions. It waits until `adFree` is known, so a buyer never sees it flash by. */
export function AdSlot({ place }: { place: "boards" | "search" }): ReactElement | null {
  const palette = usePalette();
  const { cloud } = useServices();
  const account = useAppSelector(selectAccount);
  const adFree = useAppSelector(selectAdFree);
  if (adFree !== false) return null;

  const forSync = place === "search" && cloud && !account;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(forSync ? "/sign-in" : "/settings/upgrade")}
      style={[styles.slot, { borderColor: palette.line }]}
    >
      <Text variant="detail" tone="muted">
        {t("billing.ad")}
      </Text>
      <Text variant="small">{t(forSync ? "billing.promotions.sync" : "billing.promotions.upgrade")}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { paddingVertical: SPACE.md, paddingHorizontal: 14, borderRadius: RADIUS.bar, borderWidth: 1 },
});
