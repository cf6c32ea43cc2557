import { clamp } from "es-toolkit/math";

/** How many of each unit make the size of ordinary text. */
const ORDINARY: Record<string, number> = { pt: 12, px: 16, em: 1, rem: 1, "%": 100 };

/** A CSS font size as a multiple of the note's own, kept to what can be read and fits. Anything unclear is 1. */
export function relativeSize(size: string): number {
  const [, amount, unit = ""] = /^([\d.]+)(pt|px|r?em|%)$/.exec(size) ?? [];
  return clamp(Number(amount) / (ORDINARY[unit] ?? NaN) || 1, 0.8, 2);
}
