import { sql } from 'kysely';
import { CENTS_PER_POINT } from '../../common/points.js';
import {
  earlierSend,
  insertRow,
  lockRow,
  readPage,
  rowById,
  updateRow,
} from '../core/database/rows.js';
import { invalid, Refusal } from '../core/errors.js';
import { newId } from '../core/secrets.js';

const REDEMPTION = 'redemption';

/** Writes one ledger entry and moves the balance with it. Call it inside a transaction. */
export async function addPoints({ db, now }, userId, delta, reason, id = newId()) {
  await insertRow(db, 'pointsEntries', { id, userId, delta, reason, at: now() });
  await updateRow(db, 'users', userId, { pointsBalance: sql`"pointsBalance" + ${delta}` });
}

const isRedemptionOpen = async (db) => Boolean(await rowById(db, 'switchesOn', REDEMPTION));

export const setRedemption = (db, open) =>
  open
    ? db
        .insertInto('switchesOn')
        .values({ id: REDEMPTION })
        .onConflict((clash) => clash.doNothing())
        .execute()
    : db.deleteFrom('switchesOn').where('id', '=', REDEMPTION).execute();

export async function readBalance(db, userId) {
  const { pointsBalance, creditCents } = await rowById(db, 'users', userId);
  return { balance: pointsBalance, creditCents, redemptionOpen: await isRedemptionOpen(db) };
}

export const listEntries = (db, userId, page) =>
  readPage(
    db.selectFrom('pointsEntries').selectAll().where('userId', '=', userId),
    'pointsEntries',
    'at',
    page,
  );

export const convertPoints = (services, userId, { id, points }) =>
  services.transact(async (inside) => {
    const { db } = inside;
    const user = await lockRow(inside, 'users', userId);
    if (!(await earlierSend(db, 'pointsEntries', id, { userId, delta: -points }))) {
      if (!(await isRedemptionOpen(db))) throw new Refusal(403, 'Redemption not open yet');
      if (points > user.pointsBalance) {
        throw invalid('points', `You have only ${user.pointsBalance} points.`);
      }
      await addPoints(inside, userId, -points, 'conversion', id);
      await updateRow(db, 'users', userId, {
        creditCents: user.creditCents + points * CENTS_PER_POINT,
      });
    }
    return readBalance(db, userId);
  });
