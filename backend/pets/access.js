import { lockRow, rowById } from '../core/database/rows.js';
import { found } from '../core/errors.js';

/** The owner's pet. Anyone else gets 404. */
export async function ownedPet(db, userId, petId) {
  const pet = await rowById(db, 'pets', petId);
  return found(pet?.ownerId === userId && pet, 'pet');
}

/** The owner's pet, held until the transaction ends. */
export async function lockOwnedPet(inside, userId, petId) {
  const pet = await lockRow(inside, 'pets', petId);
  return found(pet?.ownerId === userId && pet, 'pet');
}

/** Whether this person owns the pet or is entrusted with it. */
export async function handlesPet(db, userId, pet) {
  if (pet.ownerId === userId) return true;
  const trust = await db
    .selectFrom('trusts')
    .select('petId')
    .where('petId', '=', pet.id)
    .where('walkerId', '=', userId)
    .executeTakeFirst();
  return Boolean(trust);
}

const ifHandled = async (db, userId, pet) =>
  found(pet && (await handlesPet(db, userId, pet)) && pet, 'pet');

export const handledPet = async (db, userId, petId) =>
  ifHandled(db, userId, await rowById(db, 'pets', petId));

export const lockHandledPet = async (inside, userId, petId) =>
  ifHandled(inside.db, userId, await lockRow(inside, 'pets', petId));
