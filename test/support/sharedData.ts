import { existsSync } from "node:fs";
import path from "node:path";

/** Files written by other people's software. They lie beside the checkout and are read in place. */
export const sharedData = (...parts) => path.resolve(process.env.CORKBELL_TEST_DATA ?? "../shared/data", ...parts);

export const sharedDataAbsent = !existsSync(sharedData());

if (sharedDataAbsent) console.warn(`The tests that read ${sharedData()} are skipped, as it is absent.`);
