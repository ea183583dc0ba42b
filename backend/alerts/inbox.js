import { HELPER_ROLES } from '../../common/inputs.js';
import { MINUTE } from '../../common/time.js';
import { readPage } from '../core/database/rows.js';
import { photoUrlOf } from '../photos/photos.js';

const MOST_UNREAD_COUNTED = 100;
const MOST_MISSED = 50;
/** An alert is stamped before it commits, so one can appear slightly behind a device's last look. */
const OVERLAP_MS = 2 * MINUTE;

const alertsOf = (db, user) =>
  db
    .selectFrom('alerts')
    .innerJoin('pets', 'pets.id', 'alerts.petId')
    .leftJoin('lostAlerts', 'lostAlerts.id', 'alerts.id')
    .selectAll('alerts')
    .select(['ownerId', 'photoId', 'outcome', 'reachedCount'])
    .where('recipientId', '=', user.id);

export const maySeeReach = (user, ownerId) =>
  user.id === ownerId || HELPER_ROLES.includes(user.role);

const presentTo = (user) => (alert) => ({
  ...alert,
  unread: alert.at > user.alertsSeenAt,
  photoUrl: alert.outcome && alert.ownerId !== user.id ? null : photoUrlOf(alert.photoId),
  reachedCount: maySeeReach(user, alert.ownerId) ? alert.reachedCount : null,
});

export const listAlerts = (db, user, page) =>
  readPage(alertsOf(db, user), 'alerts', 'at', page, presentTo(user));

export async function countUnread(db, user) {
  const unread = db
    .selectFrom('alerts')
    .select('at')
    .where('recipientId', '=', user.id)
    .where('at', '>', user.alertsSeenAt);
  return (await unread.limit(MOST_UNREAD_COUNTED).execute()).length;
}

export async function markSeen({ db, now }, user, upTo) {
  const alertsSeenAt = Math.min(upTo, now());
  await db
    .updateTable('users')
    .set({ alertsSeenAt })
    .where('id', '=', user.id)
    .where('alertsSeenAt', '<', alertsSeenAt)
    .execute();
}

/** The newest alerts since a device last looked, and never from before it signed in. */
export async function listMissed({ db, now }, user, session, since = 0) {
  const checkedAt = now();
  const recent = alertsOf(db, user).where(
    'at',
    '>=',
    Math.max(since - OVERLAP_MS, session.createdAt),
  );
  const page = await readPage(recent, 'alerts', 'at', { limit: MOST_MISSED }, presentTo(user));
  return { ...page, checkedAt };
}

export const forgetAlerts = (db, match) =>
  db
    .deleteFrom('alerts')
    .where((where) => where.and(match))
    .execute();
