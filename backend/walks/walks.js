import { sql } from 'kysely';
import { pointsForWalk } from '../../common/points.js';
import { DAY } from '../../common/time.js';
import { measureWalk } from '../../common/walk.js';
import { signalChange } from '../core/bus.js';
import { earlierSend, newestFirst, readPage, rowById } from '../core/database/rows.js';
import { startOfWeekIn } from '../core/days.js';
import { found, invalid } from '../core/errors.js';
import { newId } from '../core/secrets.js';
import { handledPet, lockHandledPet } from '../pets/access.js';
import { addPoints } from '../points/ledger.js';

const SUMMARY = [
  'id',
  'petId',
  'walkerId',
  'startedAt',
  'endedAt',
  'distanceM',
  'unverifiedReason',
  'pointsEarned',
];

const summarise = (walk) => ({ ...walk, verified: !walk.unverifiedReason });
const inFull = (walk, points = JSON.parse(walk.track)) => ({ ...summarise(walk), points });

/** What the walk earns: nothing if the pet already earned for any of the time that its track covers. */
async function earnings(db, petId, measured) {
  const pointsEarned = pointsForWalk(measured);
  if (!pointsEarned) return { pointsEarned };
  const [earnedFrom, earnedTo] = [measured.kept[0].t, measured.kept.at(-1).t].map(Math.round);
  const overlapping = await db
    .selectFrom('walks')
    .select('id')
    .where('petId', '=', petId)
    .where('earnedTo', '>', earnedFrom)
    .where('earnedFrom', '<', earnedTo)
    .limit(1)
    .executeTakeFirst();
  return overlapping ? { pointsEarned: 0 } : { pointsEarned, earnedFrom, earnedTo };
}

export function saveWalk(services, walkerId, { id, petId, startedAt, endedAt, points }) {
  if (endedAt > services.now() + DAY) {
    throw invalid('endedAt', "That walk ends in the future. Check the phone's date.");
  }
  const measured = measureWalk(points);
  const { kept, distanceM, unverifiedReason } = measured;
  return services.transact(async (inside) => {
    const { db } = inside;
    const { ownerId } = await lockHandledPet(inside, walkerId, petId);
    const earlier = await earlierSend(db, 'walks', id, { petId, walkerId });
    if (earlier) return inFull(earlier);
    const walk = {
      id: id ?? newId(),
      petId,
      ownerId,
      walkerId,
      startedAt,
      endedAt,
      distanceM,
      unverifiedReason,
      ...(await earnings(db, petId, measured)),
      track: JSON.stringify(kept),
    };
    await db.insertInto('walks').values(walk).execute();
    if (walk.pointsEarned) await addPoints(inside, walkerId, walk.pointsEarned, 'walk');
    signalChange(inside, [{ id: ownerId }]);
    return inFull(walk, kept);
  });
}

export async function readWalk(db, userId, id) {
  const walk = await rowById(db, 'walks', id);
  return inFull(found([walk?.ownerId, walk?.walkerId].includes(userId) && walk, 'walk'));
}

/** Walks of the person's pets, and their walks of other people's: two queries, so each has an index. */
async function visibleWalks(db, userId, petId) {
  const walks = db.selectFrom('walks').select(SUMMARY);
  const forOthers = walks.where('walkerId', '=', userId).whereRef('walkerId', '<>', 'ownerId');
  if (!petId) return [walks.where('ownerId', '=', userId), forOthers];
  const pet = await handledPet(db, userId, petId);
  return [(pet.ownerId === userId ? walks : forOthers).where('petId', '=', petId)];
}

const together = (db, queries) =>
  db.selectFrom(
    queries
      .map((query) => db.selectFrom(query.as('part')).selectAll())
      .reduce((all, part) => all.unionAll(part))
      .as('walks'),
  );

export async function listWalks({ db }, userId, { petId, ...page }) {
  const sources = await visibleWalks(db, userId, petId);
  const newest = sources.map((source) => newestFirst(source, 'walks', 'startedAt', page));
  const named = together(db, newest)
    .innerJoin('pets', 'pets.id', 'petId')
    .selectAll('walks')
    .select('pets.name as petName');
  return readPage(named, 'walks', 'startedAt', page, summarise);
}

/** Totals since Monday in the person's time zone. */
export async function weekTotal({ db, now }, user, petId) {
  const monday = startOfWeekIn(now(), user.timeZone);
  const sources = await visibleWalks(db, user.id, petId);
  const total = await together(
    db,
    sources.map((source) => source.where('startedAt', '>=', monday)),
  )
    .select(({ fn }) => [
      fn.countAll().as('walks'),
      fn.sum('distanceM').as('metres'),
      sql`sum("endedAt" - "startedAt")`.as('ms'),
    ])
    .executeTakeFirstOrThrow();
  return {
    walks: total.walks,
    distanceM: Number(total.metres),
    durationS: Math.round(total.ms / 1000),
  };
}
