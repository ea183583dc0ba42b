import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../common/time.js';
import {
  addEntry,
  PARK,
  PASSWORD,
  reportLost,
  setCaretaker,
  signInAgain,
  uploadPhoto,
  walkOf,
} from '../../testing/actions.js';
import { petPicture } from '../../testing/inputs.js';
import { worldFor } from '../../testing/world.js';
import { eraseExpired } from '../erasure/retention.js';

test("deleting an account leaves only retired tags and anonymous sightings of others' pets", async (t) => {
  const world = await worldFor(t);
  const other = await world.taggedPet({ name: 'Milo' }, { city: 'Leeds' });
  const { owner, pet, code } = await world.taggedPet({}, { city: 'Leeds' });
  await reportLost(other.owner, other.pet);
  await owner.post(`/api/lost/v1/${other.pet.id}/sightings`, PARK);
  await addEntry(owner, pet, { labelPhotoUrl: await uploadPhoto(owner, await petPicture()) });
  await setCaretaker(owner, pet);
  await reportLost(owner, pet);
  await owner.post('/api/walks/v1', walkOf(pet));
  await world.scan(code);

  assert.equal(
    (await owner.send('DELETE', '/api/accounts/v1/me', { password: 'wrong' })).status,
    400,
  );
  await owner.delete('/api/accounts/v1/me', { password: PASSWORD });

  assert.doesNotMatch(
    await world.dump(),
    new RegExp(`${owner.user.id}|${owner.user.email}|${pet.id}|Luna`),
  );
  for (const table of ['photos', 'careLinks', 'scans', 'walks'])
    assert.deepEqual(await world.rows(table), []);
  assert.equal((await world.rows('tags')).find((tag) => tag.code === code).state, 'retired');
  assert.deepEqual(
    (await world.rows('sightings')).map(({ reporterId }) => reporterId),
    [null],
  );
});

test("a finder's details are erased after 90 days, unless the pet is still lost", async (t) => {
  const world = await worldFor(t);
  const [home, missing] = [await world.taggedPet(), await world.taggedPet()];
  await reportLost(missing.owner, missing.pet, 'Leeds');
  const scan = await world.scan(home.code);
  await scan.locate();
  await scan.write({ note: 'Old note', phone: '020 7946 0999' });
  await (await world.scan(missing.code)).write({ note: 'Still needed' });
  async function keptAfter(days) {
    world.skip(days * DAY);
    await eraseExpired(world.services);
    const stored = await world.dump();
    return ['Old note', '7946 0999', '+442079460999', String(PARK.lat), 'Still needed'].filter(
      (detail) => stored.includes(detail),
    );
  }
  assert.equal((await keptAfter(89)).length, 5);
  assert.deepEqual(await keptAfter(2), ['Still needed']);
  assert.equal((await (await signInAgain(home.owner)).get(`/api/scans/v1/${scan.id}`)).lat, null);
});

test('a device unseen for 90 days is signed out and takes the push token; one in use stays', async (t) => {
  const world = await worldFor(t);
  const [idle, active] = [await world.signUp(), await world.signUp()];
  for (const days of [60, 31]) {
    world.skip(days * DAY);
    await active.get('/api/accounts/v1/me');
  }
  await eraseExpired(world.services);
  assert.deepEqual(
    (await world.rows('users')).filter((user) => user.pushToken).map(({ id }) => id),
    [active.user.id],
  );
  assert.equal((await idle.send('GET', '/api/accounts/v1/me')).status, 401);
});

test('a scan is answered while a large clean-up is still running', async (t) => {
  const world = await worldFor(t);
  const { code } = await world.taggedPet();
  const lapsed = Array.from({ length: 10_000 }, (unused, index) => ({
    key: `old${index}`,
    resetsAt: 0,
  }));
  await world.db.insertInto('counters').values(lapsed).execute();
  const cleaning = eraseExpired(world.services).then(() => 'clean-up');
  assert.equal(await Promise.race([cleaning, world.scan(code).then(() => 'scan')]), 'scan');
  await cleaning;
});
