// The parts of React Native that adapters use outside components.
import { vi } from "vitest";

const listeners = new Set();

export const AppState = {
  currentState: "active",
  addEventListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Sends the app to "background", "inactive" or "active". */
export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

export const Platform = {
  OS: "ios",
  Version: 18,
  select: (choices) => choices[Platform.OS] ?? choices.native ?? choices.default,
};

/** On Android the prompt is a separate activity, which starts even if the permission is already granted. */
export async function showPermissionPrompt() {
  if (Platform.OS === "android") ["background", "active"].forEach((state) => setAppState(state));
}

export const Linking = {
  openSettings: vi.fn(async () => {}),
  openURL: vi.fn(async () => {}),
  sendIntent: vi.fn(async () => {}),
};
