import { LIMITS } from "../limits";

export const RESTORE_MODES = ["merge", "replace"] as const;
export type RestoreMode = (typeof RESTORE_MODES)[number];

export const isLongEnough = (passphrase: string): boolean => [...passphrase].length >= LIMITS.passphraseCharacters;
