import type { FocusOptions, HostMessage, PageMessage } from "./messages";

/** The iframe or WebView that holds the page. */
export interface PagePort {
  post(json: string): void;
  /** Hands the keyboard to the frame. */
  focus(): void;
}

/** The app's end of the talk with the editor's page. Until the page is ready, what is sent is dropped. */
export class PageLink {
  ready = false;
  private port: PagePort | null = null;
  private readonly listeners = new Set<(message: PageMessage) => void>();
  private readonly pings: (() => void)[] = [];

  /** `fontScale` is the system's text size, which a page cannot find out by itself. */
  constructor(readonly fontScale = 1) {}

  readonly connect = (port: PagePort | null): void => {
    this.port = port;
  };

  readonly receive = (json: string): void => {
    const message = JSON.parse(json) as PageMessage;
    if (message.type === "pong") this.pings.shift()?.();
    if (message.type === "ready") {
      this.ready = true;
      // A page that the system ended and loaded again will never answer what its forerunner was asked.
      for (const resolve of this.pings.splice(0)) resolve();
    }
    for (const listener of this.listeners) listener(message);
  };

  listen(listener: (message: PageMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  send(message: HostMessage): void {
    if (this.ready) this.port?.post(JSON.stringify(message));
  }

  focus(how: FocusOptions = {}): void {
    // Android raises the keyboard only for a page whose frame has the focus already.
    if (this.ready) this.port?.focus();
    this.send({ type: "focus", ...how });
  }

  /** Resolves once the page has acted on all that was sent, and all that it had to say has arrived. */
  settled(): Promise<void> {
    if (!this.ready || !this.port) return Promise.resolve();
    return new Promise((resolve) => {
      this.pings.push(resolve);
      this.send({ type: "ping" });
    });
  }
}
