import { z } from 'zod';
import { QUICK_REPLIES } from '../../common/inputs.js';
import { maybeNumber, maybeText, moment } from '../core/http/shapes.js';

export const replyShape = z.object({
  by: z.enum(['owner', 'caretaker']),
  name: maybeText,
  quick: z.enum(Object.keys(QUICK_REPLIES)).nullable(),
  text: maybeText,
  at: moment,
});

export const scanShape = z.object({
  id: z.string(),
  tagCode: z.string(),
  petId: z.string(),
  at: moment,
  lat: maybeNumber,
  lng: maybeNumber,
  accuracyM: maybeNumber,
  note: maybeText,
  finderPhone: maybeText,
  replies: z.array(replyShape),
  canReply: z.boolean(),
});
