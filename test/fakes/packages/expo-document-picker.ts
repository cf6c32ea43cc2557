import { vi } from "vitest";

export const getDocumentAsync = vi.fn(async () => ({ canceled: true, assets: null }));
