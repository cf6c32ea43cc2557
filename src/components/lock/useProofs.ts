import { useEffect, useState } from "react";

import { useAppSelector } from "@/hooks/store";
import { hasBiometrics, hasDeviceLock } from "@/libs/biometrics";
import { selectAccount } from "@/store/account/slice";

/** The ways besides the passcode in which the owner can show who they are. */
export interface Proofs {
  biometrics: boolean;
  deviceLock: boolean;
  account: boolean;
}

/** Undefined until the device has answered. */
export function useProofs(): Proofs | undefined {
  const account = Boolean(useAppSelector(selectAccount));
  const [device, setDevice] = useState<[boolean, boolean]>();
  useEffect(() => void Promise.all([hasBiometrics(), hasDeviceLock()]).then(setDevice), []);
  return device && { biometrics: device[0], deviceLock: device[1], account };
}
