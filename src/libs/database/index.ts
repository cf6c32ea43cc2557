export { connect } from "./connect";
export { faultKindOf, StorageFault, type StorageFaultKind } from "./faults";
export { openLibrary, type Commit, type Library, type Origin } from "./library";
export type { Reader } from "./reader";
export { runOver } from "./rows";
export { selectJson, type Sql } from "./sql";
export { BATCH, type Transaction } from "./transaction";
