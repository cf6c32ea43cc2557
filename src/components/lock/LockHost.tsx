import { useEffect, type ReactElement } from "react";

import { useAppSelector } from "@/hooks/store";
import { hideFromAppSwitcher } from "@/libs/privacy";
import { selectShowsLockedTags } from "@/store/canvas/slice";
import { selectLockPrompt, selectShowsLockedNote } from "@/store/lock/slice";

import { LockGate } from "./LockGate";
import { PasscodeSetup } from "./PasscodeSetup";

/** Shows the prompt that an action is waiting for, and keeps an open locked note out of the app switcher. */
export function LockHost(): ReactElement | null {
  const prompt = useAppSelector(selectLockPrompt);
  const exposed = useAppSelector((state) => selectShowsLockedNote(state) || selectShowsLockedTags(state));

  useEffect(() => {
    if (!exposed) return;
    void hideFromAppSwitcher(true);
    return () => void hideFromAppSwitcher(false);
  }, [exposed]);

  if (!prompt) return null;
  return prompt.kind === "gate" ? (
    <LockGate title={prompt.title} onDone={prompt.settle} />
  ) : (
    <PasscodeSetup onDone={prompt.settle} />
  );
}
