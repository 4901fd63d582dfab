import { clientsClaim } from 'workbox-core';
import {
  precacheAndRoute,
  type PrecacheEntry,
  PrecacheFallbackPlugin,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: { __WB_MANIFEST: PrecacheEntry[]; skipWaiting(): void };

// The server is asked first, so that a new release shows on the next load.
const latestOrKeptPage = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});

registerRoute(
  new NavigationRoute(latestOrKeptPage, { denylist: [/^\/api\//] }),
);
precacheAndRoute(self.__WB_MANIFEST);
self.skipWaiting();
clientsClaim();
