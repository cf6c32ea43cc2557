import type { PageLink } from "@/editor/PageLink";

export interface PageFrameProps {
  page: PageLink;
  /** False while the page waits, empty, for the next note. */
  shown: boolean;
  /** True while a sheet is open. An iframe takes focus asynchronously, and would otherwise take it from the sheet. */
  inert: boolean;
  /** True when the frame is shorter than its text. */
  scrolls: boolean;
}
