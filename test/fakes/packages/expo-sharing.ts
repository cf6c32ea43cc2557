import { vi } from "vitest";

/** What the system holds for the app. A new share replaces the last. */
export const incoming = { payloads: [] };

export const getSharedPayloads = () => structuredClone(incoming.payloads);
export const clearSharedPayloads = vi.fn(() => void (incoming.payloads = []));
export const shareAsync = vi.fn(async () => {});
