import { useEffect, type ReactElement } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { useStableCallback } from "@/hooks/useStableCallback";

import type { LayerProps } from "./props";

/** A portal and not a system modal, as iOS shows only one of those at a time. */
export function Layer({ label, onDismiss, children }: LayerProps): ReactElement {
  const onBack = useStableCallback(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", onBack);
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Portal>
      <View aria-modal aria-label={label} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
