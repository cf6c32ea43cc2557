import { StorageFault } from "../database/faults";

/** Each platform has its own words for a full disk, and no code. Any other error passes through. */
export function throwFileFault(error: unknown): never {
  throw /quota|no space|ENOSPC|out of space|enough space/i.test(String(error)) ? new StorageFault("full", error) : error;
}
