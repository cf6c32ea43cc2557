import { timekeeper } from "./timekeeper";
import type { Notifier, NotifierPermission, Ring } from "./types";

const CHIME_HERTZ = [880, 1109, 1319];

/** Safari on an iPhone has no notifications in a tab. */
const supported = (): boolean => "Notification" in globalThis;

const permissionOf = (answer: NotificationPermission): NotifierPermission => (answer === "default" ? "undetermined" : answer);

function chime(): void {
  // A page that was never touched may make no sound.
  if (!navigator.userActivation?.hasBeenActive) return;
  const audio = new AudioContext();
  for (const [index, frequency] of CHIME_HERTZ.entries()) {
    const start = audio.currentTime + index * 0.16;
    const tone = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.2, start).exponentialRampToValueAtTime(0.001, start + 1);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(start + 1);
    if (index === CHIME_HERTZ.length - 1) tone.onended = () => void audio.close();
  }
}

function present({ title, body }: Ring, open: () => void): (() => void) | undefined {
  try {
    chime();
    if (document.hasFocus() || !supported() || Notification.permission !== "granted") return undefined;
    const notification = new Notification(title, { body, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      open();
    };
    return () => notification.close();
  } catch {
    // Chrome on Android grants the permission and then refuses the constructor. The app's banner still rings.
    return undefined;
  }
}

export function deviceNotifier(): Notifier {
  return {
    ...timekeeper({ now: () => Date.now(), present }),
    permission: async () => (supported() ? permissionOf(Notification.permission) : "denied"),
    requestPermission: async () => (supported() ? permissionOf(await Notification.requestPermission()) : "denied"),
  };
}
