import { useEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";

import { followPointers } from "./followPointers";
import type { GlassProps } from "./props";
import { useMouse } from "./useMouse";

export function Glass({ pilot, onSignal, ...props }: GlassProps): ReactElement {
  const glass = useRef<View>(null);
  useEffect(() => followPointers(glass.current as unknown as HTMLElement, pilot, onSignal), [pilot, onSignal]);
  useMouse(glass, pilot);
  return <View {...props} ref={glass} />;
}
