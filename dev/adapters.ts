import { deviceAdapters } from "@/libs/adapters/device";
import type { Adapters } from "@/libs/adapters/types";

import { EMULATED_CLOUD } from "./cloud";
import { localBilling } from "./localBilling";
import { localNotifier } from "./notifier";

/** Takes the place of the release's choice when CORKBELL_ADAPTERS names this file. */
export function pickAdapters(): Adapters {
  const device = deviceAdapters();
  return {
    ...device,
    cloud: EMULATED_CLOUD,
    billing: localBilling(device),
    notifier: process.env.EXPO_PUBLIC_NOTIFIER === "local" ? localNotifier() : device.notifier,
  };
}
