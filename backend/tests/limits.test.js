import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { MAX } from '../../common/sizes.js';
import {
  addEntry,
  addPet,
  newEmail,
  PARK,
  photoForm,
  reportLost,
  walkOf,
} from '../../testing/actions.js';
import { addNeighbours } from '../../testing/crowds.js';
import { startWorld } from '../../testing/world.js';
import { CAPS, countUse, QUOTAS, REQUEST_RATES } from '../core/limits.js';

const world = await startWorld();
after(world.stop);

const LIMITS = {
  ...MAX,
  ...CAPS,
  ...REQUEST_RATES,
  ...Object.fromEntries(Object.entries(QUOTAS).map(([name, { max }]) => [name, max])),
};

test('docs/limits.md publishes every limit', async () => {
  const table = await readFile(new URL('../../docs/limits.md', import.meta.url), 'utf8');
  const published = [...table.matchAll(/^\| `(\w+)` +\| ([\d,]+)/gm)].map(([, name, limit]) => [
    name,
    Number(limit.replaceAll(',', '')),
  ]);
  assert.deepEqual(Object.fromEntries(published), LIMITS);
});

test('every quota allows its maximum, refuses the next, and opens again', async () => {
  for (const [quota, { max, per }] of Object.entries(QUOTAS)) {
    const use = () => countUse(world.services, quota, 'someone');
    for (let count = 0; count < max; count += 1) assert.equal(await use(), 0, quota);
    assert.ok((await use()) > 0, quota);
    world.skip(per);
    assert.equal(await use(), 0, quota);
  }
});

const ACTIONS = {
  petsPerAccount: ({ owner }, count) => count && addPet(owner),
  entriesPerPet: ({ owner, pet }) => addEntry(owner, pet),
  walkersPerPet: async ({ owner, pet }) =>
    owner.post(
      `/api/pets/v1/${pet.id}/walkers`,
      (await addNeighbours(world.db, '', 1, { role: 'walker' }))[0],
    ),
  messagesPerScan: ({ scan }, count) => scan.write({ note: `Note ${count}` }),
  repliesPerScan: ({ owner, scan }, count) =>
    owner.post(`/api/scans/v1/${scan.id}/reply`, { text: `Reply ${count}` }),
  finderPosts: ({ scan }) => scan.locate(),
  uploads: ({ owner }) =>
    owner
      .post('/api/photos/v1', photoForm(''))
      .catch((error) => assert.match(error.message, /not a photo/, error)),
  linksPerMailbox: ({ owner }) => owner.post('/api/accounts/v1/resend-confirmation'),
  linksPerSender: ({ owner }) =>
    owner.post('/api/accounts/v1/forgot-password', { email: newEmail() }),
  testAlerts: ({ owner, pet }) => owner.post('/api/alerts/v1/test', { petId: pet.id }),
  lostAlerts: ({ owner, pet }, count) => reportLost(owner, pet, `City ${count}`),
  sightings: ({ owner, pet }) =>
    reportLost(owner, pet, 'Leeds').then(() =>
      owner.post(`/api/lost/v1/${pet.id}/sightings`, PARK),
    ),
};

for (const [name, act] of Object.entries(ACTIONS)) {
  test(`${name} holds through the API`, async () => {
    const tagged = await world.taggedPet();
    tagged.scan = await world.scan(tagged.code);
    for (let count = 0; count < LIMITS[name]; count += 1) await act(tagged, count);
    await assert.rejects(act(tagged, LIMITS[name]), /answered (409|429)/);
  });
}

test('a body or a walk that is too large is refused', async () => {
  const { owner, pet } = await world.taggedPet();
  await assert.rejects(addPet(owner, { message: 'x'.repeat(CAPS.bodyBytes) }), /413.*too large/);
  await assert.rejects(
    owner.post('/api/walks/v1', walkOf(pet, { count: MAX.walkPoints + 1 })),
    /at most 50000 points/,
  );
});
