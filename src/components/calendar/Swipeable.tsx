import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";

import { useStableCallback } from "@/hooks/useStableCallback";

const SLOP = 14;
const TURN_AFTER = 40;
const FADE_OVER = 240;

/** A page that follows a sideways swipe, and gives way to the next or the one before. */
export function Swipeable({ onTurn, children }: { onTurn: (pages: 1 | -1) => void; children: ReactNode }): ReactElement {
  const shift = useSharedValue(0);
  // `translationX` excludes all movement up to activation, which is most of a fast swipe.
  const startX = useSharedValue(0);
  const turn = useStableCallback(onTurn);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onBegin(({ absoluteX }) => startX.set(absoluteX))
        .onUpdate(({ translationX }) => shift.set(translationX))
        .onEnd(({ absoluteX, translationX }, completed) => {
          const deltaX = absoluteX - startX.get();
          const turned = completed && Math.abs(deltaX) > SLOP + TURN_AFTER;
          if (turned) turn(deltaX < 0 ? 1 : -1);
          shift.set(
            withSequence(withTiming(turned ? -translationX : translationX, { duration: 0 }), withTiming(0, { duration: 180 }))
          );
        }),
    [shift, startX, turn]
  );
  const motion = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(shift.get()) / FADE_OVER),
    transform: [{ translateX: shift.get() }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.window}>
        <Animated.View style={motion}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: "hidden" },
});
