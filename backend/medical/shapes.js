import { z } from 'zod';
import { MEDICAL_KINDS } from '../../common/inputs.js';
import { flag, maybeText } from '../core/http/shapes.js';

export const publicEntryShape = z.object({
  kind: z.enum(MEDICAL_KINDS),
  title: z.string(),
  detail: maybeText,
  date: maybeText,
  labelPhotoUrl: maybeText,
});

export const entryShape = publicEntryShape.extend({
  id: z.string(),
  petId: z.string(),
  publicVisible: flag,
});
