import { replyInput } from '../../common/inputs.js';
import { routesOf } from '../core/http/route.js';
import { byId, listOf, petPageQuery } from '../core/http/shapes.js';
import { replyToFinder } from './replies.js';
import { listOwnedScans, ownedScan } from './scans.js';
import { scanShape } from './shapes.js';

export function scanRoutes(app, services) {
  const route = routesOf(app);

  route(
    'GET /api/scans/v1',
    { summary: "A pet's scans", query: petPageQuery, returns: listOf(scanShape) },
    ({ user, query }) => listOwnedScans(services, user.id, query),
  );

  route(
    'GET /api/scans/v1/:id',
    { summary: 'One scan', params: byId, returns: scanShape },
    ({ user, params }) => ownedScan(services, user.id, params.id),
  );

  route(
    'POST /api/scans/v1/:id/reply',
    { summary: 'Reply to the finder', params: byId, body: replyInput, returns: scanShape },
    async ({ user, params, body }) => {
      await ownedScan(services, user.id, params.id);
      return replyToFinder(services, params.id, { by: 'owner' }, body);
    },
  );
}
