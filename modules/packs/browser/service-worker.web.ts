import { clientsClaim } from 'workbox-core';
import { addRoute, precache, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

// Pages come from the network while there is one, so a new release shows at once.
const plugins = [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })];
registerRoute(new NavigationRoute(new NetworkOnly({ plugins, networkTimeoutSeconds: 8 })));
precache(APP_FILES);
addRoute();

void self.skipWaiting();
clientsClaim();
