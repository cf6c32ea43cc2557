export interface PhotoSize {
  /** An area and not a side, so that a long screenshot or a panorama stays legible. */
  pixels: number;
  /** From 0 to 1. */
  quality: number;
}

export const PHOTO_SIZES = {
  thumbnail: { pixels: 120_000, quality: 0.6 },
  background: { pixels: 3_000_000, quality: 0.8 },
  /** Enough for the small print of a whole page. */
  reading: { pixels: 6_000_000, quality: 0.92 },
} satisfies Record<string, PhotoSize>;

interface Dimensions {
  width: number;
  height: number;
}

export function fitted({ width, height }: Dimensions, { pixels }: PhotoSize): Dimensions {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
