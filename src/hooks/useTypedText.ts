import { useLayoutEffect, useState } from "react";
import type { TextInputProps } from "react-native";

type Controlled = Pick<TextInputProps, "value" | "onChangeText">;

/**
 * On a phone a sheet or dialog is a portal, which hands on its owner's `value` one render late. The input would put the
 * old text back meanwhile, losing the caret and the word being composed, so it shows what was typed for that one render.
 */
export function useTypedText({ value, onChangeText }: Controlled): Controlled {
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
