import { clientsClaim } from "workbox-core";
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { RangeRequestsPlugin } from "workbox-range-requests";
import { NavigationRoute, registerRoute } from "workbox-routing";

declare const self: ServiceWorkerGlobalScope;

// There is no skipWaiting: an update waits until every tab has closed, so it cannot interrupt a sit.
clientsClaim();

// Audio elements request byte ranges, and cannot seek in a complete response.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL("/index.html")));

async function openRoute(route: string): Promise<void> {
  const [client] = await self.clients.matchAll({ type: "window" });
  // A message navigates without the reload that would interrupt a sit.
  client?.postMessage(route);
  await (client ? client.focus() : self.clients.openWindow(route));
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openRoute(event.notification.data));
});
