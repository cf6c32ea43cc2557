export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

/** What the device has set up, and what the person holding it can give: "face", "deviceCode" or nothing. */
export const device = { level: SecurityLevel.NONE, holderHas: undefined };

export const getEnrolledLevelAsync = async () => device.level;

export async function authenticateAsync({ promptMessage, disableDeviceFallback }) {
  if (promptMessage === "") throw new Error("`options.promptMessage` must be a non-empty string.");
  const byFace = device.holderHas === "face" && device.level > SecurityLevel.SECRET;
  const byCode = device.holderHas === "deviceCode" && device.level > SecurityLevel.NONE && !disableDeviceFallback;
  return byFace || byCode ? { success: true } : { success: false, error: "authentication_failed" };
}
