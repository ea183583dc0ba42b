import { z } from 'zod';
import * as field from '../../../common/fields.js';
import { CAPS } from '../limits.js';

// Responses pass through these backwards: stored milliseconds leave as ISO times, 0 and 1 as booleans.
export const moment = z.codec(z.string().meta({ format: 'date-time' }), z.number(), {
  decode: Date.parse,
  encode: (ms) => new Date(ms).toISOString(),
});

export const flag = z.codec(z.boolean(), z.unknown(), { decode: Number, encode: Boolean });

export const maybeText = z.string().nullable();
export const maybeNumber = z.number().nullable();

export const listOf = (item) => z.object({ items: z.array(item), next: maybeText });

export const noContent = { 204: z.undefined() };

export const byId = z.object({ id: field.id });
export const byPetId = z.object({ petId: field.id });
export const bySecret = z.object({
  token: z.string().regex(/^\w{1,100}$/, 'That link is not valid.'),
});

const LIMIT_PROBLEM = 'The limit must be a whole number from 1.';

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(
      /^-?\d{1,15}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
      'Pass the `next` value of the previous page as the cursor.',
    )
    .transform((cursor) => ({ time: Number.parseInt(cursor, 10), id: cursor.split('_')[1] }))
    .optional(),
  limit: z.coerce
    .number(LIMIT_PROBLEM)
    .int(LIMIT_PROBLEM)
    .min(1, LIMIT_PROBLEM)
    .transform((limit) => Math.min(limit, CAPS.pageSize))
    .default(50),
});

export const petPageQuery = pageQuery.extend(byPetId.shape);
