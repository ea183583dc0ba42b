import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '../../common/time.js';
import { endSessions, SESSION_IDLE_MS } from '../accounts/sessions.js';
import { removeMailFiles } from '../core/mail/transport.js';

const FINDER_DETAILS_MS = 90 * DAY;
const UNUSED_PHOTO_MS = 7 * DAY;
const MAIL_FILE_MS = 7 * DAY;
const CHUNK = 200;

const NO_DETAILS = {
  lat: null,
  lng: null,
  accuracyM: null,
  announcedLat: null,
  announcedLng: null,
  messages: null,
  replies: null,
  personalSince: null,
};

/** Erases what has outlived its purpose, in small transactions so that scans never wait long. */
export async function eraseExpired(services, signal) {
  const { db, settings } = services;
  const now = services.now();

  async function inChunks(query, erase) {
    while (!signal?.aborted) {
      const rows = await query.limit(CHUNK).execute();
      if (!rows.length) return;
      await services.transact((inside) =>
        erase(
          inside,
          rows.map((row) => row.id),
          rows,
        ),
      );
      await sleep(5);
    }
  }

  const deleteBefore = (table, timeColumn, cutoff, key = 'id') =>
    inChunks(
      db.selectFrom(table).select(`${key} as id`).where(timeColumn, '<', cutoff),
      (inside, ids) =>
        inside.db.deleteFrom(table).where(key, 'in', ids).where(timeColumn, '<', cutoff).execute(),
    );

  const oldAndSafe = (table, timeColumn) =>
    db
      .selectFrom(table)
      .innerJoin('pets', 'pets.id', 'petId')
      .select(`${table}.id`)
      .where(timeColumn, '<', now - FINDER_DETAILS_MS)
      .where('status', '=', 'safe');

  // An alert's body repeats the finder's note and number.
  const blankAlerts = (inside, ids) =>
    inside.db
      .updateTable('alerts')
      .set({ body: 'The details were erased after 90 days.' })
      .where('id', 'in', ids)
      .execute();

  await inChunks(oldAndSafe('scans', 'personalSince'), async (inside, ids) => {
    await inside.db.updateTable('scans').set(NO_DETAILS).where('id', 'in', ids).execute();
    await blankAlerts(inside, ids);
  });
  await inChunks(
    oldAndSafe('sightings', 'at').select('alertId'),
    async (inside, ids, sightings) => {
      await inside.db.deleteFrom('sightings').where('id', 'in', ids).execute();
      await blankAlerts(
        inside,
        sightings.map((sighting) => sighting.alertId),
      );
    },
  );
  await inChunks(
    db
      .selectFrom('sessions')
      .selectAll()
      .where('seenAt', '<=', now - SESSION_IDLE_MS),
    async (inside, ids, sessions) => {
      for (const { id, userId } of sessions) await endSessions(inside, userId, id);
    },
  );
  await deleteBefore('photos', 'unusedSince', now - UNUSED_PHOTO_MS);
  await deleteBefore('links', 'expiresAt', now);
  await deleteBefore('mail', 'expiresAt', now);
  await deleteBefore('counters', 'resetsAt', now, 'key');
  await removeMailFiles(settings, now - MAIL_FILE_MS);
}
