import { countRows, earlierSend, insertRow, lockRow, updateRow } from '../core/database/rows.js';
import { conflict } from '../core/errors.js';
import { CAPS } from '../core/limits.js';
import { newId } from '../core/secrets.js';
import { claimPhoto, dropUnusedPhotos } from '../photos/photos.js';
import { lockOwnedPet } from './access.js';

export const addPet = (services, ownerId, { id, photoUrl, ...details }) =>
  services.transact(async (inside) => {
    const { db, now } = inside;
    await lockRow(inside, 'users', ownerId);
    const earlier = await earlierSend(db, 'pets', id, { ownerId });
    if (earlier) return earlier;
    if ((await countRows(db, 'pets', 'ownerId', ownerId)) >= CAPS.petsPerAccount) {
      throw conflict(`An account can have at most ${CAPS.petsPerAccount} pets.`);
    }
    const photoId = await claimPhoto(db, ownerId, photoUrl, 'photoUrl');
    return insertRow(db, 'pets', {
      ...details,
      id: id ?? newId(),
      ownerId,
      photoId,
      createdAt: now(),
    });
  });

export const changePet = (services, ownerId, petId, { photoUrl, ...details }) =>
  services.transact(async (inside) => {
    const { db } = inside;
    const before = await lockOwnedPet(inside, ownerId, petId);
    const photoId = await claimPhoto(db, ownerId, photoUrl, 'photoUrl');
    const pet = await updateRow(db, 'pets', petId, { ...details, photoId });
    await dropUnusedPhotos(db, [before.photoId]);
    return pet;
  });
