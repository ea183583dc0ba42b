import { sql } from 'kysely';
import { DAY } from '../../../common/time.js';
import { precompiledInsert } from '../database/precompiled.js';
import { newId } from '../secrets.js';

const GIVE_UP_MS = 3 * DAY;

const insertMail = precompiledInsert((db, rows) => db.insertInto('mail').values(rows));

/**
 * Queues letters inside the caller's transaction. Letters to one recipient about one `petId` are
 * paced and folded together; `urgent` ones skip the wait.
 */
export async function queueMail(inside, letters) {
  const { now, afterCommit, mailer } = inside;
  if (!letters.length) return;
  const at = now();
  await insertMail(
    inside,
    letters.map((letter) => ({
      id: newId(),
      recipientId: letter.recipientId,
      petId: letter.petId ?? null,
      address: letter.address,
      subject: letter.subject,
      text: letter.text,
      footer: letter.footer ?? '',
      urgent: letter.urgent ? 1 : 0,
      dueAt: at,
      expiresAt: Math.min(at + GIVE_UP_MS, letter.expiresAt ?? Infinity),
    })),
  );
  afterCommit(mailer.wake);
}

/** Drops the unsent letters that match `{recipientId, petId}`, or either alone. */
export const cancelMail = (db, match) =>
  db
    .deleteFrom('mail')
    .where((where) => where.and(match))
    .execute();

export const cancelAlertMail = (db, recipientId) =>
  db
    .deleteFrom('mail')
    .where('recipientId', '=', recipientId)
    .where('petId', 'is not', null)
    .execute();

export async function isMailFailing(db, recipientId) {
  const stuck = await db
    .selectFrom('mail')
    .select('id')
    .where('recipientId', '=', recipientId)
    .where(sql`attempts > 0`)
    .limit(1)
    .executeTakeFirst();
  return Boolean(stuck);
}
