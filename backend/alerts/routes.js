import { z } from 'zod';
import * as field from '../../common/fields.js';
import { routesOf } from '../core/http/route.js';
import { byPetId, listOf, maybeNumber, maybeText, moment, pageQuery } from '../core/http/shapes.js';
import { MAIL_STATES, mailState, sendTestAlert } from './checks.js';
import { countUnread, listAlerts, listMissed, markSeen } from './inbox.js';

const alertShape = z.object({
  id: z.string().describe("For a scan, the scan's id. For a lost or slipped pet, the LostAlert's."),
  kind: z.enum(['scan', 'sighting', 'lost', 'slipped', 'test']),
  title: z.string(),
  body: z.string(),
  petId: z.string(),
  at: moment,
  version: z.int(),
  unread: z.boolean(),
  photoUrl: maybeText,
  outcome: z.enum(['found', 'withdrawn']).nullable(),
  reachedCount: maybeNumber,
});

export function alertRoutes(app, services) {
  const route = routesOf(app);

  route(
    'GET /api/alerts/v1',
    { summary: 'Your alerts', query: pageQuery, returns: listOf(alertShape) },
    ({ user, query }) => listAlerts(services.db, user, query),
  );

  route(
    'GET /api/alerts/v1/missed',
    {
      summary: "Alerts since this device last looked. Pass the previous answer's checkedAt",
      query: z.object({ since: field.moment.optional() }),
      returns: listOf(alertShape).extend({ checkedAt: moment }),
    },
    ({ user, session, query }) => listMissed(services, user, session, query.since),
  );

  route(
    'GET /api/alerts/v1/unread',
    { summary: 'How many alerts are unread, up to 100', returns: z.object({ count: z.int() }) },
    async ({ user }) => ({ count: await countUnread(services.db, user) }),
  );

  route(
    'POST /api/alerts/v1/seen',
    { summary: 'Mark alerts as read up to a time', body: z.object({ upTo: field.moment }) },
    ({ user, body }) => markSeen(services, user, body.upTo),
  );

  route(
    'GET /api/alerts/v1/email',
    {
      summary: 'Whether e-mail alerts reach you',
      returns: z.object({ state: z.enum(MAIL_STATES) }),
    },
    async ({ user }) => ({ state: await mailState(services, user) }),
  );

  route(
    'POST /api/alerts/v1/test',
    {
      summary: 'Send a test alert to you and the active caretaker',
      body: byPetId,
      returns: z.object({
        email: z.boolean(),
        caretaker: z.boolean(),
        caretakerEmail: z.boolean(),
      }),
    },
    ({ user, body }) => sendTestAlert(services, user.id, body.petId),
  );
}
