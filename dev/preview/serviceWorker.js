/* eslint-env serviceworker */
// A phone has the app and its assets installed. This cache gives the preview the
// same property, so that it reloads and exports while the browser is offline.
const CACHE_NAME = 'preview';

async function cacheInstalledFiles() {
  const assetUrls = await (await fetch('/assets.json')).json();
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(['/', '/preview.js', ...assetUrls]);
}

async function fetchWithCacheFallback(request) {
  const cache = await caches.open(CACHE_NAME);
  try {
    const response = await fetch(request);
    await cache.put(request, response.clone());
    return response;
  } catch {
    return (await cache.match(request)) ?? Response.error();
  }
}

self.addEventListener('install', event =>
  event.waitUntil(cacheInstalledFiles()),
);
self.addEventListener('activate', event => event.waitUntil(clients.claim()));
self.addEventListener('fetch', event => {
  if (new URL(event.request.url).origin === self.location.origin) {
    event.respondWith(fetchWithCacheFallback(event.request));
  }
});
