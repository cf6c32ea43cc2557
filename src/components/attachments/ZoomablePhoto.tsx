import { Image } from "expo-image";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ZOOM = { tapped: 3, most: 10 };
const SWIPE_DISTANCE = 60;
const WHOLE = { x: 0, y: 0, scale: 1 };
/** Android ends the app rather than draw a bitmap of over 25 megapixels, so there a photo is decoded at twice the frame's size. */
const DOWNSCALED = Platform.OS === "android";

type Pose = typeof WHOLE;

interface Props {
  label: string;
  uri: string | null;
  onError: () => void;
  /** 1 for the next photo and -1 for the one before. */
  onSwipe: (step: number) => void;
}

/** A photo that zooms by pinch or double tap. A drag moves it while it is zoomed, and otherwise turns to another. */
export function ZoomablePhoto({ label, uri, onError, onSwipe }: Props): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const pose = useSharedValue(WHOLE);

  function inFrame({ x, y, scale }: Pose): Pose {
    "worklet";
    const { width, height } = frame.get();
    const slack = (scale - 1) / 2;
    return { x: clamp(x, -width * slack, width * slack), y: clamp(y, -height * slack, height * slack), scale };
  }

  /** Keeps what is at (x, y) in the frame where it is. */
  function zoomedAt(x: number, y: number, wanted: number): Pose {
    "worklet";
    const from = pose.get();
    const scale = clamp(wanted, 1, ZOOM.most);
    const kept = (point: number, offset: number): number => point - ((point - offset) * scale) / from.scale;
    return inFrame({ x: kept(x - frame.get().width / 2, from.x), y: kept(y - frame.get().height / 2, from.y), scale });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) =>
      pose.set(zoomedAt(focalX, focalY, pose.get().scale * scaleChange))
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(({ x, y }) =>
        pose.set(withTiming(pose.get().scale > 1 ? WHOLE : zoomedAt(x, y, ZOOM.tapped), { duration: 180 }))
      ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y, scale } = pose.get();
        pose.set(inFrame({ x: x + changeX, y: y + changeY, scale }));
      }),
    Gesture.Pan()
      .maxPointers(1)
      .onEnd(({ translationX }, completed) => {
        if (completed && pose.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
          scheduleOnRN(onSwipe, -Math.sign(translationX));
      })
  );

  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[styles.photo, moved]}>
          <Image
            source={uri}
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={DOWNSCALED}
            cachePolicy="none"
            onError={onError}
            style={[styles.photo, DOWNSCALED && styles.doubled]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  photo: { flex: 1, pointerEvents: "none" },
  doubled: { position: "absolute", inset: "-50%", transform: [{ scale: 0.5 }] },
});
