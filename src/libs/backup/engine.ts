export { makeBackup } from "./make";
export { readBackup } from "./read";
export { restoreBackup } from "./restore";
export { sealOf } from "./seal";
