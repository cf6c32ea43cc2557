// Runs as a worker: drawing a large photo would hold up the page for many frames.
import { fitted, type PhotoSize } from "./size";

async function scale(blob: Blob, size: PhotoSize): Promise<Blob> {
  const picture = await createImageBitmap(blob);
  const { width, height } = fitted(picture, size);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  // A JPEG would turn what is transparent black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(picture, 0, 0, width, height);
  return canvas.convertToBlob({ type: "image/jpeg", quality: size.quality });
}

self.onmessage = async ({ data }: MessageEvent<{ blob: Blob; size: PhotoSize }>) =>
  self.postMessage(await scale(data.blob, data.size).catch(String));
