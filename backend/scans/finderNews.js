import { metresBetween } from '../../common/geo.js';
import { readPhone } from '../../common/phone.js';
import { announce } from '../alerts/announce.js';
import { signalChange } from '../core/bus.js';
import { rowById, updateRow } from '../core/database/rows.js';
import { conflict, invalid } from '../core/errors.js';
import { CAPS } from '../core/limits.js';
import { householdOf, walkersOf } from '../pets/household.js';
import { lockScanByKey, messagesOf, pageExpired, scanNotice } from './scans.js';

const MOVE_M = 50;

/** Runs `work` on the finder's scan. Retiring the tag ends the conversation. */
const withScan = (services, scanKey, work) =>
  services.transact(async (inside) => {
    const scan = await lockScanByKey(inside, scanKey);
    const tag = inside.db.selectFrom('tags').select('state').where('code', '=', scan.tagCode);
    if ((await tag.executeTakeFirst()).state !== 'active') throw pageExpired();
    const household = await householdOf(inside, scan.petId);
    if (household.pet.status === 'lost')
      signalChange(inside, await walkersOf(inside.db, scan.petId));
    return work(inside, scan, household);
  });

function judgeFix(scan, fix) {
  if (scan.lat === null) return 'first';
  const shift = metresBetween(scan, fix);
  if (scan.accuracyM !== null && fix.accuracyM > scan.accuracyM && shift <= fix.accuracyM)
    return 'blurrier';
  const announced = { lat: scan.announcedLat, lng: scan.announcedLng };
  if (metresBetween(announced, fix) < MOVE_M || scan.announcedMoves >= CAPS.announcedMovesPerScan) {
    return 'minor';
  }
  // A sharper fix whose circle touches the last one's is the same place, seen better.
  const isSharper = fix.accuracyM !== null && fix.accuracyM < scan.accuracyM;
  return isSharper && shift <= scan.accuracyM + fix.accuracyM ? 'corrected' : 'moved';
}

/** Completes the scan with a location. A first one or a real move notifies; a better fix only moves the pin. */
export const shareLocation = (services, scanKey, { lat, lng, accuracyM }) =>
  withScan(services, scanKey, async (inside, before, household) => {
    const fix = {
      lat,
      lng,
      accuracyM: typeof accuracyM === 'number' ? Math.round(accuracyM) : null,
    };
    const verdict = judgeFix(before, fix);
    if (verdict === 'blurrier') return;
    const notifies = verdict === 'first' || verdict === 'moved';
    const scan = await updateRow(inside.db, 'scans', before.id, {
      ...fix,
      ...(verdict !== 'minor' && {
        announcedLat: lat,
        announcedLng: lng,
        announcedMoves: before.announcedMoves + 1,
      }),
      version: before.version + Number(notifies),
      personalSince: before.at,
    });
    if (!notifies) signalChange(inside, household.guardians);
    if (verdict === 'minor') return;
    // An e-mail cannot move its pin, so a correction is mailed even though it does not notify.
    const notice = scanNotice(
      household,
      { ...scan, at: inside.now() },
      verdict === 'first' ? 'location' : 'move',
    );
    await announce(inside, [{ ...notice, mailOnly: !notifies }]);
  });

// A finder types a number as it is dialled where they stand, which is usually the owner's country.
async function readFinderPhone(db, ownerId, typed, finderCountry) {
  if (!typed?.trim()) return null;
  const { country } = await rowById(db, 'users', ownerId);
  const readings = [country, finderCountry].map((guess) => readPhone(typed, guess));
  const number = readings.find((reading) => reading.number)?.number;
  if (!number) throw invalid('phone', readings[0].problem);
  return number;
}

export const leaveMessage = (services, scanKey, { note = null, phone: typed }, finderCountry) =>
  withScan(services, scanKey, async (inside, before, household) => {
    const phone = await readFinderPhone(inside.db, household.owner.id, typed, finderCountry);
    if (!note && !phone) throw invalid('note', 'Write a note or give a number to call back.');
    const messages = messagesOf(before);
    if (messages.at(-1)?.note === note && messages.at(-1).phone === phone) return;
    if (messages.length >= CAPS.messagesPerScan) {
      throw conflict(
        `You have sent ${CAPS.messagesPerScan} messages. Scan the tag again to send more.`,
      );
    }
    const scan = await updateRow(inside.db, 'scans', before.id, {
      messages: JSON.stringify([...messages, { note, phone }]),
      version: before.version + 1,
      personalSince: before.at,
    });
    await announce(inside, [scanNotice(household, { ...scan, at: inside.now() }, 'message')]);
  });
