import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import { openFolder } from "../files/folder";
import { createMediaStore, type MediaStore } from "./mediaStore";

export const deviceMedia = (): MediaStore =>
  createMediaStore(openFolder("document", "media"), (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes));
