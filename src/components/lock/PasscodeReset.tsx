import { useState, type ReactElement } from "react";

import { useAppSelector } from "@/hooks/store";
import { recogniseOwner } from "@/libs/biometrics";
import { t } from "@/libs/i18n";
import { selectPasscodeHash } from "@/store/lock/passcode";

import { ConfirmByCode } from "../account/ConfirmByCode";
import type { ButtonProps } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { PasscodeSetup } from "./PasscodeSetup";
import type { Proofs } from "./useProofs";

/** A new passcode for someone who cannot give the old one, once they have shown in another way who they are. */
export function PasscodeReset({ proofs, onDone }: { proofs: Proofs; onDone: (saved: boolean) => void }): ReactElement {
  const hasPasscode = useAppSelector(selectPasscodeHash) !== null;
  const canProve = proofs.biometrics || proofs.account;
  const [stage, setStage] = useState<"asking" | "code" | "proven">(hasPasscode || canProve ? "asking" : "proven");
  const cancel = (): void => onDone(false);

  if (stage === "proven") return <PasscodeSetup onDone={onDone} />;
  if (stage === "code") return <ConfirmByCode onConfirmed={() => setStage("proven")} onClose={cancel} />;

  const byBiometrics = async (): Promise<void> =>
    setStage((await recogniseOwner({ orDeviceCode: false })) ? "proven" : "asking");
  const actions: ButtonProps[] = [{ label: t(canProve ? "common.cancel" : "common.close"), kind: "quiet", onPress: cancel }];
  if (proofs.account)
    actions.push({
      label: t("lock.reset.byCode"),
      kind: proofs.biometrics ? "quiet" : "accent",
      onPress: () => setStage("code"),
    });
  if (proofs.biometrics) actions.push({ label: t("lock.useBiometrics"), onPress: byBiometrics });

  return (
    <Dialog
      title={t("lock.reset.title")}
      message={t(canProve ? "lock.reset.how" : "lock.reset.impossible")}
      actions={actions}
      onDismiss={cancel}
    />
  );
}
