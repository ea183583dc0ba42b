import { z } from 'zod';
import * as field from '../../common/fields.js';
import { walkInput } from '../../common/inputs.js';
import { MAX } from '../../common/sizes.js';
import { UNVERIFIED_REASONS } from '../../common/walk.js';
import { invalid } from '../core/errors.js';
import { routesOf } from '../core/http/route.js';
import { byId, listOf, moment, pageQuery } from '../core/http/shapes.js';
import { CAPS, REQUEST_RATES } from '../core/limits.js';
import { listWalks, readWalk, saveWalk, weekTotal } from './walks.js';

const summaryShape = z.object({
  id: z.string(),
  petId: z.string(),
  walkerId: z.string(),
  startedAt: moment,
  endedAt: moment,
  distanceM: z.int(),
  verified: z.boolean(),
  unverifiedReason: z.enum(Object.keys(UNVERIFIED_REASONS)).nullable(),
  pointsEarned: z.int(),
});

const walkShape = summaryShape.extend({
  points: z.array(
    z.object({ lat: z.number(), lng: z.number(), t: z.number(), acc: z.number().nullish() }),
  ),
});

const historyShape = listOf(summaryShape.extend({ petName: z.string() })).extend({
  week: z.object({ walks: z.int(), distanceM: z.int(), durationS: z.int() }),
});

// The schema would look at every point before it counted them.
async function refuseLongTrack({ body }) {
  if (body?.points?.length > MAX.walkPoints) {
    throw invalid('points', `A walk can have at most ${MAX.walkPoints} points.`);
  }
}

export function walkRoutes(app, services) {
  const route = routesOf(app);

  route(
    'GET /api/walks/v1',
    {
      summary: "Your walks and your pets' walks, without their points",
      query: pageQuery.extend({ petId: field.id.optional() }),
      returns: historyShape,
    },
    async ({ user, query }) => ({
      ...(await listWalks(services, user.id, query)),
      week: await weekTotal(services, user, query.petId),
    }),
  );

  route(
    'POST /api/walks/v1',
    {
      summary: 'Save a finished walk',
      rate: REQUEST_RATES.uploads,
      bodyLimit: CAPS.walkBytes,
      preValidation: refuseLongTrack,
      body: walkInput,
      status: 201,
      returns: walkShape,
    },
    ({ user, body }) => saveWalk(services, user.id, body),
  );

  route(
    'GET /api/walks/v1/:id',
    { summary: 'One walk with its points', params: byId, returns: walkShape },
    ({ user, params }) => readWalk(services.db, user.id, params.id),
  );
}
