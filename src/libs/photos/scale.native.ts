import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { fileFromBytes, type LocalFile } from "../files/file";
import { addressOf } from "../files/platform";
import { fitted, type PhotoSize } from "./size";

/** An upright JPEG of a picture, no larger than `size`. It rejects what cannot be decoded. */
export async function scaledPhoto(photo: LocalFile, size: PhotoSize): Promise<LocalFile> {
  const address = await addressOf(photo);
  const context = ImageManipulator.manipulate(address.uri);
  const resources: { release(): void }[] = [address, context];
  try {
    const whole = await context.renderAsync();
    resources.push(whole);
    const scaled = await context.resize(fitted(whole, size)).renderAsync();
    resources.push(scaled);
    const saved = new File((await scaled.saveAsync({ format: SaveFormat.JPEG, compress: size.quality })).uri);
    const bytes = await saved.bytes();
    saved.delete();
    return fileFromBytes(bytes, "scaled.jpg", "image/jpeg");
  } finally {
    // The garbage collector does not see how large a decoded picture is.
    for (const native of resources) native.release();
  }
}
