import { blobOf, fileFromBlob } from "../files/blobFile";
import type { LocalFile } from "../files/file";
import type { PhotoSize } from "./size";

/** An upright JPEG of a picture, no larger than `size`. It rejects what cannot be decoded. */
export async function scaledPhoto(photo: LocalFile, size: PhotoSize): Promise<LocalFile> {
  const blob = await blobOf(photo);
  const worker = new Worker(new URL("./scaleWorker", window.location.href));
  const scaled = await new Promise<Blob>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Blob | string>) =>
      data instanceof Blob ? resolve(data) : reject(new Error(data));
    worker.onerror = reject;
    worker.postMessage({ blob, size });
  }).finally(() => worker.terminate());
  return fileFromBlob(scaled, "scaled.jpg");
}
