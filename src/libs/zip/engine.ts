import { configure } from "@zip.js/zip.js/index-native.js";

import { CHUNK_BYTES } from "../files/file";

// Hermes has neither workers nor WebAssembly, and this build of zip.js needs neither.
// An entry of up to `chunkSize`, which covers a typical photo, skips zip.js's stream pipeline and its copies.
configure({ useWebWorkers: false, maxWorkers: 8, chunkSize: 4 * CHUNK_BYTES });

export { readZip } from "./read";
export { writeZip } from "./write";
