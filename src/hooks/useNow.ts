import { useSyncExternalStore } from "react";

import { onEnterFront } from "@/libs/foreground";

const MINUTE = 60_000;

const thisMinute = (): number => Math.floor(Date.now() / MINUTE) * MINUTE;

function everyMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        listener();
        wait();
      },
      thisMinute() + MINUTE - Date.now()
    );
  };
  wait();
  const stop = onEnterFront(listener);
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** The start of the current minute, for words like "Tomorrow" that go out of date. */
export const useNow = (): number => useSyncExternalStore(everyMinute, thisMinute);
