import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { GlassProps } from "./props";
import { touchGesture } from "./touchGesture";

export function Glass({ pilot: { rig, view }, onSignal, ...props }: GlassProps): ReactElement {
  const gesture = useMemo(() => touchGesture(rig, view, onSignal), [rig, view, onSignal]);
  return (
    <GestureDetector gesture={gesture}>
      <View {...props} collapsable={false} />
    </GestureDetector>
  );
}
