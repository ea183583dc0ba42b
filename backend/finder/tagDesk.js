import { LRUCache } from 'lru-cache';
import { readTagCode } from '../../common/tagCode.js';
import { batched } from '../core/batched.js';
import { precompiledLookup } from '../core/database/precompiled.js';
import { Refusal } from '../core/errors.js';
import { countUse, spend } from '../core/limits.js';
import { toHousehold, withHousehold } from '../pets/household.js';
import { recordScans } from '../scans/scans.js';
import { entriesOf } from './publicView.js';

// Only an active tag has a pet.
const householdsByCode = precompiledLookup((db, codes, { jsonArrayFrom }) =>
  withHousehold(db.selectFrom('tags').innerJoin('pets', 'pets.id', 'tags.petId'))
    .select(({ cast, ref }) => [
      'code',
      cast(jsonArrayFrom(entriesOf(db, ref('pets.id'))), 'text').as('entries'),
    ])
    .where('code', 'in', codes),
);

async function readTags(services, codes) {
  const rows = await householdsByCode(services, codes);
  const tags = new Map(
    rows.map((row) => [
      row.code,
      { code: row.code, household: toHousehold(row, services.now()), entries: row.entries },
    ]),
  );
  return codes.map((code) => tags.get(code));
}

/** The scans' keys, with null for one that could not be written: its finder still gets the page. */
async function tryRecording(services, tags) {
  try {
    return tags.length ? await recordScans(services, tags) : [];
  } catch (err) {
    // One pet deleted a moment ago must not fail the scans that share its commit.
    if (tags.length > 1 && services.engine.isConstraintError(err)) {
      return (await Promise.all(tags.map((tag) => tryRecording(services, [tag])))).flat();
    }
    services.log.error({ err }, 'A scan could not be written');
    return tags.map(() => null);
  }
}

async function openTags(services, openings) {
  const tags = await readTags(
    services,
    openings.map((opening) => opening.code),
  );
  const isScanned = (tag, index) => tag && openings[index].isScan;
  const keys = await tryRecording(services, tags.filter(isScanned));
  return tags.map((tag, index) => [tag, isScanned(tag, index) ? keys.shift() : null]);
}

/** Returns `open(typedCode, address, {isScan})`, which gives `{household, entries, scanKey}`. */
export function tagDesk(services) {
  // One connection for the whole batch, so that it waits behind other work only once.
  const openTag = batched(services.engine.writersAtOnce, (openings) =>
    services.db.connection().execute((db) => openTags({ ...services, db }, openings)),
  );
  // Honest scans never touch the counters: an address is checked only once it has guessed too often.
  const slowed = new LRUCache({ max: 20_000 });

  async function noteGuess(address) {
    const waitMs = await countUse(services, 'pageGuesses', address);
    if (waitMs) slowed.set(address, true, { ttl: waitMs });
  }

  return async function open(typedCode, address, { isScan }) {
    if (slowed.has(address)) await spend(services, 'slowedOpenings', address);
    const code = readTagCode(typedCode);
    const [tag, scanKey] = code ? await openTag({ code, isScan }) : [];
    if (tag) return { household: tag.household, entries: JSON.parse(tag.entries), scanKey };
    if (code) await noteGuess(address);
    throw new Refusal(404, 'This tag is not active');
  };
}
