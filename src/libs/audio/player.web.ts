import type { LocalFile } from "../files/file";
import { addressOf } from "../files/platform";
import type { Player, PlayerEvents } from "./types";

export async function openPlayer(file: LocalFile, { onChange, onEnd, onError }: PlayerEvents): Promise<Player> {
  const { uri, release } = await addressOf(file);
  const audio = new Audio(uri);
  const listening = new AbortController();
  const tell = (): void => onChange({ playing: !audio.paused, seconds: audio.currentTime });
  const listeners = { play: tell, pause: tell, timeupdate: tell, ended: onEnd, error: onError };
  for (const [event, listener] of Object.entries(listeners))
    audio.addEventListener(event, listener, { signal: listening.signal });

  return {
    // It also rejects when paused at once. A file that cannot be played comes as an error event.
    play: () => void audio.play().catch(() => undefined),
    pause: () => audio.pause(),
    seek: (seconds) => void (audio.currentTime = seconds),
    close() {
      listening.abort();
      audio.pause();
      release();
    },
  };
}
