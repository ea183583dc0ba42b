import { z } from 'zod';
import * as field from '../../common/fields.js';
import { clientAddress, routesOf } from '../core/http/route.js';
import { byId } from '../core/http/shapes.js';
import { deleteAccount, deletePet } from './deletion.js';

export function erasureRoutes(app, services) {
  const route = routesOf(app);

  route(
    'DELETE /api/pets/v1/:id',
    { summary: 'Delete a pet and retire its tags', params: byId },
    ({ user, params }) => deletePet(services, user.id, params.id),
  );

  route(
    'DELETE /api/accounts/v1/me',
    {
      summary: 'Delete your account and all its data',
      body: z.object({ password: field.password }),
    },
    (request) =>
      deleteAccount(services, request.user, request.body.password, clientAddress(request)),
  );
}
