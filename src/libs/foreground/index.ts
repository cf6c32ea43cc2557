import { AppState } from "react-native";

export const isInFront = (): boolean => AppState.currentState === "active";

function onState(wanted: string, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => state === wanted && listener());
  return () => subscription.remove();
}

export const onEnterFront = (listener: () => void): (() => void) => onState("active", listener);

/** The app went to the background, or its tab was hidden or is closing. */
export const onLeaveFront = (listener: () => void): (() => void) => onState("background", listener);
