import { use, useEffect, useRef, useState } from "react";

import type { Attachment } from "@/domain/records";
import { Refusal } from "@/domain/refusal";
import { useAppDispatch } from "@/hooks/store";
import { ScreenShown } from "@/hooks/useLibraryQuery";
import { useStableCallback } from "@/hooks/useStableCallback";
import { openPlayer } from "@/libs/audio/player";
import type { Player } from "@/libs/audio/types";
import { attachmentFile } from "@/store/attachments/actions";
import { reportFailure } from "@/store/feedback/report";

const AT_START = { playing: false, seconds: 0 };

const openPlayers = new Set<() => void>();

/** Pauses whatever clip is playing. */
export const silence = (): void => openPlayers.forEach((pause) => pause());

interface Playback {
  playing: boolean;
  seconds: number;
  toggle(): void;
  seek(seconds: number): void;
}

/** Plays a clip. It holds a player only while it sounds, and one clip sounds at a time. */
export function usePlayback(clip: Attachment): Playback {
  const dispatch = useAppDispatch();
  const shown = use(ScreenShown);
  const [status, setStatus] = useState(AT_START);
  const player = useRef<Promise<Player | void>>(undefined);

  const pause = useStableCallback(() => {
    void player.current?.then((opened) => opened?.close());
    player.current = undefined;
    setStatus(({ seconds }) => ({ playing: false, seconds }));
  });

  useEffect(() => {
    openPlayers.add(pause);
    return () => {
      openPlayers.delete(pause);
      pause();
    };
  }, [pause, shown]);

  function end(error?: unknown): void {
    pause();
    setStatus(AT_START);
    if (error) dispatch(reportFailure(error));
  }

  async function start(): Promise<Player> {
    const onError = (): void => end(new Refusal("media.voice.unplayable", { name: clip.name }));
    const opened = await openPlayer(await dispatch(attachmentFile(clip)), { onChange: setStatus, onEnd: () => end(), onError });
    if (status.seconds > 0) opened.seek(status.seconds);
    opened.play();
    return opened;
  }

  return {
    ...status,
    toggle() {
      silence();
      if (status.playing) return;
      setStatus({ ...status, playing: true });
      player.current = start().catch(end);
    },
    seek(seconds) {
      setStatus({ ...status, seconds });
      void player.current?.then((opened) => opened?.seek(seconds));
    },
  };
}
