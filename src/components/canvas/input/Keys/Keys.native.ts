import type { Pilot } from "../../camera/useCamera";

/** Shortcuts are for a browser. */
export const Keys = (_props: { pilot: Pilot; boardId: string }): null => null;
