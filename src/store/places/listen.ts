import { locator } from "@/libs/location";

import type { App } from "../startApp";
import { reconcilePlaces } from "./reconcile";

/** Hands the device's location events to the app, which is started for them if it is closed. */
export function listenForPlaces(app: () => Promise<App>): void {
  locator.listen(async (event) => (await app()).store.dispatch(reconcilePlaces(event)));
}
