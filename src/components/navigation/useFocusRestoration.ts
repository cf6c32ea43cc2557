import { useEffect, useLayoutEffect, useRef } from "react";
import { Platform } from "react-native";

/** In a browser, returns the keyboard focus to the button that had it when `isShown` last became false. */
export function useFocusRestoration(isShown: boolean): void {
  const focusedButton = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (Platform.OS === "web" && !isShown) focusedButton.current = document.querySelector("button:focus-visible");
  }, [isShown]);

  useEffect(() => {
    if (isShown) focusedButton.current?.focus({ preventScroll: true });
  }, [isShown]);
}
