export type * from "../../../functions/src/contract";
