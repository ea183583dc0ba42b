import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '../../common/time.js';
import { addPet, walkOf } from '../../testing/actions.js';
import { readSample, withSamples } from '../../testing/inputs.js';
import { startWorld, worldFor } from '../../testing/world.js';
import { setRedemption } from '../points/ledger.js';

const world = await startWorld();
after(world.stop);

const WALKS = '/api/walks/v1';
const balanceOf = async (person) => (await person.get('/api/points/v1')).balance;

test('the sample walks give the expected results', withSamples, async () => {
  const owner = await world.signUp();
  for (const [file, expected] of Object.entries(readSample('walks', 'expected.json').walks)) {
    const points = readSample('walks', file);
    const [startedAt, endedAt] = [points[0], points.at(-1)].map(({ t }) =>
      new Date(t).toISOString(),
    );
    const walk = await owner.post(WALKS, {
      petId: (await addPet(owner)).id,
      startedAt,
      endedAt,
      points,
    });
    assert.deepEqual(
      [walk.points.length, walk.distanceM, walk.verified, walk.pointsEarned],
      [
        expected.keptPoints,
        Math.round(expected.distanceM),
        expected.verified,
        expected.pointsEarned,
      ],
      file,
    );
  }
});

test('a resent or overlapping walk earns once', async () => {
  const { owner, pet } = await world.taggedPet();
  const walk = { ...walkOf(pet), id: randomUUID() };
  await Promise.all(
    [walk, walk, walkOf(pet, { endsAt: Date.now() - 5 * MINUTE })].map((each) =>
      owner.post(WALKS, each),
    ),
  );
  assert.deepEqual([(await owner.get(WALKS)).items.length, await balanceOf(owner)], [2, 112]);
  await owner.post(WALKS, walkOf(pet, { endsAt: Date.now() - HOUR }));
  assert.equal(await balanceOf(owner), 124);
});

test("an entrusted walker earns the points, and sees none of the owner's own walks", async () => {
  const { owner, pet } = await world.taggedPet();
  const walker = await world.walker();
  await owner.post(`/api/pets/v1/${pet.id}/walkers`, {
    email: ` ${walker.user.email.toUpperCase()}`,
  });
  const own = await owner.post(WALKS, walkOf(pet, { endsAt: Date.now() - HOUR }));
  const walked = await walker.post(WALKS, walkOf(pet));
  const idsFor = async (person) =>
    (await person.get(`${WALKS}?petId=${pet.id}`)).items.map(({ id }) => id);
  assert.deepEqual(
    [await idsFor(owner), await idsFor(walker), await balanceOf(walker)],
    [[walked.id, own.id], [walked.id], 12],
  );
});

test("the week starts on Monday in the account's zone", async (t) => {
  const later = await worldFor(t);
  later.setClock('2031-05-13T12:00:00Z');
  const { owner, pet } = await later.taggedPet({}, { timeZone: 'Pacific/Auckland' });
  const monday = Date.parse('2031-05-11T12:00:00Z');
  for (const endsAt of [monday - MINUTE, monday + 15 * MINUTE])
    await owner.post(WALKS, walkOf(pet, { endsAt }));
  assert.deepEqual((await owner.get(WALKS)).week, { walks: 1, distanceM: 1200, durationS: 900 });
});

test('conversion waits for the flag, never goes below 0 and never repeats', async () => {
  const { owner, pet } = await world.taggedPet();
  await owner.post('/api/tags/v1/activate', { code: await world.mint(), petId: pet.id });
  const convert = (points, id) => owner.send('POST', '/api/points/v1/convert', { points, id });
  assert.equal((await convert(100)).body.error, 'Redemption not open yet');
  await setRedemption(world.db, true);
  for (const points of [0, -100, 1.5, 201]) assert.equal((await convert(points)).status, 400);
  const id = randomUUID();
  await Promise.all([convert(100, id), convert(100, id)]);
  const rivals = await Promise.all([convert(100), convert(100), convert(100)]);
  assert.deepEqual(rivals.map(({ status }) => status).sort(), [200, 400, 400]);
  const { balance, creditCents, items } = await owner.get('/api/points/v1');
  assert.deepEqual(
    [balance, creditCents, items.map(({ delta }) => delta)],
    [0, 200, [-100, -100, 100, 100]],
  );
});
