import { createContext, use, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { Platform, View, type CellRendererProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import type { RowDrag } from "./useRowDrag";

const HOLD_MS = 300;

export const RowDragContext = createContext<RowDrag>(undefined as never);

/** A cell of the list. The cell itself moves, so that the lifted one can lie above its neighbours. */
export function SortableRow({ index, onLayout, children }: CellRendererProps<unknown>): ReactElement {
  const drag = use(RowDragContext);
  const [pitch, setPitch] = useState(1);
  const view = useRef<View>(null);
  const { lifted } = drag;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(HOLD_MS)
        .onStart(({ absoluteY }) => drag.lift(index, pitch, absoluteY))
        .onUpdate(({ absoluteY }) => drag.move(absoluteY))
        .onEnd((_event, completed) => void drag.drop(completed)),
    [drag, index, pitch]
  );

  const motion = useAnimatedStyle(() => {
    const row = lifted.get();
    if (!row) return { zIndex: 0, transform: [{ translateY: 0 }, { scale: 1 }] };
    if (row.from === index) return { zIndex: 1, transform: [{ translateY: row.shift }, { scale: 1.03 }] };
    const rows = Number(index >= row.to && index < row.from) - Number(index <= row.to && index > row.from);
    return { zIndex: 0, transform: [{ translateY: withTiming(rows * row.pitch, { duration: 140 }) }, { scale: 1 }] };
  });

  // A browser scrolls the list under a moving finger unless each move is refused.
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const element = view.current as unknown as HTMLElement;
    const refuse = (event: Event): void => (drag.isBusy() ? event.preventDefault() : undefined);
    element.addEventListener("touchmove", refuse, { passive: false });
    return () => element.removeEventListener("touchmove", refuse);
  }, [drag]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={motion} onLayout={onLayout}>
        <View ref={view} onLayout={({ nativeEvent }) => setPitch(nativeEvent.layout.height)}>
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
