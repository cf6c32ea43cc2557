import { useEffect, useRef, useState } from "react";

import { useAppDispatch } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useSubmit } from "@/hooks/useSubmit";
import type { MemoState, VoiceMemo } from "@/store/voice/record";

import { silence } from "./usePlayback";

interface Recorder {
  memo?: VoiceMemo;
  state?: MemoState;
  start(): Promise<void>;
  starting: boolean;
  error?: string;
}

export function useVoiceMemo(noteId: string, onEnded: () => void): Recorder {
  const dispatch = useAppDispatch();
  const [memo, setMemo] = useState<VoiceMemo>();
  const [state, setState] = useState<MemoState>();
  const begun = useRef<Promise<VoiceMemo>>(undefined);
  const end = useStableCallback(onEnded);

  const { submit, busy, error } = useSubmit(async () => {
    silence();
    begun.current = import("@/store/voice/record").then(({ startVoiceMemo }) => dispatch(startVoiceMemo(noteId, setState)));
    setMemo(await begun.current);
  });

  // This also lets go of a microphone that was granted only after the sheet had closed.
  useEffect(
    () => () =>
      void begun.current?.then(
        (started) => started.save(),
        () => undefined
      ),
    []
  );

  useEffect(() => {
    if (state?.stage === "ended") end();
  }, [state?.stage, end]);

  return { memo, state, start: submit, starting: busy, error: error ?? state?.error };
}
