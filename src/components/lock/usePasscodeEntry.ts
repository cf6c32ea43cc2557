import { useEffect, useState } from "react";

import { NO_TRIES, TRIES } from "@/domain/lock/tries";
import { useAction, useAppDispatch } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { readTries, serveWait, tryPasscode } from "@/store/lock/passcode";

import type { KeypadProps } from "./Keypad";

/** The keypad's state at the gate: it checks a code once it is whole, and counts the wait down. */
export function usePasscodeEntry(digits: number, onRight: () => void): { keys: KeypadProps; problem: string | undefined } {
  const dispatch = useAppDispatch();
  const act = useAction();
  const [typed, setTyped] = useState("");
  const [tries, setTries] = useState(NO_TRIES);
  const waiting = tries.waitMs > 0;

  const { submit, busy, error } = useSubmit(async (code: string) => {
    const outcome = await dispatch(tryPasscode(code)).finally(() => setTyped(""));
    setTries(outcome.tries);
    if (outcome.right) onRight();
  });

  useEffect(() => void act(readTries()).then((stored) => stored && setTries(stored)), [act]);

  useEffect(() => {
    if (!waiting) return;
    let last = performance.now();
    const timer = setInterval(() => {
      const passed = performance.now() - last;
      last += passed;
      void act(serveWait(passed)).then((left) => left && setTries(left));
    }, 1000);
    return () => clearInterval(timer);
  }, [waiting, act]);

  function onType(next: string): void {
    setTyped(next);
    if (next.length === digits) void submit(next);
  }

  const wrong = tries.wrong > 0 ? t("lock.wrong", { count: TRIES - tries.wrong }) : undefined;
  const wait = waiting ? t("lock.wait", { count: Math.ceil(tries.waitMs / 1000) }) : undefined;
  return { keys: { typed, onType, disabled: waiting || busy }, problem: error ?? wait ?? wrong };
}
