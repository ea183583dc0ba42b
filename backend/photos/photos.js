import { invalid, notFound } from '../core/errors.js';
import { spend } from '../core/limits.js';
import { newSecret } from '../core/secrets.js';
import { renderSizes } from './render.js';

export const photoUrlOf = (photoId) => (photoId ? `/api/photos/v1/${photoId}` : null);

export async function storePhoto(services, ownerId, file) {
  await spend(services, 'photos', ownerId);
  const id = newSecret();
  const sizes = await renderSizes(file);
  await services.db
    .insertInto('photos')
    .values({ id, ownerId, unusedSince: services.now(), ...sizes })
    .execute();
  return photoUrlOf(id);
}

/** The id of the owner's upload at this address. Undefined and null pass through. */
export async function claimPhoto(db, ownerId, url, fieldName) {
  if (!url) return url;
  const photo = await db
    .updateTable('photos')
    .set({ unusedSince: null })
    .where('id', '=', url.match(/\/api\/photos\/v1\/(\w+)/)?.[1] ?? '')
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirst();
  if (!photo) throw invalid(fieldName, 'That photo was not found. Upload it again.');
  return photo.id;
}

const usesIn = (db, table) =>
  db.selectFrom(table).select('photoId').whereRef('photoId', '=', 'photos.id');

/** Deletes those of these photos that no pet or medical entry shows any more. */
export async function dropUnusedPhotos(db, photoIds) {
  const ids = photoIds.filter(Boolean);
  if (!ids.length) return;
  await db
    .deleteFrom('photos')
    .where('id', 'in', ids)
    .where(({ not, exists }) => not(exists(usesIn(db, 'pets'))))
    .where(({ not, exists }) => not(exists(usesIn(db, 'medicalEntries'))))
    .execute();
}

/** A hidden entry's label is served only when `readViewerId()` gives its owner. */
export async function readPhoto(db, id, size, readViewerId) {
  const photo = await db
    .selectFrom('photos')
    .select(({ exists }) => [
      'ownerId',
      `${size} as bytes`,
      exists(usesIn(db, 'pets')).as('isPortrait'),
      exists(usesIn(db, 'medicalEntries')).as('isLabel'),
      exists(usesIn(db, 'medicalEntries').where('publicVisible', '=', 1)).as('isVisibleLabel'),
    ])
    .where('id', '=', id)
    .executeTakeFirst();
  const hidden = photo?.isLabel && !photo.isVisibleLabel && !photo.isPortrait;
  if (!photo || (hidden && (await readViewerId()) !== photo.ownerId)) throw notFound('photo');
  return photo;
}
