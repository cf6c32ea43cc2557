import { getDocumentAsync } from "expo-document-picker";

import type { LocalFile } from "./file";
import { fileFromAsset } from "./platform";

/** Opens the system's file picker, which copies nothing. Gives no file if the user cancels. */
export async function pickFiles({ multiple = false, types = ["*/*"] } = {}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple, type: types, copyToCacheDirectory: false, base64: false });
  return assets?.map(fileFromAsset) ?? [];
}
