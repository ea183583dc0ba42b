import { countRows, earlierSend, insertRow, readPage, updateRow } from '../core/database/rows.js';
import { conflict, found } from '../core/errors.js';
import { CAPS } from '../core/limits.js';
import { newId } from '../core/secrets.js';
import { lockOwnedPet, ownedPet } from '../pets/access.js';
import { claimPhoto, dropUnusedPhotos, photoUrlOf } from '../photos/photos.js';

const present = (entry) => ({ ...entry, labelPhotoUrl: photoUrlOf(entry.photoId) });

async function lockOwnedEntry({ db, engine }, ownerId, id) {
  const ownedPets = db.selectFrom('pets').select('id').where('ownerId', '=', ownerId);
  const entry = db
    .selectFrom('medicalEntries')
    .selectAll()
    .where('id', '=', id)
    .where('petId', 'in', ownedPets);
  return found(await engine.locked(entry).executeTakeFirst(), 'medical entry');
}

export async function listEntries(db, ownerId, { petId, ...page }) {
  await ownedPet(db, ownerId, petId);
  const entries = db.selectFrom('medicalEntries').selectAll().where('petId', '=', petId);
  return readPage(entries, 'medicalEntries', 'createdAt', page, present);
}

export const addEntry = (services, ownerId, { id, petId, labelPhotoUrl, ...details }) =>
  services.transact(async (inside) => {
    const { db, now } = inside;
    await lockOwnedPet(inside, ownerId, petId);
    const earlier = await earlierSend(db, 'medicalEntries', id, { petId });
    if (earlier) return present(earlier);
    if ((await countRows(db, 'medicalEntries', 'petId', petId)) >= CAPS.entriesPerPet) {
      throw conflict(`A pet can have at most ${CAPS.entriesPerPet} medical entries.`);
    }
    const photoId = await claimPhoto(db, ownerId, labelPhotoUrl, 'labelPhotoUrl');
    const entry = { ...details, id: id ?? newId(), petId, photoId, createdAt: now() };
    return present(await insertRow(db, 'medicalEntries', entry));
  });

export const changeEntry = (services, ownerId, id, { labelPhotoUrl, ...details }) =>
  services.transact(async (inside) => {
    const { db } = inside;
    const before = await lockOwnedEntry(inside, ownerId, id);
    const photoId = await claimPhoto(db, ownerId, labelPhotoUrl, 'labelPhotoUrl');
    const entry = await updateRow(db, 'medicalEntries', id, { ...details, photoId });
    await dropUnusedPhotos(db, [before.photoId]);
    return present(entry);
  });

export const removeEntry = (services, ownerId, id) =>
  services.transact(async (inside) => {
    const { photoId } = await lockOwnedEntry(inside, ownerId, id);
    await inside.db.deleteFrom('medicalEntries').where('id', '=', id).execute();
    await dropUnusedPhotos(inside.db, [photoId]);
  });
