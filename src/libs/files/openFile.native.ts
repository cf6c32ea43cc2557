import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

import type { LocalFile } from "./file";
import { getShareableUri, handOverFile } from "./platform";

const GRANT_READ_PERMISSION = 1;

/** Shows a file in the app that the user has for its kind. On iOS the share sheet is the way to both previews and apps. */
export async function openFile(file: LocalFile): Promise<void> {
  if (Platform.OS !== "android") return handOverFile(file);
  const data = new File(await getShareableUri(file)).contentUri;
  // With no app that shows it, the file can still be sent on.
  await startActivityAsync("android.intent.action.VIEW", { data, type: file.mime, flags: GRANT_READ_PERMISSION }).catch(() =>
    handOverFile(file)
  );
}
