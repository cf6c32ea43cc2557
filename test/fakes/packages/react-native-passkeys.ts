import { vi } from "vitest";

export const isSupported = () => true;
export const create = vi.fn();
export const get = vi.fn();
