import { useRef, useState, type ReactElement } from "react";
import { Text } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useStableCallback } from "@/hooks/useStableCallback";

import type { LiveTextProps } from "./props";

export function LiveText({ text, style }: LiveTextProps): ReactElement {
  const element = useRef<Text>(null);
  const [first] = useState(() => text.get());
  const write = useStableCallback((words: string) => {
    const node = (element.current as unknown as HTMLElement | null)?.firstChild;
    if (node) node.nodeValue = words;
  });
  useAnimatedReaction(
    () => text.get(),
    (words) => scheduleOnRN(write, words)
  );
  return (
    <Text ref={element} style={style}>
      {first}
    </Text>
  );
}
