import { north, PARK } from '../testing/actions.js';
import { expect, link, press, sees, standingAt, test } from './fixtures.js';

const storedAccuracy = async (world) => (await world.rows('scans'))[0].accuracyM;

test('location is asked only on a tap, sent at once, then improved without more notifications', async ({
  world,
  visit,
}) => {
  const { code } = await world.taggedPet();
  const page = await visit(`/t/${code}`, standingAt(PARK));
  await page.waitForResponse(/finder\/v1\/scans/);
  expect(await storedAccuracy(world)).toBe(null);
  await press(page, 'Share my location');
  await sees(page, 'Your location was sent');
  await page.context().setGeolocation({ ...standingAt(north(PARK, 15)).geolocation, accuracy: 4 });
  await expect.poll(() => storedAccuracy(world)).toBe(4);
  expect((await world.rows('alerts'))[0].version).toBe(2);
});

test('a location waits out a dropped connection', async ({ world, visit }) => {
  const page = await visit(`/t/${(await world.taggedPet()).code}`, standingAt(PARK));
  await page.context().setOffline(true);
  await press(page, 'Share my location');
  await sees(page, 'No connection. Trying again');
  await page.context().setOffline(false);
  await sees(page, 'Your location was sent');
});

test('a tap before the script has arrived still counts', async ({ world, visit }) => {
  const page = await visit('/health', standingAt(PARK));
  const held = new Promise((resolve) => page.route('**/static/**', resolve));
  await page.goto(`/t/${(await world.taggedPet()).code}`, { waitUntil: 'commit' });
  await press(page, 'Share my location');
  await (await held).continue();
  await sees(page, 'Your location was sent');
});

const OBSTACLES = {
  'did not allow location': () => {},
  'could not find its location': () =>
    (navigator.geolocation.watchPosition = (onFix, onError) => onError({ code: 2 })),
  'cannot be shared over this connection': () =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  'not answering the location request': () => (navigator.geolocation.watchPosition = () => 1),
};

for (const [explanation, obstacle] of Object.entries(OBSTACLES)) {
  test(`"${explanation}" leads to the message form`, async ({ world, visit }) => {
    const page = await visit(`/t/${(await world.taggedPet()).code}`, {
      permissions: [],
      prepare: (blank) => blank.addInitScript(obstacle),
    });
    await page.clock.install();
    await press(page, 'Share my location');
    await page.clock.fastForward(12_000);
    await sees(page, explanation);
    await link(page, 'Write where you are instead').click();
    await expect(page.getByLabel('Note')).toBeInViewport();
  });
}
