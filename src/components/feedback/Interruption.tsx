import { reloadAppAsync } from "expo";
import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ExclamationTriangleIcon, WindowIcon } from "react-native-heroicons/outline";
import { SafeAreaView } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/usePalette";
import type { StorageFaultKind } from "@/libs/database";
import { t } from "@/libs/i18n";
import { askOtherTabToLeave } from "@/libs/tabLock";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

/** A whole screen that stands in for the app while it cannot run. */
function Interruption(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView role="main" style={{ backgroundColor: usePalette().ground }} contentContainerStyle={styles.content}>
      <SafeAreaView style={styles.content}>
        <EmptyState {...props} />
      </SafeAreaView>
    </ScrollView>
  );
}

export function RecoveryScreen({ fault }: { fault: StorageFaultKind | "crashed" }): ReactElement {
  return (
    <Interruption
      icon={ExclamationTriangleIcon}
      color="apricot"
      title={t(`storage.${fault}.title`)}
      message={t(`storage.${fault}.message`)}
    >
      <Button label={t("common.tryAgain")} onPress={() => reloadAppAsync()} style={styles.button} />
    </Interruption>
  );
}

export function OtherTabScreen(): ReactElement {
  return (
    <Interruption icon={WindowIcon} title={t("storage.otherTab.title")} message={t("storage.otherTab.message")}>
      <Button label={t("storage.otherTab.useHere")} onPress={askOtherTabToLeave} style={styles.button} />
    </Interruption>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  button: { minWidth: 200 },
});
