// Code that also runs outside the app imports "./file" alone, which needs no platform.
export * from "./file";
export { pickFiles } from "./pickFiles";
export { addressOf, handOverFile } from "./platform";
export { removeOldTemporaryFiles, removeTemporaryFile, writeTemporaryFile } from "./temporary";
