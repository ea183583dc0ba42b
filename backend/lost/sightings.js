import { SIGHTING_POINTS } from '../../common/points.js';
import { announce } from '../alerts/announce.js';
import { signalChange } from '../core/bus.js';
import { earlierSend, insertRow, lockRow } from '../core/database/rows.js';
import { conflict, found, invalid } from '../core/errors.js';
import { spend } from '../core/limits.js';
import { newId } from '../core/secrets.js';
import { handledPet, handlesPet } from '../pets/access.js';
import { householdOf, watchersOf } from '../pets/household.js';
import { addPoints } from '../points/ledger.js';
import { presentScan } from '../scans/scans.js';
import { refuseIfSuspended } from './lostAlerts.js';

/** Only someone whom an open alert reached, or who looks after the pet, may report seeing it. */
async function refuseUnlessSearching(db, reporterId, pet) {
  const isHandler = await handlesPet(db, reporterId, pet);
  const alerts = await db
    .selectFrom('lostAlerts')
    .select('closedAt')
    .where('lostAlerts.petId', '=', pet.id)
    .$if(!isHandler, (all) =>
      all.innerJoin('alerts', 'alerts.id', 'lostAlerts.id').where('recipientId', '=', reporterId),
    )
    .execute();
  found(isHandler || alerts.length, 'pet');
  if (alerts.every((alert) => alert.closedAt)) {
    throw conflict('This pet has no open alert, so the sighting is not needed.');
  }
}

export const reportSighting = (services, reporter, petId, { id, at, lat, lng, note }) =>
  services.transact(async (inside) => {
    const { db, now } = inside;
    const reporterId = reporter.id;
    const pet = found(await lockRow(inside, 'pets', petId), 'pet');
    const earlier = await earlierSend(db, 'sightings', id, { petId, reporterId });
    if (earlier) return earlier;
    await refuseUnlessSearching(db, reporterId, pet);
    refuseIfSuspended(reporter);
    if (at < pet.lostAt)
      throw invalid('at', `That sighting is from before ${pet.name} was reported lost.`);
    await spend(inside, 'sightings', reporterId);

    const sighting = await insertRow(db, 'sightings', {
      id: id ?? newId(),
      petId,
      reporterId,
      alertId: newId(),
      at: Math.min(at ?? Infinity, now()),
      lat,
      lng,
      note,
    });
    await addPoints(inside, reporterId, SIGHTING_POINTS, 'sighting');
    const household = await householdOf(inside, petId);
    const news = {
      event: 'sighting',
      pet,
      at: sighting.at,
      place: sighting,
      note,
      path: `/pets/${petId}/map`,
    };
    await announce(inside, [
      {
        id: sighting.alertId,
        kind: 'sighting',
        recipients: household.guardians,
        news,
        urgent: true,
      },
    ]);
    signalChange(inside, await watchersOf(inside, household));
    return sighting;
  });

/** Every located scan and every sighting since the pet was lost, oldest first. */
export async function readRoute({ db, now }, userId, petId) {
  const pet = await handledPet(db, userId, petId);
  if (pet.status !== 'lost') return found(pet.ownerId === userId && [], 'route');
  const sinceLost = (table) =>
    db.selectFrom(table).selectAll().where('petId', '=', petId).where('at', '>=', pet.lostAt);
  const scans = await sinceLost('scans').where('lat', 'is not', null).execute();
  const sightings = await sinceLost('sightings').execute();
  return [
    ...scans.map((scan) => ({ ...presentScan(scan, now()), kind: 'scan', order: scan.id })),
    ...sightings.map((seen) => ({
      ...seen,
      kind: 'sighting',
      accuracyM: null,
      order: seen.alertId,
    })),
  ].sort((a, b) => a.at - b.at || (a.order < b.order ? -1 : 1));
}
