import * as field from '../../common/fields.js';
import { medicalInput } from '../../common/inputs.js';
import { routesOf } from '../core/http/route.js';
import { byId, listOf, petPageQuery } from '../core/http/shapes.js';
import { addEntry, changeEntry, listEntries, removeEntry } from './entries.js';
import { entryShape } from './shapes.js';

export function medicalRoutes(app, services) {
  const route = routesOf(app);

  route(
    'GET /api/medical/v1',
    { summary: "A pet's medical entries", query: petPageQuery, returns: listOf(entryShape) },
    ({ user, query }) => listEntries(services.db, user.id, query),
  );

  route(
    'POST /api/medical/v1',
    {
      summary: 'Add a medical entry',
      body: medicalInput.extend({ id: field.id.optional(), petId: field.id }),
      status: 201,
      returns: entryShape,
    },
    ({ user, body }) => addEntry(services, user.id, body),
  );

  route(
    'PATCH /api/medical/v1/:id',
    {
      summary: 'Change a medical entry',
      params: byId,
      body: medicalInput.partial(),
      returns: entryShape,
    },
    ({ user, params, body }) => changeEntry(services, user.id, params.id, body),
  );

  route(
    'DELETE /api/medical/v1/:id',
    { summary: 'Delete a medical entry', params: byId },
    ({ user, params }) => removeEntry(services, user.id, params.id),
  );
}
