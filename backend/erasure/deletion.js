import { checkPassword } from '../accounts/passwords.js';
import { forgetAlerts } from '../alerts/inbox.js';
import { endCare } from '../caretakers/caretakers.js';
import { signalEnd } from '../core/bus.js';
import { invalid } from '../core/errors.js';
import { cancelMail } from '../core/mail/queue.js';
import { lockOwnedPet } from '../pets/access.js';
import { dropUnusedPhotos } from '../photos/photos.js';
import { retireTagsOf } from '../tags/tags.js';

// Medical entries, scans, sightings and walks go with the pet through their foreign keys.
async function erasePet(inside, pet) {
  const { db } = inside;
  const labels = await db
    .selectFrom('medicalEntries')
    .select('photoId')
    .where('petId', '=', pet.id)
    .execute();
  await retireTagsOf(db, pet.id);
  await endCare(inside, pet.id);
  await cancelMail(db, { recipientId: pet.ownerId, petId: pet.id });
  const cityAlerts = await db
    .deleteFrom('lostAlerts')
    .where('petId', '=', pet.id)
    .returning('id')
    .execute();
  await db.deleteFrom('pets').where('id', '=', pet.id).execute();
  for (const match of [...cityAlerts, { recipientId: pet.ownerId, petId: pet.id }])
    await forgetAlerts(db, match);
  await dropUnusedPhotos(
    db,
    [pet, ...labels].map((row) => row.photoId),
  );
}

export const deletePet = (services, ownerId, petId) =>
  services.transact(async (inside) => erasePet(inside, await lockOwnedPet(inside, ownerId, petId)));

export async function deleteAccount(services, user, password, address) {
  const refusal = invalid('password', 'That password is wrong.');
  await checkPassword(services, { user, email: user.email, password, address }, refusal);
  await services.transact(async (inside) => {
    const { db, engine } = inside;
    const pets = await engine
      .locked(db.selectFrom('pets').selectAll().where('ownerId', '=', user.id))
      .execute();
    for (const pet of pets) await erasePet(inside, pet);
    await forgetAlerts(db, { recipientId: user.id });
    await cancelMail(db, { recipientId: user.id });
    await db.deleteFrom('users').where('id', '=', user.id).execute();
    signalEnd(inside, [user.id]);
  });
}
