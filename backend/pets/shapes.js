import { z } from 'zod';
import { SPECIES } from '../../common/inputs.js';
import { flag, maybeNumber, maybeText, moment } from '../core/http/shapes.js';

export const tagShape = z.object({
  code: z.string(),
  petId: maybeText,
  activatedAt: moment.nullable(),
  state: z.enum(['unassigned', 'active', 'retired']),
});

export const lostAlertShape = z.object({
  id: z.string(),
  petId: z.string(),
  kind: z.enum(['lost', 'slipped']),
  city: z.string(),
  sentAt: moment,
  reachedCount: z.int(),
  closedAt: moment.nullable(),
});

/** All that a neighbour learns of a lost pet. */
export const lostPetShape = z.object({
  id: z.string(),
  name: z.string(),
  species: z.enum(SPECIES),
  breed: maybeText,
  photoUrl: maybeText,
  message: maybeText,
});

export const entrustedPetShape = lostPetShape.extend({
  status: z.enum(['safe', 'lost']),
  lostAt: moment.nullable(),
  lostCity: maybeText,
  lostAlert: lostAlertShape.nullable(),
});

export const petShape = entrustedPetShape.extend({
  ownerId: z.string(),
  showPhone: flag,
  showWhatsapp: flag,
  tags: z.array(tagShape),
  hasCaretaker: z.boolean(),
  caretakerActive: z.boolean(),
  latestScan: z
    .object({ id: z.string(), at: moment, lat: maybeNumber, lng: maybeNumber })
    .nullable(),
});
