import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import { EDITOR_PAGE } from "@/editor/generated/page";

import type { PageFrameProps } from "./props";

const SOURCE = { html: EDITOR_PAGE };
// An address that the whitelist refuses is handed to the system's browser, so all pass it and are refused after it.
const EVERY_ORIGIN = ["*"];

export function PageFrame({ page, scrolls }: PageFrameProps): ReactElement {
  const webView = useRef<WebView>(null);
  const [generation, setGeneration] = useState(0);
  // The system may end a WebView's process at any time. The draft is on this side, so a new page just gets it again.
  const replace = (): void => setGeneration(generation + 1);

  useLayoutEffect(() => {
    page.connect({ post: (json) => webView.current?.postMessage(json), focus: () => webView.current?.requestFocus() });
    return () => page.connect(null);
  }, [page]);

  return (
    <WebView
      key={generation}
      ref={webView}
      source={SOURCE}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={({ nativeEvent }) => page.receive(nativeEvent.data)}
      onContentProcessDidTerminate={replace}
      onRenderProcessGone={replace}
      scrollEnabled={scrolls}
      nestedScrollEnabled={scrolls}
      textZoom={100}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      allowsLinkPreview={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      setSupportMultipleWindows={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: "transparent" },
});
