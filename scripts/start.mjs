import { buildWeb } from "./lib/bundles.mjs";

await buildWeb();
await import("../bin/corkbell.mjs");
