import type { HostMessage, PageMessage } from "../messages";

const { ReactNativeWebView: webView } = window as { ReactNativeWebView?: { postMessage(json: string): void } };

/** The last message of each type. */
const told = new Map<PageMessage["type"], string>();

export function tell(message: PageMessage): void {
  const json = JSON.stringify(message);
  told.set(message.type, json);
  if (webView) webView.postMessage(json);
  else parent.postMessage(json, "*");
}

/** For state, which the app needs only when it has changed. */
export function tellIfChanged(message: PageMessage): void {
  if (told.get(message.type) !== JSON.stringify(message)) tell(message);
}

export const forgetTold = (): void => told.clear();

export function listen(listener: (message: HostMessage) => void): void {
  // Android's WebView fires the event at the document, where only a capturing listener on the window hears it.
  window.addEventListener(
    "message",
    ({ source, data }: MessageEvent<string>) => {
      if (webView || source === parent) listener(JSON.parse(data) as HostMessage);
    },
    { capture: true }
  );
}
