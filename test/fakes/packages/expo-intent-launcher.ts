import { vi } from "vitest";

export const startActivityAsync = vi.fn(async () => {});
