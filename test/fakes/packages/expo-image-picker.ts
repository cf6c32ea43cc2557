import { vi } from "vitest";

export const CameraType = { back: "back" };
export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: "compatible" };

export const requestCameraPermissionsAsync = vi.fn(async () => ({ granted: true }));
export const launchCameraAsync = vi.fn(async () => ({ canceled: true, assets: null }));
export const launchImageLibraryAsync = vi.fn(async () => ({ canceled: true, assets: null }));
export const getPendingResultAsync = vi.fn(async () => null);
