import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { north, PARK, reportLost, setCaretaker } from '../../testing/actions.js';
import { worldFor } from '../../testing/world.js';
import { setSuspended } from '../accounts/users.js';
import { MemoryPushSender } from '../alerts/pushSenders.js';

const alertsOf = async (person) => (await person.get('/api/alerts/v1')).items;

async function inBogota(t) {
  const push = new MemoryPushSender();
  const world = await worldFor(t, { push });
  const { owner, pet, code } = await world.taggedPet({ message: 'Shy' }, { city: 'Bogotá' });
  const neighbour = await world.signUp({ city: ' bogota' });
  const path = `/api/lost/v1/${pet.id}`;
  const sight = (person, more) => person.send('POST', `${path}/sightings`, { ...PARK, ...more });
  const pushesTo = ({ user }) => push.messages.filter(({ token }) => token === user.pushToken);
  async function entrusted(profile) {
    const walker = await world.walker(profile);
    await owner.post(`/api/pets/v1/${pet.id}/walkers`, { email: walker.user.email });
    return walker;
  }
  return { world, push, owner, pet, code, neighbour, path, sight, pushesTo, entrusted };
}

test('the count is the pushes accepted in that city, without the owner', async (t) => {
  const { world, push, owner, pet, pushesTo } = await inBogota(t);
  const [, rejected, signedOut, far] = await Promise.all(
    ['BOGOTÁ', 'Bogota', 'Bogota', 'Cali'].map((city) => world.signUp({ city })),
  );
  push.markInvalid(rejected.user.pushToken);
  await signedOut.post('/api/accounts/v1/logout');
  assert.equal((await reportLost(owner, pet)).reachedCount, 2);
  assert.deepEqual([pushesTo(owner), pushesTo(far), await alertsOf(far)], [[], [], []]);
});

test('an empty city says "Set your city" and changes nothing', async (t) => {
  const { world, owner, pet } = await inBogota(t);
  await assert.rejects(reportLost(owner, pet, '  '), /400.*Set your city/);
  assert.deepEqual(
    [await world.rows('lostAlerts'), (await world.rows('pets'))[0].status],
    [[], 'safe'],
  );
});

test('a double tap makes one alert', async (t) => {
  const { owner, pet, neighbour, pushesTo } = await inBogota(t);
  const [first, second] = await Promise.all([
    reportLost(owner, pet),
    reportLost(owner, pet, 'bogota'),
  ]);
  assert.deepEqual([second, first.reachedCount, pushesTo(neighbour).length], [first, 1, 1]);
});

test('neighbours see the pet only while it is lost, and never its contacts, tags or route', async (t) => {
  const { owner, pet, neighbour, path, sight } = await inBogota(t);
  const seen = `/api/lost/v1/alerts/${(await reportLost(owner, pet)).id}`;
  const open = await neighbour.get(seen);
  assert.deepEqual(
    [open.pet, open.reachedCount],
    [
      { id: pet.id, name: 'Luna', species: 'dog', breed: null, photoUrl: null, message: 'Shy' },
      null,
    ],
  );
  assert.equal((await neighbour.send('GET', `${path}/route`)).status, 404);
  assert.equal((await owner.post(`${path}/found`)).status, 'safe');
  assert.deepEqual(
    [(await neighbour.get(seen)).pet, (await alertsOf(neighbour))[0].outcome],
    [null, 'found'],
  );
  assert.equal((await sight(neighbour)).status, 409);
});

test('someone who arrives after the alert sees it, and someone who leaves does not', async (t) => {
  const { world, owner, pet, neighbour, sight } = await inBogota(t);
  await reportLost(owner, pet);
  const newcomer = await world.signUp({ city: 'Bogota' });
  await neighbour.patch('/api/accounts/v1/me', { city: 'Cali' });
  assert.deepEqual([(await alertsOf(newcomer)).length, (await alertsOf(neighbour)).length], [1, 0]);
  assert.deepEqual([(await sight(newcomer)).status, (await sight(neighbour)).status], [201, 404]);
});

