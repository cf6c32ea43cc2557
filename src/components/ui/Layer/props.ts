import type { ReactNode } from "react";

/** Something over the whole screen that keeps the focus, and that Escape or Android's Back dismisses. */
export interface LayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}
