import { endOfDayIn, phaseOf } from '../core/days.js';
import { found } from '../core/errors.js';

/** Adds the owner and the caretaker to a query that includes `pets`. */
export const withHousehold = (query) =>
  query
    .innerJoin('users', 'users.id', 'pets.ownerId')
    .leftJoin('caretakers', 'caretakers.petId', 'pets.id')
    .leftJoin('careLinks', 'careLinks.id', 'caretakers.linkId')
    .select(['pets.id', 'pets.name', 'species', 'breed', 'photoId', 'message', 'status'])
    .select(['showPhone', 'showWhatsapp', 'ownerId', 'users.phone', 'whatsapp', 'users.timeZone'])
    .select(['users.email', 'emailVerified', 'emailAlerts', 'users.pushToken'])
    .select(['linkId', 'startsOn', 'endsOn', 'token', 'stopToken', 'language'])
    .select([
      'caretakers.name as careName',
      'caretakers.phone as carePhone',
      'caretakers.timeZone as careTimeZone',
      'careLinks.email as careEmail',
      'careLinks.pushToken as carePushToken',
    ]);

function activeCaretaker(row, at) {
  const { startsOn, endsOn, careTimeZone: timeZone } = row;
  if (!row.linkId || phaseOf({ startsOn, endsOn, timeZone }, at) !== 'during') return null;
  return {
    id: row.linkId,
    name: row.careName,
    phone: row.carePhone,
    pushToken: row.carePushToken,
    alertAddress: row.careEmail,
    timeZone,
    language: row.language,
    link: { token: row.token, stopToken: row.stopToken },
    coverEndsAt: endOfDayIn(endsOn, timeZone),
  };
}

/** A pet with its owner and, only while the period lasts, its caretaker. Both are its `guardians`. */
export function toHousehold(row, at) {
  const { id, name, species, breed, photoId, message, status, showPhone, showWhatsapp } = row;
  const owner = {
    id: row.ownerId,
    phone: row.phone,
    whatsapp: row.whatsapp,
    pushToken: row.pushToken,
    alertAddress: row.emailVerified && row.emailAlerts ? row.email : null,
    timeZone: row.timeZone,
    language: 'en',
  };
  const caretaker = activeCaretaker(row, at);
  return {
    pet: { id, name, species, breed, photoId, message, status, showPhone, showWhatsapp },
    owner,
    caretaker,
    guardians: caretaker ? [owner, caretaker] : [owner],
  };
}

export async function householdOf({ db, now }, petId) {
  const row = await withHousehold(db.selectFrom('pets'))
    .where('pets.id', '=', petId)
    .executeTakeFirst();
  return toHousehold(found(row, 'pet'), now());
}

export const walkersOf = (db, petId) =>
  db.selectFrom('trusts').select('walkerId as id').where('petId', '=', petId).execute();

/** Everyone who may be looking at the live map. */
export const watchersOf = async ({ db }, { pet, guardians }) => [
  ...guardians,
  ...(await walkersOf(db, pet.id)),
];
