import { createRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";

import { joinInPage, type FromJoinPage } from "@/libs/audio/joinBridge";
import type { JoinClips } from "@/libs/audio/types";

/** A phone's script engine can neither decode nor encode sound, so `host` is a hidden WebView while clips are joined. */
export function useClipJoiner(): { join: JoinClips; host: ReactNode } {
  const [host, setHost] = useState<ReactNode>(null);

  const join: JoinClips = async (clips, options) => {
    const { html } = await import("@/libs/audio/generated/joinPage");
    return joinInPage((onMessage) => {
      const view = createRef<WebView>();
      const fail = (): void => onMessage({ type: "failed" });
      setHost(
        <View aria-hidden style={styles.hidden}>
          <WebView
            ref={view}
            // The page loads nothing. It needs an origin only to start its worker.
            source={{ html, baseUrl: "https://localhost/" }}
            onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data) as FromJoinPage)}
            onError={fail}
            onRenderProcessGone={fail}
            onContentProcessDidTerminate={fail}
          />
        </View>
      );
      return { send: (message) => view.current?.postMessage(JSON.stringify(message)), close: () => setHost(null) };
    })(clips, options);
  };

  return { join, host };
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
