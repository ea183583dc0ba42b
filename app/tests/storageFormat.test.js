import { killApp, launch, phone, press, see } from './support/app';

// What phones in use hold. Never edit these: a new format must still open them.
const KEYCHAIN = { 'session.v1': '0194f1c2-7a10-7000-8000-00000000000a frozen-token' };
const STORAGE = {
  'v1/0194f1c2-7a10-7000-8000-00000000000a/outbox/000000001-6f1d0c1e-52b7-4c58-9a41-0d6e3b7a9c01':
    '{"kind":"pet.change","label":"Luna\'s profile","key":"000000001-6f1d0c1e-52b7-4c58-9a41-0d6e3b7a9c01","id":"3b0e8f52-1c44-4d0a-8e57-2f9a6c1d7b02","values":{"breed":"Beagle","photoUrl":"file:///cache/luna.jpg"},"madeAt":1767258000000,"photoField":"photoUrl"}',
  'v1/0194f1c2-7a10-7000-8000-00000000000a/walk/current':
    '{"id":"9c7a2d14-6e3b-4f85-b1a0-5d4c8e2f6a03","petId":"3b0e8f52-1c44-4d0a-8e57-2f9a6c1d7b02","petName":"Luna","startedAt":1767261600000,"firstFixAt":1767261601000}',
  'v1/0194f1c2-7a10-7000-8000-00000000000a/walk/points/0000':
    '[{"lat":51.5,"lng":-0.16,"t":1767261601000,"acc":5},{"lat":51.501,"lng":-0.16,"t":1767261701000,"acc":null}]',
  'v1/0194f1c2-7a10-7000-8000-00000000000a/seen/route':
    '{"tab":"Alerts","stack":[{"name":"Medical","params":{"petId":"3b0e8f52-1c44-4d0a-8e57-2f9a6c1d7b02"}}]}',
  'v1/0194f1c2-7a10-7000-8000-00000000000a/seen/alerts':
    '{"checkedAt":"2026-01-01T09:00:00.000Z","versions":{"0194f1c2-7a10-7000-8000-00000000000b":2}}',
};
const PHOTO =
  'file:///documents/unsent-photos/0194f1c2-7a10-7000-8000-00000000000a-000000001-6f1d0c1e-52b7-4c58-9a41-0d6e3b7a9c01.jpg';

const stored = (part) => JSON.parse(Object.entries(STORAGE).find(([key]) => key.includes(part))[1]);

function launchHolding(entries) {
  phone.storage.clear();
  for (const [key, value] of entries) phone.storage.set(key, value);
  launch();
}

test('storage in format v1 opens whole', async () => {
  // No server knows this token, so the phone stays offline.
  process.env.EXPO_PUBLIC_API_URL = 'https://pets.test';
  phone.setOnline(false);
  for (const [key, value] of Object.entries(KEYCHAIN)) phone.keychain.set(key, { value });
  phone.files.set(PHOTO, 'a photo');
  launchHolding(Object.entries(STORAGE));

  await see('Walking Luna');
  await see('111 m');
  const { walk } = require('../src/state/walkRecorder').useRecorder.getState();
  expect(walk).toEqual({ ...stored('walk/current'), points: stored('walk/points') });

  await press('Offline. 1 change waiting to send.');
  await see("Luna's profile");
  expect(require('../src/state/outbox').useOutbox.getState().edits).toEqual([stored('outbox')]);

  const { url, headers } = phone.network.requests.find((call) => call.url.includes('/missed'));
  expect(headers.authorization).toBe('Bearer frozen-token');
  expect(decodeURIComponent(url)).toContain('since=2026-01-01T09:00:00.000Z');

  const account = require('../src/state/session').currentAccount();
  const { receivePush } = require('../src/state/alertFeed');
  const [id] = Object.keys(stored('seen/alerts').versions);
  for (const version of [2, 3])
    await receivePush(account, { title: `Version ${version}`, data: { id, version } });
  expect(phone.notified.map(({ content }) => content.title)).toEqual(['Version 3']);

  // An unfinished walk wins over the route, which shows without one.
  await killApp();
  launchHolding(Object.entries(STORAGE).filter(([key]) => !key.includes('/walk/')));
  await see('Medical Record');
});
