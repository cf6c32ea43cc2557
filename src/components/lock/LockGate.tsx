import { useEffect, useState, type ReactElement } from "react";
import { FingerPrintIcon } from "react-native-heroicons/outline";

import { passcodeDigits } from "@/domain/lock/passcode";
import { useAppSelector } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import { recogniseOwner } from "@/libs/biometrics";
import { isInFront } from "@/libs/foreground";
import { t } from "@/libs/i18n";
import { selectPasscodeHash } from "@/store/lock/passcode";

import { Button } from "../ui/Button";
import { IconKey } from "./Keypad";
import { PasscodePage } from "./PasscodePage";
import { PasscodeReset } from "./PasscodeReset";
import { usePasscodeEntry } from "./usePasscodeEntry";
import { useProofs } from "./useProofs";

interface Props {
  title: string;
  color?: string;
  onDone: (passed: boolean) => void;
}

/** Biometrics first, then the passcode. */
export function LockGate({ title, color, onDone }: Props): ReactElement {
  const hash = useAppSelector(selectPasscodeHash);
  const proofs = useProofs();
  const digits = hash ? passcodeDigits(hash) : 0;
  const { keys, problem } = usePasscodeEntry(digits, () => onDone(true));
  const [resetting, setResetting] = useState(false);
  const canAskDevice = (hash ? proofs?.biometrics : proofs?.deviceLock) ?? false;

  const askDevice = useStableCallback(async () => {
    if (await recogniseOwner({ orDeviceCode: !hash })) onDone(true);
  });

  useEffect(() => {
    if (canAskDevice && isInFront()) void askDevice();
  }, [canAskDevice, askDevice]);

  const corner = canAskDevice && <IconKey icon={FingerPrintIcon} label={t("lock.useBiometrics")} onPress={askDevice} />;
  const withoutPasscode = t(canAskDevice ? "lock.byDevice" : "lock.needsPasscode");

  return (
    <>
      <PasscodePage
        title={title}
        color={color}
        message={hash ? t("lock.enter") : withoutPasscode}
        problem={problem}
        keypad={hash ? { ...keys, digits, corner, disabled: keys.disabled || resetting } : undefined}
        onBack={() => onDone(false)}
      >
        {hash && <Button kind="plain" label={t("lock.forgot")} onPress={() => setResetting(true)} />}
        {!hash && canAskDevice && <Button icon={FingerPrintIcon} label={t("lock.open")} onPress={askDevice} />}
        {!hash && proofs && !canAskDevice && <Button label={t("lock.setup.title")} onPress={() => setResetting(true)} />}
      </PasscodePage>
      {resetting && proofs && (
        <PasscodeReset proofs={proofs} onDone={(saved) => (saved ? onDone(true) : setResetting(false))} />
      )}
    </>
  );
}
