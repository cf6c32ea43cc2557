import { buildPhones, buildWeb } from "./lib/bundles.mjs";

await { web: buildWeb, phones: buildPhones }[process.argv[2]]();
