import { DAY, HOUR } from '../../common/time.js';
import { Refusal } from './errors.js';
import { digest, newSecret } from './secrets.js';

const LIFETIMES = { confirm: 2 * DAY, careConfirm: 2 * DAY, reset: HOUR, preview: HOUR };

/** Issues an expiring token for one purpose. Only its digest is stored. */
export async function issueLink({ db, now }, purpose, userId, subject = null) {
  const token = newSecret();
  await db
    .insertInto('links')
    .values({ id: digest(token), purpose, userId, subject, expiresAt: now() + LIFETIMES[purpose] })
    .execute();
  return token;
}

async function liveLink(query, now, purpose, token) {
  const link = await query
    .where('id', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!link)
    throw new Refusal(404, 'This link has expired or was already used. Ask for a new one.');
  return link;
}

/** Reads a link without using it up, as a mail scanner's visit must. */
export const readLink = ({ db, now }, purpose, token) =>
  liveLink(db.selectFrom('links').selectAll(), now, purpose, token);

export const spendLink = ({ db, now }, purpose, token) =>
  liveLink(db.deleteFrom('links').returningAll(), now, purpose, token);

export const revokeLinks = (db, purpose, userId) =>
  db.deleteFrom('links').where('userId', '=', userId).where('purpose', '=', purpose).execute();
