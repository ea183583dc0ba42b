import { z } from 'zod';
import { Refusal } from '../errors.js';
import { routesOf } from './route.js';
import { maybeText } from './shapes.js';

export function serverRoutes(app, { db, settings }) {
  const route = routesOf(app);

  route(
    'GET /health',
    {
      summary: 'Check that the database answers',
      open: true,
      returns: z.object({ ok: z.boolean() }),
    },
    async () => {
      await db
        .selectFrom('formatVersions')
        .select('version')
        .execute()
        .catch(() => {
          throw new Refusal(503, 'The database does not answer. Try again in a moment.');
        });
      return { ok: true };
    },
  );

  route(
    'GET /api/server/v1',
    {
      summary: 'What this server is set up to do',
      open: true,
      returns: z.object({
        publicUrl: z.string(),
        sendsMail: z.boolean(),
        googleMapsWebKey: maybeText,
        mapTileUrl: maybeText,
      }),
    },
    () => ({
      publicUrl: settings.publicUrl,
      sendsMail: Boolean(settings.smtpUrl),
      googleMapsWebKey: settings.googleMapsWebKey,
      mapTileUrl: settings.mapTileUrl,
    }),
  );
}
