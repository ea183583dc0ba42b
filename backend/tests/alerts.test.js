import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '../../common/time.js';
import { eventually, north, PARK, signInAgain } from '../../testing/actions.js';
import { listen } from '../../testing/socket.js';
import { startWorld, worldFor } from '../../testing/world.js';
import { MemoryPushSender } from '../alerts/pushSenders.js';

const world = await startWorld();
after(world.stop);

test('a scan, its location and its message are one alert that notifies three times', async () => {
  const { owner, pet, code } = await world.taggedPet();
  const { pushes } = await listen(world.url, owner.token);
  const scan = await world.scan(code);
  await scan.locate({ ...PARK, accuracyM: 12.4 });
  await scan.write({ note: 'By the pond' });
  await eventually(() => pushes.length === 3);
  assert.match(pushes[0].body, /location not shared/);
  assert.deepEqual(
    pushes.slice(1).map(({ body }) => body),
    ['Location shared.', '“By the pond” Location shared.'],
  );
  assert.deepEqual(
    pushes.map(({ data }) => data),
    [1, 2, 3].map((version) => ({ id: scan.id, kind: 'scan', petId: pet.id, version })),
  );
  assert.equal((await owner.get('/api/alerts/v1')).items.length, 1);
  const { items } = await owner.get(`/api/scans/v1?petId=${pet.id}`);
  assert.deepEqual(
    items.map(({ tagCode, lat, lng, accuracyM }) => ({ tagCode, lat, lng, accuracyM })),
    [{ tagCode: code, ...PARK, accuracyM: 12 }],
  );
});

test('a better fix moves the pin quietly, a resend or a blurrier one does nothing, and a real move notifies', async (t) => {
  const push = new MemoryPushSender();
  const quiet = await worldFor(t, { push });
  const { owner, code } = await quiet.taggedPet();
  const scan = await quiet.scan(code);
  const sharp = { ...north(PARK, 400), accuracyM: 8 };
  for (const fix of [{ ...PARK, accuracyM: 900 }, sharp, sharp, { ...PARK, accuracyM: 1500 }])
    await scan.locate(fix);
  assert.equal(push.messages.length, 2);
  assert.equal((await owner.get(`/api/scans/v1/${scan.id}`)).lat, sharp.lat);
  await scan.locate({ ...north(PARK, 460), accuracyM: 8 });
  assert.equal(push.messages[2].title, "Luna's finder has moved");
});

test('a sender that throws loses neither the page nor the stored alert', async (t) => {
  const faulty = await worldFor(t, { push: { send: () => Promise.reject(new Error('Down')) } });
  const { owner, code } = await faulty.taggedPet();
  const { id } = await faulty.scan(code);
  assert.equal((await owner.get('/api/alerts/v1/missed')).items[0].id, id);
});

test('every device hears a scan until it signs out, and a wrong token hears nothing', async () => {
  const { owner, code } = await world.taggedPet();
  const second = await signInAgain(owner);
  const [phone, tablet] = [
    await listen(world.url, owner.token),
    await listen(world.url, second.token),
  ];
  await world.scan(code);
  await eventually(() => phone.pushes.length && tablet.pushes.length);
  await owner.post('/api/accounts/v1/logout');
  await world.scan(code);
  await eventually(() => phone.closeCode && tablet.pushes.length === 2);
  assert.deepEqual([phone.closeCode, phone.pushes.length], [4401, 1]);
  for (const token of [owner.token, owner.user.pushToken, { odd: true }])
    assert.equal((await listen(world.url, token)).closeCode, 4401);
});

test('a device catches up on the newest version of what it missed, from its own sign-in on', async () => {
  const { owner, code } = await world.taggedPet();
  const early = await world.scan(code);
  await world.scan(code);
  world.skip(5 * MINUTE);
  const { checkedAt, items } = await owner.get('/api/alerts/v1/missed');
  assert.equal(items.length, 2);
  assert.deepEqual((await (await signInAgain(owner)).get('/api/alerts/v1/missed')).items, []);
  await early.locate();
  const missed = await owner.get(`/api/alerts/v1/missed?since=${checkedAt}`);
  assert.deepEqual(
    missed.items.map(({ id, version }) => [id, version]),
    [[early.id, 2]],
  );
});

test('a read alert is unread again when it has news', async () => {
  const { owner, code } = await world.taggedPet();
  const unread = async () => (await owner.get('/api/alerts/v1/unread')).count;
  const scan = await world.scan(code);
  assert.equal(await unread(), 1);
  await owner.post('/api/alerts/v1/seen', {
    upTo: (await owner.get('/api/alerts/v1')).items[0].at,
  });
  assert.equal(await unread(), 0);
  await scan.locate();
  assert.equal(await unread(), 1);
});

test("a reply reaches the finder in the finder's language, while their page lasts", async () => {
  const { owner, code } = await world.taggedPet();
  const { id, finder, path } = await world.scan(code);
  const reply = (body) => owner.send('POST', `/api/scans/v1/${id}/reply`, body);
  assert.equal((await finder.get(path)).reply, null);
  await reply({ quick: 'on_my_way' });
  assert.equal((await finder.get(path)).reply, 'The owner replied: On my way');
  assert.doesNotMatch((await finder.get(`${path}?lang=de`)).reply, /On my way/);
  assert.equal((await reply({})).status, 400);
  world.skip(12 * HOUR);
  assert.equal((await reply({ text: 'Still there?' })).status, 409);
  assert.equal((await finder.send('POST', `${path}/location`, PARK)).status, 404);
});

test('a test alert takes the real path and logs no scan', async () => {
  const { owner, pet } = await world.taggedPet();
  await world.confirm(owner);
  const { pushes } = await listen(world.url, owner.token);
  assert.deepEqual(await owner.post('/api/alerts/v1/test', { petId: pet.id }), {
    email: true,
    caretaker: false,
    caretakerEmail: false,
  });
  await world.mailbox.waitFor(owner.user.email, /Test alert for Luna/);
  assert.equal(pushes[0].title, 'Test alert for Luna');
  assert.equal((await owner.get(`/api/pets/v1/${pet.id}`)).latestScan, null);
});
