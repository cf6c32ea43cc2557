import { markupOf } from "@/domain/transfer/picture/svg";
import { fileFromBlob } from "@/libs/files/blobFile";

import type { Rasteriser } from "./props";

const pngOf: Rasteriser["pngOf"] = async (svg) => {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([markupOf(svg)], { type: "image/svg+xml" }));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  return fileFromBlob(await canvas.convertToBlob(), "");
};

export const useRasteriser = (): Rasteriser => ({ pngOf, stage: null });
