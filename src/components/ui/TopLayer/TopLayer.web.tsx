import type { CSSProperties, ReactElement } from "react";
import { createPortal } from "react-dom";

import type { TopLayerProps } from "./props";

/** react-native-web's Modal has a z-index of 9999. */
const OVERLAY_STYLE: CSSProperties = { position: "fixed", top: 0, left: 0, right: 0, zIndex: 10_000 };

export function TopLayer({ overlay, children }: TopLayerProps): ReactElement {
  return (
    <>
      {children}
      {createPortal(<div style={OVERLAY_STYLE}>{overlay}</div>, document.body)}
    </>
  );
}
