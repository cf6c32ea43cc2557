import type { EaselAction, Pen } from "@/domain/drawing/easel";

/** An unseen sheet that fills its parent, and reports every touch from its very first point. */
export interface TouchSurfaceProps {
  pen: Pen;
  onAction: (action: EaselAction) => void;
}
