import { useLayoutEffect, useReducer, useState } from "react";
import type { TextInputProps } from "react-native";

type Controlled = Pick<TextInputProps, "value" | "onChangeText">;

/**
 * react-native-web's TextInput restores its last selection in a passive effect, which would move the caret before a key
 * typed right after an `autoFocus` mount. A synchronous render runs that effect before any key can arrive.
 */
function useFlushMountEffects(autoFocus: boolean | undefined): void {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useLayoutEffect(() => {
    if (autoFocus) forceRender();
  }, [autoFocus]);
}

/**
 * On a phone a sheet or dialog is a portal, which hands on its owner's `value` one render late. The input would put the
 * old text back meanwhile, losing the caret and the word being composed, so it shows what was typed for that one render.
 */
export function useTypedText({ value, onChangeText, autoFocus }: Controlled & { autoFocus?: boolean }): Controlled {
  useFlushMountEffects(autoFocus);
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It joins the render that the portal asks for.
  useLayoutEffect(() => setTyped(undefined), [typed]);
  return {
    value: typed ?? value,
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}
