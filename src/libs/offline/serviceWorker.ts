// The web build's service worker. It is bundled on its own, after the app, with the list of the build's files.
import { clientsClaim } from "workbox-core";
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { NetworkOnly, StaleWhileRevalidate } from "workbox-strategies";

import { keepShare, SHARE_PATH } from "../share/shareTarget";

declare const BUILD_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

// The page comes from the server where that answers, so that a new release shows at the next launch.
const page = new NetworkOnly({
  networkTimeoutSeconds: 2,
  plugins: [new PrecacheFallbackPlugin({ fallbackURL: "/index.html" })],
});
registerRoute(new NavigationRoute(page, { denylist: [/^\/generated\//] }));
precacheAndRoute(BUILD_FILES);
registerRoute(/\/generated\/ocr\//, new StaleWhileRevalidate());
registerRoute(SHARE_PATH, keepShare, "POST");

void self.skipWaiting();
clientsClaim();
