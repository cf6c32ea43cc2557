import { noop } from "es-toolkit/function";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useRef, useState, type ReactElement } from "react";

import type { Progress, Report } from "@/libs/async/progress";
import { t } from "@/libs/i18n";

import { ProgressDialog } from "../ui/ProgressDialog";

interface Job {
  /** Gives nothing if the user cancels, or leaves the screen. */
  run<Result>(work: (report: Report) => Promise<Result>): Promise<Result | undefined>;
  dialog: ReactElement | null;
}

/** Each update re-renders the screen and animates the bar, on the thread that does the work. */
const UPDATE_INTERVAL_MS = 500;

/** Long work behind a dialog that opens at its first report. The screen stays awake, as a phone that sleeps stops the app. */
export function useProgress(title: string): Job {
  const [progress, setProgress] = useState<Progress>();
  const cancel = useRef(noop);
  useEffect(() => () => cancel.current(), []);

  function run<Result>(work: (report: Report) => Promise<Result>): Promise<Result | undefined> {
    let cancelled = false;
    let latest: Progress | undefined;
    let updatedAt = 0;
    const awake = activateKeepAwakeAsync(title);
    awake.catch(noop);
    return new Promise<Result | undefined>((resolve, reject) => {
      cancel.current = () => {
        cancelled = latest?.step !== "finishing";
        if (cancelled) resolve(undefined);
      };
      work((next) => {
        if (cancelled) throw new Error("Cancelled");
        if (next.step === latest?.step && performance.now() - updatedAt < UPDATE_INTERVAL_MS) return;
        latest = next;
        updatedAt = performance.now();
        setProgress(next);
      }).then(resolve, reject);
    }).finally(() => {
      setProgress(undefined);
      awake.then(() => deactivateKeepAwake(title)).catch(noop);
    });
  }

  const dialog = progress ? (
    <ProgressDialog
      title={title}
      message={t(`backup.steps.${progress.step}`)}
      progress={progress.done}
      onCancel={progress.step === "finishing" ? undefined : () => cancel.current()}
    />
  ) : null;
  return { run, dialog };
}
