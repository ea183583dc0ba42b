import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { startWorld } from '../../testing/world.js';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const { version, description } = createRequire(import.meta.url)('../../package.json');
const errorShape = z.object({
  error: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

// Responses are encoded, so what goes on the wire is their schemas' input side.
const onTheWire = (shape) => z.toJSONSchema(shape, { io: 'input' });

function transform(route) {
  const { response, ...request } = route.schema ?? {};
  if (!request.summary) return { url: route.url, schema: { hide: true } };
  const { url, schema } = jsonSchemaTransform({ ...route, schema: request });
  const [[status, shape] = []] = Object.entries(response ?? {});
  const success = shape
    ? { [status]: status === '204' ? { type: 'null' } : onTheWire(shape) }
    : { 200: { content: { 'image/jpeg': { schema: {} } } } };
  return { url, schema: { ...schema, response: { ...success, default: onTheWire(errorShape) } } };
}

/** The API's description, made from the routes' own schemas. */
export async function describeApi() {
  const openapi = {
    openapi: '3.1.0',
    info: { title: 'Lost Pet Tracking', description, version },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  };
  let app;
  const world = await startWorld({
    prepare: (bare) => (app = bare).register(swagger, { openapi, transform }),
  });
  const document = app.swagger();
  await world.stop();
  return `${JSON.stringify(document, null, 1)}\n`;
}
