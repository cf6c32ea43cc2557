import { vi } from "vitest";

export const ImpactFeedbackStyle = { Light: "light" };

export const impactAsync = vi.fn(async () => {});
