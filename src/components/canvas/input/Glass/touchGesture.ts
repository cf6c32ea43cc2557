import { Gesture, type GestureTouchEvent, type ManualGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { Viewport } from "@/domain/canvas/camera";
import type { TouchInput } from "@/domain/canvas/touch";

import { feed, type Rig } from "../../camera/rig";
import type { SignalListener } from "../useHandling";

/** Hands every touch to the rig, on the UI thread. The library's own pan and pinch lose the start of a move. */
export function touchGesture(rig: Rig, view: Viewport, onSignal: SignalListener): ManualGesture {
  const take = (kind: TouchInput["kind"], { allTouches, changedTouches }: GestureTouchEvent): number => {
    "worklet";
    // Android still lists a finger that has just lifted.
    const fingers = allTouches.filter(({ id }) => kind !== "up" || !changedTouches.some((lifted) => lifted.id === id));
    const signal = feed(rig, view, kind, fingers);
    if (signal) scheduleOnRN(onSignal, signal);
    return fingers.length;
  };
  return Gesture.Manual()
    .onTouchesDown((event) => void take("down", event))
    .onTouchesMove((event) => void take("move", event))
    .onTouchesUp((event, gesture) => {
      if (take("up", event) === 0) gesture.end();
    })
    .onTouchesCancelled((event) => void take("cancel", event));
}
