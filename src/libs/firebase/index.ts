export type { Cloud } from "./connect";

export type Firebase = typeof import("./sdk");

/** The only way to Firebase's code, so that it is one chunk that a device with no account never loads. */
export const loadFirebase = (): Promise<Firebase> => import("./sdk");
