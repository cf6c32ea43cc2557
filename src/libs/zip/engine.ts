import { configure } from "@zip.js/zip.js/index-native.js";

import { CHUNK_BYTES } from "../files/file";

// Hermes has neither workers nor WebAssembly, and this build of zip.js needs neither.
configure({ useWebWorkers: false, maxWorkers: 8, chunkSize: CHUNK_BYTES });

export { readZip } from "./read";
export { writeZip } from "./write";
