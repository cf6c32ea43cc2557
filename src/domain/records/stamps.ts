/** A hybrid logical clock reading, "<time in base 36>-<device id>". Later stamps sort later as plain text. */
export type Stamp = string;

/** A stamp for each group of a record. A tombstone has the group `ERASED`, and that of a locked note also has `ERASED_LOCKED`. */
export type Stamps = Record<string, Stamp>;

export const ERASED = "erased";
export const ERASED_LOCKED = "erasedLocked";

/** An optional stamp of a note, with no fields: when content outside its text was last added to it. */
export const PARTS = "parts";

export interface Author {
  deviceId: string;
  now: number;
}

const TIME_DIGITS = 10;

export const stampTime = (stamp: Stamp): number => parseInt(stamp.slice(0, TIME_DIGITS), 36);

export const stampDevice = (stamp: Stamp): string => stamp.slice(TIME_DIGITS + 1);

/** The device's time, raised above every stamp of the copy being changed, so that an edit beats what it has seen. */
export function nextStamp(seen: Stamps, { deviceId, now }: Author): Stamp {
  const time = Math.max(0, Math.floor(now), ...Object.values(seen).map((stamp) => stampTime(stamp) + 1));
  return `${time.toString(36).padStart(TIME_DIGITS, "0")}-${deviceId}`;
}
