import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SIZE } from "@/constants/theme";
import { useAppSelector } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import { selectAccount } from "@/store/account/slice";
import { selectSyncState } from "@/store/sync/slice";

import { Icon } from "../ui/icons";
import { Touchable } from "../ui/Touchable";
import { SYNC_LOOKS } from "./syncLooks";

/** The state of sync as a small icon in the canvas's top bar. Signed out, there is none. */
export function SyncMark(): ReactElement | null {
  const account = useAppSelector(selectAccount);
  const state = useAppSelector(selectSyncState);
  const palette = usePalette();
  if (!account) return null;

  return (
    <Touchable
      aria-label={t("sync.mark", { state: t(`sync.state.${state}`) })}
      onPress={() => router.navigate("/settings/sync")}
      style={styles.mark}
    >
      <Icon glyph={SYNC_LOOKS[state].icon} size={18} color={state === "troubled" ? palette.danger : palette.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: { width: SIZE.target, height: SIZE.target, alignItems: "center", justifyContent: "center" },
});
