import { useLayoutEffect, useRef, type ReactElement } from "react";

import { EDITOR_PAGE } from "@/editor/generated/page";
import { t } from "@/libs/i18n";

import type { PageFrameProps } from "./props";

// A frame whose colour scheme differs from its page's gets an opaque ground.
const STYLE = { width: "100%", height: "100%", border: 0, outline: 0, colorScheme: "light" };

/** The sandbox gives the page an origin of its own, so nothing in it can reach the library. */
export function PageFrame({ page, shown, inert }: PageFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const hear = ({ source, data }: MessageEvent<string>): void => {
      if (source === frame.current?.contentWindow) page.receive(data);
    };
    window.addEventListener("message", hear);
    page.connect({
      post: (json) => frame.current?.contentWindow?.postMessage(json, "*"),
      focus: () => frame.current?.contentWindow?.focus(),
    });
    return () => {
      window.removeEventListener("message", hear);
      page.connect(null);
    };
  }, [page]);

  useLayoutEffect(() => {
    if (!shown && document.activeElement === frame.current) frame.current?.blur();
  }, [shown]);

  return (
    <iframe
      ref={frame}
      title={t("editor.text")}
      sandbox="allow-scripts"
      srcDoc={EDITOR_PAGE}
      inert={inert}
      tabIndex={shown ? 0 : -1}
      style={STYLE}
    />
  );
}
