import multipart from '@fastify/multipart';
import { z } from 'zod';
import { MAX } from '../../common/sizes.js';
import { invalid, Refusal } from '../core/errors.js';
import { routesOf } from '../core/http/route.js';
import { bySecret } from '../core/http/shapes.js';
import { REQUEST_RATES } from '../core/limits.js';
import { readPhoto, storePhoto } from './photos.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

const tooLarge = () => new Refusal(413, 'That photo is over 25 MB. Choose a smaller one.');

async function readUpload(request) {
  if (request.headers['content-length'] > MAX.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  const part = await request.file().catch(() => null);
  const file = part?.fieldname === 'photo' && (await part.toBuffer().catch(() => null));
  if (part?.file.truncated) throw tooLarge();
  if (!file) throw invalid('photo', 'Send the file as the multipart field "photo".');
  return file;
}

export async function photoRoutes(app, services) {
  await app.register(multipart, { limits: { fileSize: MAX.photoBytes, files: 1, fields: 10 } });

  routesOf(app)(
    'POST /api/photos/v1',
    {
      summary: 'Upload a photo as the multipart field "photo"',
      rate: REQUEST_RATES.uploads,
      status: 201,
      returns: z.object({ url: z.string() }),
    },
    async (request) => ({
      url: await storePhoto(services, request.user.id, await readUpload(request)),
    }),
  );

  app.get(
    '/api/photos/v1/:token',
    {
      config: { open: true },
      schema: {
        summary: "A photo as JPEG. A hidden entry's label needs its owner's token",
        tags: ['photos'],
        params: bySecret,
        querystring: z.object({
          size: z.enum(['small', 'large'], 'The size is small or large.').default('large'),
        }),
      },
    },
    async (request, reply) => {
      const readViewerId = async () => (await request.identify())?.user.id;
      const photo = await readPhoto(
        services.db,
        request.params.token,
        request.query.size,
        readViewerId,
      );
      if (photo.isPortrait) reply.header('cache-control', 'private, max-age=604800, immutable');
      return reply.type('image/jpeg').send(photo.bytes);
    },
  );
}
