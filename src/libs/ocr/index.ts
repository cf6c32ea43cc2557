export { openTextReader } from "./textReader";
export type { TextReader } from "./types";
