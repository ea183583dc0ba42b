import { z } from 'zod';
import { caretakerInput } from '../../common/inputs.js';
import { routesOf } from '../core/http/route.js';
import { byPetId, maybeText, moment } from '../core/http/shapes.js';
import {
  applyToOtherPets,
  clearCaretaker,
  readCaretaker,
  renewLink,
  saveCaretaker,
} from './caretakers.js';

const caretakerShape = z.object({
  petId: z.string(),
  name: z.string(),
  phone: z.string(),
  phoneExtension: maybeText,
  startsOn: z.string(),
  endsOn: z.string(),
  timeZone: z.string(),
  startsAt: moment,
  endsAt: moment,
  phase: z.enum(['before', 'during', 'after']),
  active: z.boolean(),
  link: z.string(),
  linkState: z.enum(['not_opened', 'opened', 'email_on', 'email_failing']),
  petIds: z.array(z.string()).describe('The pets with this same link and cover'),
});

export function caretakerRoutes(app, services) {
  const route = routesOf(app);
  const ofPet = { params: byPetId, returns: caretakerShape };

  route(
    'GET /api/caretakers/v1/:petId',
    { summary: "A pet's caretaker", ...ofPet },
    ({ user, params }) => readCaretaker(services, user.id, params.petId),
  );

  route(
    'PUT /api/caretakers/v1/:petId',
    { summary: "Set a pet's caretaker", body: caretakerInput, ...ofPet },
    ({ user, params, body }) => saveCaretaker(services, user, params.petId, body),
  );

  route(
    'DELETE /api/caretakers/v1/:petId',
    { summary: "Clear a pet's caretaker", params: byPetId },
    ({ user, params }) => clearCaretaker(services, user.id, params.petId),
  );

  route(
    'POST /api/caretakers/v1/:petId/apply-to-all',
    { summary: 'Give all your pets this caretaker, under one link', ...ofPet },
    ({ user, params }) => applyToOtherPets(services, user.id, params.petId),
  );

  route(
    'POST /api/caretakers/v1/:petId/new-link',
    { summary: 'Replace the private link', ...ofPet },
    ({ user, params }) => renewLink(services, user.id, params.petId),
  );
}
