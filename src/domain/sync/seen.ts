import { uniqBy } from "es-toolkit/array";

import { stampDevice, type Stamp, type Stamps } from "../records";

/**
 * The latest stamp of each device that a server copy has taken in. It tells a device whose reply was lost that its
 * change did arrive, even after others have written over it.
 */
export type Seen = readonly Stamp[];

const REMEMBERED_DEVICES = 20;

export const withSeen = (seen: Seen, stamps: Stamps): Seen =>
  uniqBy([...seen, ...Object.values(stamps)].sort().reverse(), stampDevice).slice(0, REMEMBERED_DEVICES);

export const hasSeen = (seen: Seen, stamp: Stamp): boolean =>
  seen.some((latest) => latest >= stamp && stampDevice(latest) === stampDevice(stamp));
