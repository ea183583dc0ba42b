import { readPhone, splitExtension } from '../../common/phone.js';
import { forgetAlerts } from '../alerts/inbox.js';
import { signalChange, signalEnd } from '../core/bus.js';
import { countRows, insertRow, lockRow, rowById } from '../core/database/rows.js';
import { endOfDayIn, phaseOf, startOfDayIn } from '../core/days.js';
import { found, invalid } from '../core/errors.js';
import { cancelMail, isMailFailing } from '../core/mail/queue.js';
import { newId, newSecret } from '../core/secrets.js';
import { lockOwnedPet, ownedPet } from '../pets/access.js';

const caretakerOf = (db, petId) =>
  db.selectFrom('caretakers').selectAll().where('petId', '=', petId).executeTakeFirst();

const caretakersOn = (db, linkId) =>
  db.selectFrom('caretakers').selectAll().where('linkId', '=', linkId).execute();

async function newLinkId(db) {
  const link = { id: newId(), token: newSecret(), stopToken: newSecret(), pushToken: newSecret() };
  return (await insertRow(db, 'careLinks', link)).id;
}

/** Takes a pet out of its caretaker's care. A link left with no pets dies, with its socket and mail. */
export async function endCare(inside, petId) {
  const { db } = inside;
  const ended = await db
    .deleteFrom('caretakers')
    .where('petId', '=', petId)
    .returning('linkId')
    .executeTakeFirst();
  if (!ended) return;
  const recipientId = ended.linkId;
  await forgetAlerts(db, { recipientId, petId });
  if (await countRows(db, 'caretakers', 'linkId', recipientId)) {
    await cancelMail(db, { recipientId, petId });
    return signalChange(inside, [{ id: recipientId }]);
  }
  await cancelMail(db, { recipientId });
  await db.deleteFrom('careLinks').where('id', '=', recipientId).execute();
  signalEnd(inside, [recipientId]);
}

async function putInCare(inside, caretaker) {
  const { db, now } = inside;
  const { petId, linkId } = caretaker;
  if ((await caretakerOf(db, petId))?.linkId !== linkId) await endCare(inside, petId);
  await db
    .insertInto('caretakers')
    .values(caretaker)
    .onConflict((clash) => clash.column('petId').doUpdateSet(caretaker))
    .execute();
  if (phaseOf(caretaker, now()) !== 'during') await cancelMail(db, { recipientId: linkId, petId });
  signalChange(inside, [{ id: linkId }]);
}

async function linkState({ db, settings }, link) {
  if (link.email && settings.smtpUrl)
    return (await isMailFailing(db, link.id)) ? 'email_failing' : 'email_on';
  return link.openedAt ? 'opened' : 'not_opened';
}

async function describeCare(services, petId) {
  const { db, now, settings } = services;
  const caretaker = found(await caretakerOf(db, petId), 'caretaker');
  const link = await rowById(db, 'careLinks', caretaker.linkId);
  const hasSameCover = (other) =>
    ['name', 'startsOn', 'endsOn', 'timeZone'].every((key) => other[key] === caretaker[key]);
  const phase = phaseOf(caretaker, now());
  return {
    ...caretaker,
    ...splitExtension(caretaker.phone),
    phase,
    active: phase === 'during',
    startsAt: startOfDayIn(caretaker.startsOn, caretaker.timeZone),
    endsAt: endOfDayIn(caretaker.endsOn, caretaker.timeZone),
    link: `${settings.publicUrl}/c/${link.token}`,
    linkState: await linkState(services, link),
    petIds: (await caretakersOn(db, link.id)).filter(hasSameCover).map((other) => other.petId),
  };
}

export async function readCaretaker(services, ownerId, petId) {
  await ownedPet(services.db, ownerId, petId);
  return describeCare(services, petId);
}

// One link can span an owner's pets, so changes take turns on the owner.
const changingCare = (services, ownerId, petId, work) =>
  services.transact(async (inside) => {
    await lockOwnedPet(inside, ownerId, petId);
    await lockRow(inside, 'users', ownerId);
    return work(inside, await caretakerOf(inside.db, petId));
  });

/** The link stays while the phone does, so new dates need no new link. */
export const saveCaretaker = (services, owner, petId, input) =>
  changingCare(services, owner.id, petId, async (inside, before) => {
    const { number: phone, problem } = readPhone(input.phone, owner.country);
    if (problem) throw invalid('phone', problem);
    const linkId = before?.phone === phone ? before.linkId : await newLinkId(inside.db);
    // A new number for the same person is a correction, so the old link must lose all its pets.
    if (before?.name === input.name && before.phone !== phone) {
      for (const each of await caretakersOn(inside.db, before.linkId))
        await putInCare(inside, { ...each, linkId, phone });
    }
    await putInCare(inside, {
      ...input,
      petId,
      linkId,
      phone,
      timeZone: input.timeZone ?? owner.timeZone,
    });
    return describeCare(inside, petId);
  });

export const clearCaretaker = (services, ownerId, petId) =>
  changingCare(services, ownerId, petId, (inside) => endCare(inside, petId));

export const applyToOtherPets = (services, ownerId, petId) =>
  changingCare(services, ownerId, petId, async (inside, caretaker) => {
    found(caretaker, 'caretaker');
    const pets = await inside.db
      .selectFrom('pets')
      .select('id')
      .where('ownerId', '=', ownerId)
      .execute();
    for (const pet of pets) await putInCare(inside, { ...caretaker, petId: pet.id });
    return describeCare(inside, petId);
  });

export const renewLink = (services, ownerId, petId) =>
  changingCare(services, ownerId, petId, async (inside, caretaker) => {
    const sharing = await caretakersOn(inside.db, found(caretaker, 'caretaker').linkId);
    const linkId = await newLinkId(inside.db);
    for (const each of sharing) await putInCare(inside, { ...each, linkId });
    return describeCare(inside, petId);
  });
