import { z } from 'zod';
import * as field from '../../common/fields.js';
import { emailInput, HELPER_ROLES, petInput } from '../../common/inputs.js';
import { routesOf } from '../core/http/route.js';
import { byId, listOf, pageQuery } from '../core/http/shapes.js';
import { ownedPet } from './access.js';
import { entrustPet, listEntrustedPets, listWalkers, withdrawTrust } from './entrusting.js';
import { listPets, withOverview } from './overview.js';
import { addPet, changePet } from './pets.js';
import { entrustedPetShape, petShape } from './shapes.js';

const walkerShape = z.object({ id: z.string(), email: z.string(), role: z.enum(HELPER_ROLES) });

export function petRoutes(app, services) {
  const route = routesOf(app);
  const { db } = services;
  const present = async (pet) => (await withOverview(services, [pet]))[0];

  route(
    'GET /api/pets/v1',
    { summary: 'Your pets', query: pageQuery, returns: listOf(petShape) },
    ({ user, query }) => listPets(services, user.id, query),
  );

  route(
    'POST /api/pets/v1',
    {
      summary: 'Add a pet',
      body: petInput.extend({ id: field.id.optional() }),
      status: 201,
      returns: petShape,
    },
    ({ user, body }) => addPet(services, user.id, body).then(present),
  );

  route(
    'GET /api/pets/v1/:id',
    { summary: 'One of your pets', params: byId, returns: petShape },
    ({ user, params }) => ownedPet(db, user.id, params.id).then(present),
  );

  route(
    'PATCH /api/pets/v1/:id',
    { summary: 'Change a pet', params: byId, body: petInput.partial(), returns: petShape },
    ({ user, params, body }) => changePet(services, user.id, params.id, body).then(present),
  );

  route(
    'GET /api/pets/v1/entrusted',
    { summary: 'Pets entrusted to you', query: pageQuery, returns: listOf(entrustedPetShape) },
    ({ user, query }) => listEntrustedPets(db, user.id, query),
  );

  route(
    'GET /api/pets/v1/:id/walkers',
    { summary: 'Who a pet is entrusted to', params: byId, returns: listOf(walkerShape) },
    ({ user, params }) => listWalkers(db, user.id, params.id),
  );

  route(
    'POST /api/pets/v1/:id/walkers',
    {
      summary: 'Entrust a pet to a walker or partner',
      params: byId,
      body: emailInput,
      status: 201,
      returns: walkerShape,
    },
    ({ user, params, body }) => entrustPet(services, user.id, params.id, body.email),
  );

  route(
    'DELETE /api/pets/v1/:id/walkers/:walkerId',
    { summary: 'Withdraw trust from a walker', params: byId.extend({ walkerId: field.id }) },
    ({ user, params }) => withdrawTrust(services, user.id, params.id, params.walkerId),
  );
}
