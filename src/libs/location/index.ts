export { locator } from "./locator";
export { FIX_TIMEOUT_MS, type LocationAccess, type LocationEvent } from "./types";
