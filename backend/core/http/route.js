import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE } from '../../../common/time.js';
import { noContent } from './shapes.js';

export const perMinute = (max) => ({ max, timeWindow: MINUTE });

/** The client's address. An IPv6 client counts as its /64, since it can pick any address in it. */
export const clientAddress = (request) => normalizeIP(request.ip);

/**
 * Declares a JSON route as `route('METHOD /path', options, handler)`. It needs a sign-in unless
 * `open` is set. Its response passes the `returns` schema; with none, it answers 204.
 */
export function routesOf(app) {
  return (
    line,
    { summary, open, rate, returns, status = 200, params, query, body, ...rest },
    handler,
  ) => {
    const [method, url] = line.split(' ');
    const input = Object.entries({ params, querystring: query, body }).filter(([, part]) => part);
    app.route({
      method,
      url,
      config: { open, rateLimit: rate && perMinute(rate) },
      schema: {
        summary,
        tags: [url.split('/')[2] ?? 'server'],
        security: open ? [] : [{ session: [] }],
        ...Object.fromEntries(input),
        response: returns ? { [status]: returns } : noContent,
      },
      ...rest,
      async handler(request, reply) {
        const result = await handler(request, reply);
        return returns ? reply.code(status).send(result) : reply.code(204).send();
      },
    });
  };
}
