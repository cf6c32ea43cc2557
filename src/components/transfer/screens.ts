export { BoardExport } from "./BoardExport";
export { ImportFlow } from "./ImportFlow";
export { NoteExport } from "./NoteExport";
