import fastifyStatic from '@fastify/static';
import { Refusal } from '../errors.js';

const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;

function contentPolicy({ googleMapsWebKey, mapTileUrl }) {
  const tiles = [
    googleMapsWebKey && 'https://tile.googleapis.com',
    mapTileUrl && new URL(mapTileUrl).origin,
  ].filter(Boolean);
  const sources = ["'self'", 'data:', 'blob:', ...tiles].join(' ');
  return [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    `img-src ${sources}`,
    `connect-src ${sources}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the built web app, and its first page at every address that one of its screens may own. */
export async function webApp(app, { settings, webRoot }) {
  const headers = {
    'content-security-policy': contentPolicy(settings),
    // Google checks a map key against the origin that the browser names.
    'referrer-policy': 'strict-origin',
  };
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, open: true };
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(headers);
  });
  await app.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && /^\/(?!api\/)[\w/-]*(\?|$)/.test(request.url);
    if (isScreen && request.url !== '/') return reply.sendFile('index.html');
    throw new Refusal(404, 'There is nothing at this address.');
  });
}
