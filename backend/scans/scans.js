import { validate as isUuid } from 'uuid';
import { HOUR } from '../../common/time.js';
import { announce } from '../alerts/announce.js';
import { precompiledInsert } from '../core/database/precompiled.js';
import { lockRow, readPage, rowById } from '../core/database/rows.js';
import { found, Refusal } from '../core/errors.js';
import { digest, newId, newSecret } from '../core/secrets.js';
import { insertTogether } from '../core/services.js';
import { ownedPet } from '../pets/access.js';

export const SCAN_KEY_MS = 12 * HOUR;

const insertScans = precompiledInsert((db, rows) => db.insertInto('scans').values(rows));

const keyOf = ({ id, secret }) => `${id}_${secret}`;

export const isPageOpen = (scan, now) => now < scan.at + SCAN_KEY_MS;
export const messagesOf = (scan) => JSON.parse(scan.messages ?? '[]');
export const repliesOf = (scan) => JSON.parse(scan.replies ?? '[]');

/** The notice of a scan as it stands, for `announce`. */
export function scanNotice({ pet, guardians }, scan, event) {
  const messages = scan.messages ? messagesOf(scan) : [];
  return {
    id: scan.id,
    kind: 'scan',
    version: scan.version,
    recipients: guardians,
    urgent: event !== 'scan',
    news: {
      event,
      pet,
      at: scan.at,
      path: `/scans/${scan.id}`,
      place: typeof scan.lat === 'number' ? scan : null,
      note: messages.findLast((message) => message.note)?.note,
      phone: messages.findLast((message) => message.phone)?.phone,
    },
  };
}

/** Stores a scan and its alerts for each `{code, household}`, in one commit. Returns their keys. */
export const recordScans = (services, openings) =>
  insertTogether(services, async (inside) => {
    const at = inside.now();
    const scans = openings.map(({ code, household }) => ({
      id: newId(),
      secret: newSecret(),
      petId: household.pet.id,
      tagCode: code,
      at,
    }));
    await insertScans(inside, scans);
    await announce(
      inside,
      scans.map((scan, index) => scanNotice(openings[index].household, scan, 'scan')),
    );
    return scans.map(keyOf);
  });

async function byKey(scanKey, now, read) {
  const [id] = scanKey.split('_');
  const scan = isUuid(id) && (await read(id));
  return scan && digest(keyOf(scan)) === digest(scanKey) && isPageOpen(scan, now()) ? scan : null;
}

/** The scan that a finder's key stands for, or null once it has expired. */
export const scanByKey = ({ db, now }, scanKey) =>
  byKey(scanKey, now, (id) => rowById(db, 'scans', id));

export const pageExpired = () => new Refusal(404, 'This page has expired. Scan the tag again.');

export async function lockScanByKey(inside, scanKey) {
  const scan = await byKey(scanKey, inside.now, (id) => lockRow(inside, 'scans', id));
  if (!scan) throw pageExpired();
  return scan;
}

export function presentScan(scan, now) {
  const messages = messagesOf(scan);
  const notes = new Set(messages.map((message) => message.note).filter(Boolean));
  return {
    ...scan,
    note: [...notes].join('\n') || null,
    finderPhone: messages.findLast((message) => message.phone)?.phone ?? null,
    replies: repliesOf(scan),
    canReply: isPageOpen(scan, now),
  };
}

export async function listOwnedScans({ db, now }, ownerId, { petId, ...page }) {
  await ownedPet(db, ownerId, petId);
  const scans = db.selectFrom('scans').selectAll().where('petId', '=', petId);
  return readPage(scans, 'scans', 'at', page, (scan) => presentScan(scan, now()));
}

export async function ownedScan({ db, now }, ownerId, id) {
  const scan = await db
    .selectFrom('scans')
    .innerJoin('pets', 'pets.id', 'petId')
    .selectAll('scans')
    .where('scans.id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return presentScan(found(scan, 'scan'), now());
}
