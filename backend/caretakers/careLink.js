import { signalChange } from '../core/bus.js';
import { rowById, updateRow } from '../core/database/rows.js';
import { phaseOf, startOfDayIn } from '../core/days.js';
import { found } from '../core/errors.js';
import { contactLinks, publicViewOf } from '../finder/publicView.js';
import { reportSlippedFromCare } from '../lost/lostAlerts.js';
import { householdOf } from '../pets/household.js';
import { replyToFinder } from '../scans/replies.js';
import { presentScan, SCAN_KEY_MS } from '../scans/scans.js';

const MOST_EVENTS_SHOWN = 30;
const MOST_MISSED_SHOWN = 3;

/** A link with the `duties` that have not ended, or null when it has none left. */
export async function findCareLink({ db, now }, token) {
  const link = await db
    .selectFrom('careLinks')
    .selectAll()
    .where('token', '=', token)
    .executeTakeFirst();
  if (!link) return null;
  const all = await db
    .selectFrom('caretakers')
    .innerJoin('pets', 'pets.id', 'petId')
    .selectAll('caretakers')
    .select('ownerId')
    .where('linkId', '=', link.id)
    .orderBy('pets.createdAt')
    .execute();
  const duties = all
    .map((duty) => ({
      ...duty,
      phase: phaseOf(duty, now()),
      startsAt: startOfDayIn(duty.startsOn, duty.timeZone),
    }))
    .filter((duty) => duty.phase !== 'after');
  return duties.length ? { ...link, ownerId: duties[0].ownerId, duties } : null;
}

export const liveCareLink = async (services, token) =>
  found(await findCareLink(services, token), 'link');

/** The topics that a caretaker's open page hears. */
export async function careTopics(services, token) {
  const link = await findCareLink(services, token);
  return link && [link.pushToken, link.id];
}

/** Notes that the link was opened, and in which language its alerts should come. */
export async function noteOpening(services, link, language) {
  if (link.openedAt && link.language === language) return;
  await services.transact(async (inside) => {
    await updateRow(inside.db, 'careLinks', link.id, {
      openedAt: link.openedAt ?? inside.now(),
      language,
    });
    signalChange(inside, [{ id: link.ownerId }]);
  });
}

/** The period's scans, and any from just before it whose finder has had news since. */
const scansOfDuty = (db, { petId, linkId, startsAt }) =>
  db
    .selectFrom('scans')
    .selectAll()
    .where('petId', '=', petId)
    .where('at', '>=', startsAt - SCAN_KEY_MS)
    .where((where) =>
      where('at', '>=', startsAt).or(
        'id',
        'in',
        db
          .selectFrom('alerts')
          .select('id')
          .where('recipientId', '=', linkId)
          .where('alerts.at', '>=', startsAt),
      ),
    );

async function eventsOf(services, duty) {
  const { petId, startsAt: since } = duty;
  const scans = await scansOfDuty(services.db, duty)
    .orderBy('at', 'desc')
    .limit(MOST_EVENTS_SHOWN)
    .execute();
  const sightings = await services.db
    .selectFrom('sightings')
    .selectAll()
    .where('petId', '=', petId)
    .where('at', '>=', since)
    .orderBy('at', 'desc')
    .limit(MOST_EVENTS_SHOWN)
    .execute();
  return [
    ...scans.map((scan) => ({ ...presentScan(scan, services.now()), kind: 'scan' })),
    ...sightings.map((sighting) => ({ ...sighting, kind: 'sighting', replies: [] })),
  ].sort((a, b) => b.at - a.at);
}

/** What the caretaker may see of one pet: before the period, only the pet and the dates. */
export async function describeDuty(services, duty, words) {
  const { petId, phase, startsOn, endsOn, timeZone } = duty;
  const household = await householdOf(services, petId);
  const { pet, medical } = await publicViewOf(services, household, words);
  const { name, species, breed, photoUrl } = pet;
  const always = {
    petId,
    phase,
    startsOn,
    endsOn,
    timeZone,
    pet: { name, species, breed, photoUrl },
  };
  if (phase !== 'during') return always;
  const { phone, whatsapp } = household.owner;
  return {
    ...always,
    pet,
    medical,
    owner: contactLinks(phone, whatsapp, ''),
    events: await eventsOf(services, duty),
  };
}

/** The newest alerts of the periods under way, from which an open page shows those that it missed. */
export async function recentAlerts({ db }, link) {
  const alerts = await db
    .selectFrom('alerts')
    .select(['id', 'version', 'title', 'body', 'petId', 'at'])
    .where('recipientId', '=', link.id)
    .orderBy('at', 'desc')
    .limit(MOST_MISSED_SHOWN)
    .execute();
  return alerts.filter(({ petId, at }) => at >= activeDuty(link, petId)?.startsAt);
}

const activeDuty = (link, petId) =>
  link.duties.find((duty) => duty.petId === petId && duty.phase === 'during');

export async function replyAsCaretaker(services, link, scanId, reply) {
  const scan = await rowById(services.db, 'scans', scanId);
  const duty = scan && activeDuty(link, scan.petId);
  found(
    duty && (await scansOfDuty(services.db, duty).where('id', '=', scanId).executeTakeFirst()),
    'scan',
  );
  await replyToFinder(services, scanId, { by: 'caretaker', name: duty.name }, reply);
}

export async function reportSlippedAsCaretaker(services, link, petId) {
  found(activeDuty(link, petId), 'pet');
  await reportSlippedFromCare(services, petId);
}
