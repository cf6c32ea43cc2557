import type { ReactElement } from "react";
import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

/** The platform's own spinner, which animates without using the JavaScript thread. */
export function Spinner(props: ActivityIndicatorProps): ReactElement {
  return <ActivityIndicator color={usePalette().accent} {...props} />;
}
