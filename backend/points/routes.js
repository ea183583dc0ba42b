import { z } from 'zod';
import { conversionInput } from '../../common/inputs.js';
import { routesOf } from '../core/http/route.js';
import { listOf, moment, pageQuery } from '../core/http/shapes.js';
import { convertPoints, listEntries, readBalance } from './ledger.js';

const balanceShape = z.object({
  balance: z.int(),
  creditCents: z.int(),
  redemptionOpen: z.boolean(),
});

const entryShape = z.object({
  id: z.string(),
  userId: z.string(),
  delta: z.int(),
  reason: z.enum(['walk', 'activation', 'sighting', 'conversion']),
  at: moment,
});

export function pointsRoutes(app, services) {
  const route = routesOf(app);
  const { db } = services;

  route(
    'GET /api/points/v1',
    {
      summary: 'Balance, credit and ledger',
      query: pageQuery,
      returns: balanceShape.extend(listOf(entryShape).shape),
    },
    async ({ user, query }) => ({
      ...(await readBalance(db, user.id)),
      ...(await listEntries(db, user.id, query)),
    }),
  );

  route(
    'POST /api/points/v1/convert',
    { summary: 'Convert points to credit', body: conversionInput, returns: balanceShape },
    ({ user, body }) => convertPoints(services, user.id, body),
  );
}
