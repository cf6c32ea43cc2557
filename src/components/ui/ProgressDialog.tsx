import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { t } from "@/libs/i18n";

import { Dialog } from "./Dialog";

interface Props {
  title: string;
  message?: string;
  /** From 0 to 1, where it is known. */
  progress?: number;
  onCancel?: () => void;
}

export function ProgressDialog({ title, message, progress, onCancel }: Props): ReactElement {
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={() => onCancel?.()}
      actions={onCancel ? [{ label: t("common.cancel"), kind: "quiet", onPress: onCancel }] : []}
    >
      <View style={styles.bar}>
        <ProgressBar aria-label={title} indeterminate={progress === undefined} progress={progress} style={styles.bar} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
