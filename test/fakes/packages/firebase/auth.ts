// The real package, plus the one function that only its React Native build exports.
import { createRequire } from "node:module";
import path from "node:path";

export * from "@firebase/auth";

const require = createRequire(import.meta.url);
const manifest = require.resolve("@firebase/auth/package.json");

export const { getReactNativePersistence } = require(path.join(manifest, "..", require(manifest)["react-native"]));
