import { readPage } from '../core/database/rows.js';
import { phaseOf } from '../core/days.js';
import { photoUrlOf } from '../photos/photos.js';

const ofPets = (db, table, pets) =>
  db
    .selectFrom(table)
    .selectAll()
    .where(
      'petId',
      'in',
      pets.map((pet) => pet.id),
    );

function latestScans(db, pets) {
  const latestIds = db
    .selectFrom('pets')
    .select((pet) =>
      pet
        .selectFrom('scans')
        .select('scans.id')
        .whereRef('petId', '=', 'pets.id')
        .orderBy('at', 'desc')
        .orderBy('scans.id', 'desc')
        .limit(1)
        .as('scanId'),
    )
    .where(
      'pets.id',
      'in',
      pets.map((pet) => pet.id),
    );
  return db
    .selectFrom('scans')
    .select(['id', 'petId', 'at', 'lat', 'lng'])
    .where('id', 'in', latestIds)
    .execute();
}

/** Adds each pet's photo address and its newest open alert, a lost one before a slipped one. */
export async function withLostAlerts(db, pets) {
  if (!pets.length) return [];
  const open = await ofPets(db, 'lostAlerts', pets)
    .where('closedAt', 'is', null)
    .orderBy('kind')
    .orderBy('sentAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return pets.map((pet) => ({
    ...pet,
    photoUrl: photoUrlOf(pet.photoId),
    lostAlert: open.find((alert) => alert.petId === pet.id) ?? null,
  }));
}

/** Adds what the owner's screens show beside each pet. */
export async function withOverview({ db, now }, pets) {
  if (!pets.length) return [];
  const tags = await ofPets(db, 'tags', pets).orderBy('activatedAt').execute();
  const caretakers = await ofPets(db, 'caretakers', pets).execute();
  const scans = await latestScans(db, pets);
  return (await withLostAlerts(db, pets)).map((pet) => {
    const isThisPets = (row) => row.petId === pet.id;
    return {
      ...pet,
      message: pet.message ?? '',
      tags: tags.filter(isThisPets),
      hasCaretaker: caretakers.some(isThisPets),
      caretakerActive: caretakers.some(
        (row) => isThisPets(row) && phaseOf(row, now()) === 'during',
      ),
      latestScan: scans.find(isThisPets) ?? null,
    };
  });
}

export async function listPets(services, ownerId, page) {
  const owned = services.db.selectFrom('pets').selectAll().where('ownerId', '=', ownerId);
  const { items, next } = await readPage(owned, 'pets', 'createdAt', page);
  return { items: await withOverview(services, items), next };
}
