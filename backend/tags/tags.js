import { customAlphabet } from 'nanoid';
import { ACTIVATION_POINTS } from '../../common/points.js';
import { readTagCode, TAG_ALPHABET, TAG_LENGTH } from '../../common/tagCode.js';
import { conflict, found, Refusal } from '../core/errors.js';
import { limitFailures } from '../core/limits.js';
import { lockOwnedPet, ownedPet } from '../pets/access.js';
import { addPoints } from '../points/ledger.js';

const RETIRED = { state: 'retired', petId: null };
const STARTER_TAGS = 4;

// A tag maker's spreadsheet would rewrite a code such as 01234567, 1234E567 or 1MAR2027.
const READS_AS_NUMBER = /^\d+(E|JAN|FEB|MAR|APR|MAY|SEPT?|DEC)?\d+$/;

const anyCode = customAlphabet(TAG_ALPHABET, TAG_LENGTH);

function randomCode() {
  const code = anyCode();
  return READS_AS_NUMBER.test(code) ? randomCode() : code;
}

export async function mintTags(db, count, { starter = 0 } = {}) {
  const codes = [];
  while (codes.length < count) {
    const length = Math.min(count - codes.length, 2000);
    const minted = await db
      .insertInto('tags')
      .values(Array.from({ length }, () => ({ code: randomCode(), starter })))
      .onConflict((clash) => clash.doNothing())
      .returning('code')
      .execute();
    codes.push(...minted.map((tag) => tag.code));
  }
  return codes;
}

/** The starter tags that are still unused, minting them first if there are no tags at all. */
export async function unusedStarterTags(db) {
  const tags = db.selectFrom('tags').select('code');
  if (!(await tags.limit(1).executeTakeFirst())) await mintTags(db, STARTER_TAGS, { starter: 1 });
  const unused = await tags
    .where('starter', '=', 1)
    .where('state', '=', 'unassigned')
    .orderBy('code')
    .execute();
  return unused.map((tag) => tag.code);
}

async function bindTag(inside, ownerId, petId, code) {
  const { db, now } = inside;
  await lockOwnedPet(inside, ownerId, petId);
  const tag = await db
    .updateTable('tags')
    .set({ state: 'active', petId, activatedAt: now() })
    .where('code', '=', code)
    .where('state', '=', 'unassigned')
    .returningAll()
    .executeTakeFirst();
  if (!tag) {
    const known = await db
      .selectFrom('tags')
      .select('code')
      .where('code', '=', code)
      .executeTakeFirst();
    throw known ? conflict('Tag already activated') : new Refusal(404, 'Unknown code');
  }
  await addPoints(inside, ownerId, ACTIVATION_POINTS, 'activation');
  return tag;
}

export async function activateTag(services, ownerId, address, { petId, code }) {
  await ownedPet(services.db, ownerId, petId);
  return limitFailures(
    services,
    { activationGuesses: ownerId, activationGuessesPerAddress: address },
    () => services.transact((inside) => bindTag(inside, ownerId, petId, readTagCode(code) ?? '')),
  );
}

export async function retireTag(db, ownerId, code) {
  const tag = await db
    .updateTable('tags')
    .set(RETIRED)
    .where('code', '=', readTagCode(code) ?? '')
    .where('petId', 'in', db.selectFrom('pets').select('id').where('ownerId', '=', ownerId))
    .returningAll()
    .executeTakeFirst();
  return found(tag, 'tag');
}

export const retireTagsOf = (db, petId) =>
  db.updateTable('tags').set(RETIRED).where('petId', '=', petId).execute();

export async function tagOfPet(db, petId, code) {
  const tag = db
    .selectFrom('tags')
    .selectAll()
    .where('code', '=', readTagCode(code) ?? '')
    .where('petId', '=', petId);
  return found(await tag.executeTakeFirst(), 'tag');
}
