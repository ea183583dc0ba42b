import { DAY } from '../../common/time.js';
import { signalEnd } from '../core/bus.js';
import { insertRow, lockRow, updateRow } from '../core/database/rows.js';
import { digest, newSecret } from '../core/secrets.js';

export const SESSION_IDLE_MS = 90 * DAY;

/** Signs a device in, and gives the person a push token if this is their only device. */
export async function openSession(inside, userId) {
  const { db, now } = inside;
  const token = newSecret();
  const { pushToken } = await lockRow(inside, 'users', userId);
  await insertRow(db, 'sessions', { id: digest(token), userId, createdAt: now(), seenAt: now() });
  return {
    token,
    user: await updateRow(db, 'users', userId, { pushToken: pushToken ?? newSecret() }),
  };
}

export async function readSession({ db, now }, token) {
  const id = digest(token);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .select(['seenAt', 'sessions.createdAt as signedInAt'])
    .where('sessions.id', '=', id)
    .where('seenAt', '>', now() - SESSION_IDLE_MS)
    .executeTakeFirst();
  if (!row) return null;
  const { seenAt, signedInAt, ...user } = row;
  if (now() - seenAt > DAY) await updateRow(db, 'sessions', id, { seenAt: now() });
  return { user, session: { id, createdAt: signedInAt } };
}

/** The topics that a signed-in device's socket hears. */
export async function sessionTopics(services, token) {
  const caller = await readSession(services, token);
  return caller && [caller.user.pushToken, caller.user.id, caller.session.id];
}

/** Signs out one device, or all when no `sessionId` is given. The push token goes with the last. */
export async function endSessions(inside, userId, sessionId) {
  const { db } = inside;
  await lockRow(inside, 'users', userId);
  const ended = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(sessionId), (all) => all.where('id', '=', sessionId))
    .returning('id')
    .execute();
  const another = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  if (!another) await updateRow(db, 'users', userId, { pushToken: null });
  signalEnd(
    inside,
    ended.map((session) => session.id),
  );
}
