import { NIL as BEFORE_EVERYONE } from 'uuid';
import { cityKey } from '../../common/city.js';
import { announce } from '../alerts/announce.js';
import { maySeeReach } from '../alerts/inbox.js';
import { signalChange } from '../core/bus.js';
import { insertRow, lockRow, rowById, updateRow } from '../core/database/rows.js';
import { found, invalid, Refusal } from '../core/errors.js';
import { spend } from '../core/limits.js';
import { newId } from '../core/secrets.js';
import { handlesPet, lockHandledPet, lockOwnedPet } from '../pets/access.js';
import { householdOf, watchersOf } from '../pets/household.js';
import { photoUrlOf } from '../photos/photos.js';
import { finishSending } from './fanOut.js';

export function refuseIfSuspended(user) {
  if (user.suspended) {
    throw new Refusal(
      403,
      'This account is suspended from sending alerts and sightings. Its tags still work.',
    );
  }
}

/** Marks the pet lost and opens an alert in this city, unless one there already covers as many people. */
async function openAlert(inside, pet, { kind, city, reporterId }) {
  const { db, now } = inside;
  const key = cityKey(city);
  const current = await db
    .selectFrom('lostAlerts')
    .selectAll()
    .where('petId', '=', pet.id)
    .where('closedAt', 'is', null)
    .where('cityKey', '=', key)
    .executeTakeFirst();
  if (current && (current.kind === 'lost' || kind === 'slipped'))
    return { alert: current, isNew: false };

  if (key) await spend(inside, 'lostAlerts', reporterId ?? pet.ownerId);
  const sentAt = now();
  await updateRow(db, 'pets', pet.id, {
    status: 'lost',
    lostAt: pet.lostAt ?? sentAt,
    lostCity: city || pet.lostCity,
  });
  const sending = { kind, city, reporterId, sentAt, sendingAfter: key ? BEFORE_EVERYONE : null };
  const alert = current
    ? await updateRow(db, 'lostAlerts', current.id, sending)
    : await insertRow(db, 'lostAlerts', { ...sending, id: newId(), petId: pet.id, cityKey: key });
  signalChange(inside, await watchersOf(inside, await householdOf(inside, pet.id)));
  return { alert, isNew: true };
}

async function openAndSend(services, open) {
  const { id } = await services.transact(open);
  await finishSending(services, id);
  return found(await rowById(services.db, 'lostAlerts', id), 'pet');
}

export const reportLost = (services, owner, petId, city = owner.city) =>
  openAndSend(services, async (inside) => {
    const pet = await lockOwnedPet(inside, owner.id, petId);
    refuseIfSuspended(owner);
    if (!city) throw invalid('city', 'Set your city');
    const { alert } = await openAlert(inside, pet, { kind: 'lost', city, reporterId: owner.id });
    return alert;
  });

async function openSlipped(inside, pet, city, reporterId) {
  const { alert, isNew } = await openAlert(inside, pet, { kind: 'slipped', city, reporterId });
  if (isNew) {
    const { guardians } = await householdOf(inside, pet.id);
    const news = { event: 'slipped', pet, at: alert.sentAt, path: `/pets/${pet.id}` };
    await announce(inside, [
      { id: alert.id, kind: 'slipped', recipients: guardians, news, urgent: true },
    ]);
  }
  return alert;
}

export const reportSlipped = (services, walker, petId) =>
  openAndSend(services, async (inside) => {
    const pet = await lockHandledPet(inside, walker.id, petId);
    refuseIfSuspended(walker);
    return openSlipped(inside, pet, walker.city, walker.id);
  });

/** The caller has checked that the caretaker is active. A suspended owner's city is not alerted. */
export const reportSlippedFromCare = (services, petId) =>
  openAndSend(services, async (inside) => {
    const pet = found(await lockRow(inside, 'pets', petId), 'pet');
    const owner = await rowById(inside.db, 'users', pet.ownerId);
    return openSlipped(inside, pet, owner.suspended ? '' : owner.city, null);
  });

const closing = ({ db, now }, outcome) =>
  db
    .updateTable('lostAlerts')
    .set({ closedAt: now(), outcome, sendingAfter: null })
    .where('closedAt', 'is', null);

export const markFound = (services, ownerId, petId) =>
  services.transact(async (inside) => {
    await lockOwnedPet(inside, ownerId, petId);
    await closing(inside, 'found').where('petId', '=', petId).execute();
    signalChange(inside, await watchersOf(inside, await householdOf(inside, petId)));
    return updateRow(inside.db, 'pets', petId, { status: 'safe', lostAt: null, lostCity: null });
  });

export function withdrawAlertsOf(inside, userId) {
  const ownPets = inside.db.selectFrom('pets').select('id').where('ownerId', '=', userId);
  return closing(inside, 'withdrawn')
    .where((where) => where('reporterId', '=', userId).or('petId', 'in', ownPets))
    .execute();
}

/** A city alert as one of its recipients may see it. The pet shows only while it is open. */
export async function readLostAlert(db, user, id) {
  const alert = found(await rowById(db, 'lostAlerts', id), 'alert');
  const pet = await rowById(db, 'pets', alert.petId);
  const canSeeRoute = await handlesPet(db, user.id, pet);
  const received = db
    .selectFrom('alerts')
    .select('id')
    .where('id', '=', id)
    .where('recipientId', '=', user.id);
  found(canSeeRoute || (await received.executeTakeFirst()), 'alert');
  return {
    ...alert,
    canSeeRoute,
    reachedCount: maySeeReach(user, pet.ownerId) ? alert.reachedCount : null,
    pet: alert.closedAt ? null : { ...pet, photoUrl: photoUrlOf(pet.photoId) },
  };
}
