// Keeps the app's first page, so that it opens with no connection. Its scripts and fonts are named
// by their content and stay in the browser's own cache.
const APP_SCREEN = /^\/(alerts|walks|points|settings|unsent|pets|scans|lost|$)/;

async function keep(response) {
  if (!response.ok) throw new Error('The server is down');
  await (await caches.open('app')).put('/', response.clone());
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(fetch('/').then(keep)));

self.addEventListener('fetch', (event) => {
  const { mode, url } = event.request;
  if (mode !== 'navigate' || !APP_SCREEN.test(new URL(url).pathname)) return;
  event.respondWith(
    fetch('/')
      .then(keep)
      .catch(() => caches.match('/')),
  );
});
