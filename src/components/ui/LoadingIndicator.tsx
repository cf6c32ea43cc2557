import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";
import { t } from "@/libs/i18n";

import { Spinner } from "./Spinner";

const DELAY_MS = 600;

/** A spinner for a read that is queued behind a long write. It appears after `DELAY_MS`, so that a fast read shows none. */
export function LoadingIndicator(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? <Spinner aria-label={t("common.loading")} style={styles.indicator} /> : null;
}

const styles = StyleSheet.create({
  indicator: { padding: SPACE.xxl },
});
