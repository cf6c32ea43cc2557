import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { t } from "../i18n";

export const hasBiometrics = async (): Promise<boolean> => (await getEnrolledLevelAsync()) > SecurityLevel.SECRET;

/** Whether the device has any lock of its own, be it only a code. */
export const hasDeviceLock = async (): Promise<boolean> => (await getEnrolledLevelAsync()) > SecurityLevel.NONE;

/** Asks for a face or finger. The device's own code counts too where Corkbell has no passcode to fall back on. */
export async function recogniseOwner({ orDeviceCode }: { orDeviceCode: boolean }): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: t("lock.prompt"),
    cancelLabel: t("common.cancel"),
    disableDeviceFallback: !orDeviceCode,
  });
  return success;
}
