import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LIMITS } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";
import { useAppDispatch } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { savePasscode } from "@/store/lock/passcode";

import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { PasscodePage } from "./PasscodePage";
import { useProofs } from "./useProofs";

const { min, max } = LIMITS.passcodeDigits;

/** Asks for a new passcode twice, and saves it. */
export function PasscodeSetup({ onDone }: { onDone: (saved: boolean) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const proofs = useProofs();
  const [first, setFirst] = useState<string>();
  const [typed, setTyped] = useState("");

  const { submit, busy, error, clearError } = useSubmit(async (again: string) => {
    try {
      if (again !== first) throw new Refusal("lock.setup.mismatch");
      await dispatch(savePasscode(again));
      onDone(true);
    } finally {
      setFirst(undefined);
      setTyped("");
    }
  });

  function type(next: string): void {
    clearError();
    setTyped(next.slice(0, max));
    if (next.length === first?.length) void submit(next);
  }

  function goOn(): void {
    if (first || typed.length < min) return;
    setFirst(typed);
    setTyped("");
  }

  return (
    <PasscodePage
      title={t("lock.setup.title")}
      message={first ? t("lock.setup.repeat") : t("lock.setup.choose", { min, max })}
      problem={error}
      keypad={{ typed, onType: type, onEnter: goOn, disabled: busy, digits: first?.length ?? Math.max(min, typed.length) }}
      onBack={() => onDone(false)}
    >
      <Button label={t("lock.setup.next")} disabled={first !== undefined || typed.length < min} onPress={goOn} />
      {proofs && !proofs.biometrics && !proofs.account && (
        <Text variant="detail" tone="muted" style={styles.caution}>
          {t("lock.setup.noReset")}
        </Text>
      )}
    </PasscodePage>
  );
}

const styles = StyleSheet.create({
  caution: { textAlign: "center" },
});