test('the route joins scans and sightings since the loss, in the order they happened', async (t) => {
  const { world, owner, pet, code, neighbour, path, sight } = await inBogota(t);
  await (await world.scan(code)).locate();
  world.skip(MINUTE);
  await reportLost(owner, pet);
  const whileOffline = new Date(world.now() + MINUTE).toISOString();
  world.skip(5 * MINUTE);
  await (await world.scan(code)).locate(north(PARK, 100));
  await world.scan(code);
  await sight(neighbour, { note: 'Last' });
  await sight(neighbour, { note: 'First', at: whileOffline });
  const { items } = await owner.get(`${path}/route`);
  assert.deepEqual(
    items.map(({ kind, note }) => [kind, note]),
    [
      ['sighting', 'First'],
      ['scan', null],
      ['sighting', 'Last'],
    ],
  );
  assert.equal(items[0].at, whileOffline);
});

test('a sighting alerts the owner and caretaker, and earns 20 points once', async (t) => {
  const { push, owner, pet, neighbour, sight } = await inBogota(t);
  await setCaretaker(owner, pet);
  await reportLost(owner, pet);
  const id = randomUUID();
  await Promise.all([sight(neighbour, { id }), sight(neighbour, { id })]);
  assert.equal(push.messages.filter(({ title }) => title === 'Luna was seen').length, 2);
  assert.equal((await neighbour.get('/api/points/v1')).balance, 20);
});

test('a slip alerts the owner, walkers and partners; Report Lost then alerts the rest and keeps lostAt', async (t) => {
  const { world, owner, pet, neighbour, path, pushesTo, entrusted } = await inBogota(t);
  const [walker, partner] = [
    await entrusted({ city: 'Bogota' }),
    await world.walker({ city: 'Bogota' }, 'partner'),
  ];
  const counts = () => [owner, partner, neighbour].map((person) => pushesTo(person).length);
  assert.equal((await partner.send('POST', `${path}/slipped`)).status, 404);
  const slipped = await walker.post(`${path}/slipped`);
  assert.deepEqual(
    [slipped.reachedCount, (await alertsOf(partner))[0].reachedCount, counts()],
    [1, 1, [1, 1, 0]],
  );
  world.skip(MINUTE);
  assert.equal((await reportLost(owner, pet)).reachedCount, 3);
  assert.deepEqual(
    [(await owner.get(`/api/pets/v1/${pet.id}`)).lostAt, counts()],
    [slipped.sentAt, [1, 1, 1]],
  );
});

test('the owner hears of a slip from a walker with no city, who sees the route only while the pet is lost', async (t) => {
  const { world, owner, path, pushesTo, entrusted } = await inBogota(t);
  const [walker, cityless] = [await entrusted(), await world.walker()];
  const routeStatus = async () => (await walker.send('GET', `${path}/route`)).status;
  assert.equal(await routeStatus(), 404);
  assert.equal((await walker.post(`${path}/slipped`)).reachedCount, 0);
  assert.deepEqual(
    [pushesTo(owner).length, pushesTo(cityless).length, await routeStatus()],
    [1, 0, 200],
  );
});

test('a suspended account sends no alerts or sightings, but its tags work', async (t) => {
  const { world, owner, pet, code, neighbour, sight } = await inBogota(t);
  await reportLost(owner, pet);
  await setSuspended(world.services, neighbour.user.id, true);
  assert.equal((await sight(neighbour)).status, 403);
  await setSuspended(world.services, owner.user.id, true);
  assert.equal((await alertsOf(neighbour))[0].outcome, 'withdrawn');
  await assert.rejects(reportLost(owner, pet), /403/);
  assert.ok((await world.scan(code)).scanKey);
  await setSuspended(world.services, owner.user.id, false);
  assert.equal((await reportLost(owner, pet)).reachedCount, 1);
});

test("a walker's map hears of a located scan, and their late slip does not hide the owner's alert", async (t) => {
  const { world, owner, pet, code, path, entrusted } = await inBogota(t);
  const [walker, heard] = [await entrusted(), []];
  const { id } = await reportLost(owner, pet);
  world.services.bus.subscribe(walker.user.id, ({ type }) => heard.push(type));
  await (await world.scan(code)).locate();
  assert.deepEqual(heard, ['refresh']);
  await walker.post(`${path}/slipped`);
  assert.equal((await owner.get(`/api/pets/v1/${pet.id}`)).lostAlert.id, id);
});
