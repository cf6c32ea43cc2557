import { deviceAdapters } from "@/libs/adapters/device";
import type { Adapters } from "@/libs/adapters/types";

/** Takes the place of the release's choice when CORKBELL_ADAPTERS names this file. */
export const pickAdapters = (): Adapters => ({ ...deviceAdapters() });
