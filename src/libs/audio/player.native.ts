import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { LocalFile } from "../files/file";
import { addressOf } from "../files/platform";
import { pausePlayer } from "./audioSession";
import type { Player, PlayerEvents } from "./types";

export async function openPlayer(file: LocalFile, { onChange, onEnd, onError }: PlayerEvents): Promise<Player> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
  const { uri, release } = await addressOf(file);
  const player = createAudioPlayer({ uri }, { updateInterval: 100 });
  const subscription = player.addListener(
    "playbackStatusUpdate",
    ({ error, didJustFinish, playing, currentTime, isLoaded }) => {
      if (error) onError();
      else if (didJustFinish) onEnd();
      else if (isLoaded) onChange({ playing, seconds: currentTime });
    }
  );
  return {
    play: () => player.play(),
    pause: () => pausePlayer(player),
    seek: (seconds) => void player.seekTo(seconds, 0, 0).catch(onError),
    close() {
      subscription.remove();
      pausePlayer(player);
      player.release();
      release();
    },
  };
}
