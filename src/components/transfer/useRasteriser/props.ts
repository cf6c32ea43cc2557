import type { ReactElement } from "react";

import type { SvgElement } from "@/domain/transfer/picture/svg";
import type { LocalFile } from "@/libs/files/file";

export interface Rasteriser {
  /** A PNG with as many pixels as the picture's width and height say. */
  pngOf(svg: SvgElement): Promise<LocalFile>;
  /** Must be mounted meanwhile. */
  stage: ReactElement | null;
}
