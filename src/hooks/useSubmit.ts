import { useRef, useState } from "react";

import { explain } from "@/libs/i18n";

interface Submission<Args extends unknown[]> {
  submit(...args: Args): Promise<void>;
  busy: boolean;
  /** Why the last try failed, to show beside the field. */
  error: string | undefined;
  clearError(): void;
}

/** Runs a form's action once at a time, and keeps its refusal in words. */
export function useSubmit<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>): Submission<Args> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const running = useRef(false);

  async function submit(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await action(...args);
    } catch (failure) {
      setError(explain(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { submit, busy, error, clearError: () => setError(undefined) };
}
