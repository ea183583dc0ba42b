import { z } from 'zod';
import { lostReportInput, sightingInput } from '../../common/inputs.js';
import { routesOf } from '../core/http/route.js';
import { byId, byPetId, maybeNumber, maybeText, moment } from '../core/http/shapes.js';
import { withOverview } from '../pets/overview.js';
import { lostAlertShape, lostPetShape, petShape } from '../pets/shapes.js';
import { markFound, readLostAlert, reportLost, reportSlipped } from './lostAlerts.js';
import { readRoute, reportSighting } from './sightings.js';

const pinShape = z.object({
  id: z.string(),
  at: moment,
  lat: z.number(),
  lng: z.number(),
  note: maybeText,
});
const sightingShape = pinShape.extend({ petId: z.string(), reporterId: maybeText });
const routePinShape = pinShape.extend({
  kind: z.enum(['scan', 'sighting']),
  accuracyM: maybeNumber,
});

const receivedAlertShape = lostAlertShape.extend({
  reachedCount: maybeNumber,
  outcome: z.enum(['found', 'withdrawn']).nullable(),
  pet: lostPetShape.nullable(),
  canSeeRoute: z.boolean(),
});

export function lostRoutes(app, services) {
  const route = routesOf(app);

  route(
    'POST /api/lost/v1/:petId/report',
    {
      summary: "Report a pet lost and alert a city, by default the account's",
      params: byPetId,
      body: lostReportInput,
      returns: lostAlertShape,
    },
    ({ user, params, body }) => reportLost(services, user, params.petId, body.city),
  );

  route(
    'POST /api/lost/v1/:petId/slipped',
    {
      summary: 'Report that a pet in your care slipped loose',
      params: byPetId,
      returns: lostAlertShape,
    },
    ({ user, params }) => reportSlipped(services, user, params.petId),
  );

  route(
    'POST /api/lost/v1/:petId/found',
    { summary: 'Mark a pet found and close its alerts', params: byPetId, returns: petShape },
    async ({ user, params }) =>
      (await withOverview(services, [await markFound(services, user.id, params.petId)]))[0],
  );

  route(
    'POST /api/lost/v1/:petId/sightings',
    {
      summary: 'Report a sighting',
      params: byPetId,
      body: sightingInput,
      status: 201,
      returns: sightingShape,
    },
    ({ user, params, body }) => reportSighting(services, user, params.petId, body),
  );

  route(
    'GET /api/lost/v1/:petId/route',
    {
      summary: 'Scans and sightings since the pet was lost, oldest first',
      params: byPetId,
      returns: z.object({ items: z.array(routePinShape) }),
    },
    async ({ user, params }) => ({ items: await readRoute(services, user.id, params.petId) }),
  );

  route(
    'GET /api/lost/v1/alerts/:id',
    { summary: 'A lost-pet alert that you received', params: byId, returns: receivedAlertShape },
    ({ user, params }) => readLostAlert(services.db, user, params.id),
  );
}
