import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { Refusal, tooMany } from '../errors.js';
import { CAPS, REQUEST_RATES } from '../limits.js';
import * as compression from './compression.js';
import { sendJsonFailure } from './failures.js';
import { perMinute } from './route.js';

const PRIVATE_BY_DEFAULT = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex, nofollow',
};

const NO_COUNT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** A Fastify app with no routes yet. `authenticate(token)` gives `{user, session}` or nothing. */
export async function createHttpApp({ settings, log }, authenticate) {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.trustProxy,
    bodyLimit: CAPS.bodyBytes,
    requestTimeout: 300_000,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendJsonFailure,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendJsonFailure);

  // Many clients name JSON as the content type on calls that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );

  const headers =
    settings.publicUrl.startsWith('https:') && settings.trustProxy
      ? { ...PRIVATE_BY_DEFAULT, 'strict-transport-security': 'max-age=31536000' }
      : PRIVATE_BY_DEFAULT;

  app.decorateRequest('user', null);
  app.decorateRequest('session', null);
  app.decorateRequest('identify', function identify() {
    const token = this.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    return token && authenticate(token);
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(headers);
    if (request.is404 || request.routeOptions.config.open) return;
    const caller = await request.identify();
    if (!caller) throw new Refusal(401, 'Sign in to continue.');
    Object.assign(request, caller);
  });

  await app.register(rateLimit, {
    ...perMinute(REQUEST_RATES.any),
    cache: 20_000,
    addHeadersOnExceeding: NO_COUNT_HEADERS,
    errorResponseBuilder: (request, { ttl }) => tooMany('requests', ttl),
  });
  await app.register(compress, {
    ...compression,
    globalDecompression: false,
    syncThreshold: 64 * 1024,
  });
  await app.register(websocket, { options: { maxPayload: 1024 } });
  return app;
}
