import { z } from 'zod';
import * as field from './fields.js';
import { MAX } from './sizes.js';

export const SPECIES = ['dog', 'cat', 'other'];
/** In the order that a finder needs them. */
export const MEDICAL_KINDS = ['allergy', 'medication', 'vet', 'vaccine'];
export const HELPER_ROLES = ['walker', 'partner'];
export const ROLES = ['owner', ...HELPER_ROLES];
export const QUICK_REPLIES = { on_my_way: 'On my way', please_call: 'Please call me' };

const choice = (values) => z.enum(values, `Choose one of: ${values.join(', ')}.`);
const note = field.optionalText(MAX.note, { multiline: true });
const place = { lat: field.latitude, lng: field.longitude };

export const emailInput = z.object({ email: field.email });

export const signInInput = emailInput.extend({ password: field.password });

export const registerInput = emailInput.extend({
  password: field.newPassword,
  country: field.country.nullish(),
  timeZone: field.timeZone.nullish(),
});

export const profileInput = z
  .object({
    phone: field.typedPhone.nullable(),
    whatsapp: field.typedPhone.nullable(),
    city: field.optionalText(MAX.city),
    country: field.country.nullable(),
    timeZone: field.timeZone,
    emailAlerts: field.toggle,
  })
  .partial();

export const petInput = z.object({
  name: field.requiredText(MAX.petName, "Enter your pet's name."),
  species: choice(SPECIES),
  breed: field.optionalText(MAX.breed),
  photoUrl: field.optionalText(300),
  message: field.optionalText(MAX.ownerMessage, { multiline: true }),
  showPhone: field.toggle.optional(),
  showWhatsapp: field.toggle.optional(),
});

export const medicalInput = z.object({
  kind: choice(MEDICAL_KINDS),
  title: field.requiredText(MAX.medicalTitle, 'Enter a title.'),
  detail: field.optionalText(MAX.medicalDetail, { multiline: true }),
  date: field.day.nullish(),
  labelPhotoUrl: field.optionalText(300),
  publicVisible: field.toggle.optional(),
});

export const caretakerInput = z
  .object({
    name: field.requiredText(MAX.personName, "Enter the caretaker's name."),
    phone: field.typedPhone,
    startsOn: field.day,
    endsOn: field.day,
    timeZone: field.timeZone.nullish(),
  })
  .refine(({ startsOn, endsOn }) => endsOn >= startsOn, {
    path: ['endsOn'],
    error: 'The end date cannot be before the start date.',
  });

export const locationInput = z.object({ ...place, accuracyM: field.accuracy.nullish() });

export const finderMessageInput = z.object({ note, phone: field.typedPhone.nullish() });

export const replyInput = z
  .object({ quick: choice(Object.keys(QUICK_REPLIES)).nullish(), text: note })
  .refine(({ quick, text }) => Boolean(quick) !== Boolean(text), {
    path: ['text'],
    error: 'Write a reply or choose a quick one.',
  });

export const lostReportInput = z.object({ city: field.optionalText(MAX.city) });

export const sightingInput = z.object({
  id: field.id.optional(),
  at: field.moment.optional(),
  ...place,
  note,
});

export const walkInput = z
  .object({
    id: field.id.optional(),
    petId: field.id,
    startedAt: field.moment,
    endedAt: field.moment,
    points: z
      .array(
        z.object({ ...place, t: field.epochMs, acc: field.accuracy.nullish() }),
        'Send the points as a list.',
      )
      .meta({ maxItems: MAX.walkPoints }),
  })
  .refine(({ startedAt, endedAt }) => endedAt >= startedAt, {
    path: ['endedAt'],
    error: 'A walk cannot end before it starts.',
  });

export const conversionInput = z.object({
  id: field.id.optional(),
  points: z
    .int('Enter a whole number of points.')
    .min(1, 'Convert at least 1 point.')
    .max(1_000_000_000, 'You do not have that many points.'),
});
