import * as ImagePicker from "expo-image-picker";

import { Refusal } from "@/domain/refusal";

import type { LocalFile } from "../files/file";
import { fileFromAsset } from "../files/platform";

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 0.9,
  // JPEG in place of HEIC, which the user's other devices may not show.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function filesOf(picking: Promise<ImagePicker.ImagePickerResult>, failure: Refusal["key"]): Promise<LocalFile[]> {
  const { assets } = await picking.catch((cause: unknown) => Promise.reject(new Refusal(failure, {}, { cause })));
  return assets?.map((asset) => fileFromAsset({ ...asset, name: asset.fileName })) ?? [];
}

export const pickPhotos = ({ multiple }: { multiple: boolean }): Promise<LocalFile[]> =>
  filesOf(ImagePicker.launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: multiple }), "media.refused.notAPhoto");

export async function takePhoto(): Promise<LocalFile[]> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new Refusal("media.refused.cameraDenied");
  return filesOf(
    ImagePicker.launchCameraAsync({ ...OPTIONS, cameraType: ImagePicker.CameraType.back }),
    "media.refused.noCamera"
  );
}

/** Returns the photo of a `takePhoto` call during which Android destroyed the activity. */
export async function getPendingPhotos(): Promise<LocalFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? filesOf(Promise.resolve(result), "media.refused.noCamera") : [];
}
