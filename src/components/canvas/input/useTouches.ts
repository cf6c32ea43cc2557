import { useMemo } from "react";
import { Gesture, type GestureTouchEvent, type ManualGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { Signal, TouchInput } from "@/domain/canvas/touch";

import { feed } from "../camera/rig";
import type { Pilot } from "../camera/useCamera";

/** Hands every touch to the rig, on the UI thread. The library's own pan and pinch lose the start of a move. */
export function useTouches({ rig, view }: Pilot, onSignal: (signal: Signal) => void): ManualGesture {
  return useMemo(() => {
    const take = (kind: TouchInput["kind"], { allTouches, changedTouches }: GestureTouchEvent): number => {
      "worklet";
      const fingers = allTouches
        .filter(({ id }) => kind !== "up" || !changedTouches.some((lifted) => lifted.id === id))
        .sort((a, b) => a.id - b.id);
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
  }, [rig, view, onSignal]);
}
