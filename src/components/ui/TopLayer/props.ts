import type { ReactNode } from "react";

export interface TopLayerProps {
  /** Renders above `children` and above every `Layer` that they open. */
  overlay: ReactNode;
  children: ReactNode;
}
