import { clientsClaim } from "workbox-core";
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from "workbox-precaching";
import { RangeRequestsPlugin } from "workbox-range-requests";
import { NavigationRoute, registerRoute } from "workbox-routing";

declare const self: { __WB_MANIFEST: PrecacheEntry[] };

// There is no skipWaiting: an update waits until every tab has closed, so it cannot interrupt a sit.
clientsClaim();

// Audio elements request byte ranges, and cannot seek in a complete response.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL("/index.html")));
