"worklet";

/** A locale's percentage format as plain data, because an `Intl.NumberFormat` cannot be passed to the UI thread. */
export interface PercentFormat {
  /** A formatted percentage with "#" in place of its number. */
  pattern: string;
  /** The locale's digits from 0 to 9. */
  digits: string[];
}

export function formatZoom(zoom: number, { pattern, digits }: PercentFormat): string {
  const percent = Math.max(1, Math.round(zoom * 100));
  const localizedNumber = Array.from(String(percent), (digit) => digits[Number(digit)]).join("");
  const label = pattern.replace("#", localizedNumber);
  return zoom < 0.0095 ? `<${label}` : label;
}
