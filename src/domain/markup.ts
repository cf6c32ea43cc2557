// All that reads HTML. The app reaches it only by `import("@/domain/markup")`: a parser that two lazy modules shared
// would be moved by the bundler into the script that every launch loads.
export { bodyFromHtml, EMBEDDED_PICTURE, readHtml } from "./body/fromHtml";
export { previewOf } from "./links/preview";
export { wordsOf } from "./share/words";
export { decodeText } from "./transfer/decodeText";
