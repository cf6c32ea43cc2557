// On iOS, expo-audio deactivates the audio session 100 ms after a player pauses, even if a recorder has started since.
import { delay } from "es-toolkit/promise";
import type { AudioPlayer } from "expo-audio";

const DEACTIVATION_DELAY_MS = 250;

let deactivation = Promise.resolve();

export function pausePlayer(player: AudioPlayer): void {
  player.pause();
  deactivation = delay(DEACTIVATION_DELAY_MS);
}

export const waitForSessionDeactivation = (): Promise<void> => deactivation;
