import { vi } from "vitest";

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const registerTaskAsync = vi.fn(async () => {});
