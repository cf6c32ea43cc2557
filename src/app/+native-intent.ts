/** A share opens the app by a link that is no screen. The Share Sheet shows over wherever the user is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!/^[\w-]+:\/\/expo-sharing\b/.test(path)) return path;
  return initial ? "/" : null;
}
