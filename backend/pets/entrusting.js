import { HELPER_ROLES } from '../../common/inputs.js';
import { signalChange } from '../core/bus.js';
import { countRows, readPage } from '../core/database/rows.js';
import { conflict, invalid } from '../core/errors.js';
import { CAPS, limitFailures } from '../core/limits.js';
import { lockOwnedPet, ownedPet } from './access.js';
import { withLostAlerts } from './overview.js';

async function walkerByEmail(db, email) {
  const walker = await db
    .selectFrom('users')
    .select(['id', 'email', 'role'])
    .where('email', '=', email)
    .where('role', 'in', HELPER_ROLES)
    .executeTakeFirst();
  if (walker) return walker;
  throw invalid(
    'email',
    'No walker or partner has that address. They can ask for the role in Settings.',
  );
}

export async function entrustPet(services, ownerId, petId, email) {
  await ownedPet(services.db, ownerId, petId);
  const walker = await limitFailures(services, { walkerLookups: ownerId }, () =>
    walkerByEmail(services.db, email),
  );
  if (walker.id === ownerId) throw invalid('email', 'That is your own address.');
  await services.transact(async (inside) => {
    const { db, now } = inside;
    await lockOwnedPet(inside, ownerId, petId);
    await db
      .insertInto('trusts')
      .values({ petId, walkerId: walker.id, createdAt: now() })
      .onConflict((clash) => clash.doNothing())
      .execute();
    if ((await countRows(db, 'trusts', 'petId', petId)) > CAPS.walkersPerPet) {
      throw conflict(`A pet can have at most ${CAPS.walkersPerPet} walkers.`);
    }
    signalChange(inside, [walker]);
  });
  return walker;
}

export const withdrawTrust = (services, ownerId, petId, walkerId) =>
  services.transact(async (inside) => {
    await lockOwnedPet(inside, ownerId, petId);
    await inside.db
      .deleteFrom('trusts')
      .where('petId', '=', petId)
      .where('walkerId', '=', walkerId)
      .execute();
    signalChange(inside, [{ id: walkerId }]);
  });

export const withdrawAllTrustIn = (db, walkerId) =>
  db.deleteFrom('trusts').where('walkerId', '=', walkerId).execute();

export async function listWalkers(db, ownerId, petId) {
  await ownedPet(db, ownerId, petId);
  const items = await db
    .selectFrom('trusts')
    .innerJoin('users', 'users.id', 'walkerId')
    .select(['id', 'email', 'role'])
    .where('petId', '=', petId)
    .orderBy('trusts.createdAt', 'desc')
    .execute();
  return { items, next: null };
}

export async function listEntrustedPets(db, walkerId, page) {
  const entrusted = db
    .selectFrom('trusts')
    .innerJoin('pets', 'pets.id', 'petId')
    .selectAll('pets')
    .where('walkerId', '=', walkerId);
  const { items, next } = await readPage(entrusted, 'pets', 'createdAt', page);
  return { items: await withLostAlerts(db, items), next };
}
