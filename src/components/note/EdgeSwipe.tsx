import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SPACE } from "@/constants/theme";

import { goBack } from "../navigation/goBack";

const FAR_ENOUGH = 60;

/** The swipe from the left edge that goes back on iOS. The navigator's own cannot be reached under the editor. */
export function EdgeSwipe(): ReactElement {
  const [swipe] = useState(() =>
    Gesture.Pan()
      .runOnJS(true)
      .onEnd(({ translationX }) => translationX > FAR_ENOUGH && goBack())
  );
  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.edge} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: SPACE.md },
});
