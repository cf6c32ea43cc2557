import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

/** The dimmed ground behind a sheet or dialog. It takes a tap, and no focus. */
export function Scrim({ onPress }: { onPress?: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // A browser would follow the touch with a click on whatever the scrim then uncovers.
        event.preventDefault();
        onPress?.();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
    />
  );
}
