import { newId } from '../backend/core/secrets.js';
import { HOUR } from '../common/time.js';
import { north, PARK, reportLost } from '../testing/actions.js';
import { petPicture } from '../testing/inputs.js';
import { button, expect, link, pins, press, sees, test } from './fixtures.js';

const OLIVE = 'rgb(106, 108, 81)';

async function withScans(world, places, stepMs = 1) {
  const { owner, pet, code } = await world.taggedPet();
  await reportLost(owner, pet, 'London');
  const scans = places.map((place, index) => ({
    ...place,
    id: newId(),
    secret: 'unused',
    petId: pet.id,
    tagCode: code,
    at: world.now() + index * stepMs,
  }));
  await world.db.insertInto('scans').values(scans).execute();
  return { as: owner, petPath: `/pets/${pet.id}`, scanPath: `/scans/${scans[0].id}` };
}

const line = (length) =>
  Array.from({ length }, (unused, index) => ({
    ...north(PARK, index * 10),
    lng: PARK.lng + Math.sin(index / 9) / 200,
  }));
const chosenRow = (page) => page.locator('[aria-current=true]');

test('Scan History pages by day, and its map and list select each other', async ({
  world,
  visit,
}) => {
  const { as, petPath } = await withScans(world, line(70), -HOUR);
  const page = await visit(`${petPath}/scans`, { as });
  await expect(pins(page)).toHaveCount(50);
  await press(page, /^49 Scan at/);
  await expect(page.getByRole('region', { name: 'Map' })).toContainText('Scan · ');
  await button(page, 'Pin 20').press('Enter');
  await expect(chosenRow(page)).toContainText(/^20/);
  await expect(chosenRow(page)).toBeInViewport();
  await button(page, 'Pin 1').press('Enter');
  await expect(button(page, 'Pin 70')).toBeAttached();
});

test('identical pins share a marker that steps through them', async ({ world, visit }) => {
  const { as, petPath } = await withScans(world, [PARK, PARK, PARK]);
  const page = await visit(`${petPath}/map`, { as });
  await sees(page, /^Today$/);
  await press(page, 'Pin 3+');
  await press(page, 'Pin 3+');
  await expect(chosenRow(page)).toContainText(/^2/);
});

test('a route of 2,000 pins draws whole, with both ends in view', async ({ world, visit }) => {
  const { as, petPath } = await withScans(world, line(2000));
  const page = await visit(`${petPath}/map`, { as });
  for (const end of ['Pin 1', 'Pin 2000']) await expect(button(page, end)).toBeInViewport();
  await expect(button(page, /^2000 Scan at/)).toBeVisible();
});

test.describe("with the operator's tile server", () => {
  const mayCall = 'https://tiles.example.org';
  test.use({ env: { MAP_TILE_URL: `${mayCall}/{z}/{x}/{y}.png` } });

  test('tiles show, and when they fail the pin stays and Google Maps becomes the main button', async ({
    world,
    visit,
  }) => {
    const { as, scanPath } = await withScans(world, [PARK]);
    const body = await petPicture();
    const open = (answer) =>
      visit(scanPath, { as, mayCall, prepare: (page) => page.route(`${mayCall}/**`, answer) });
    const tiled = await open((route) => route.fulfill({ body }));
    await expect(link(tiled, 'Open in Google Maps')).not.toHaveCSS('background-color', OLIVE);
    const bare = await open((route) => route.abort());
    await expect(pins(bare)).toHaveCount(1);
    await sees(bare, /^\d+ m$/);
    await expect(link(bare, 'Open in Google Maps')).toHaveCSS('background-color', OLIVE);
  });
});

test.describe('with a Google key', () => {
  const mayCall = 'https://tile.googleapis.com';
  test.use({ env: { GOOGLE_MAPS_WEB_KEY: 'web-key' } });

  test("tiles come through a session, with Google's credit and without the account's token", async ({
    world,
    visit,
  }) => {
    const { as, scanPath } = await withScans(world, [PARK]);
    const answers = {
      createSession: { json: { session: 'abc' } },
      viewport: { json: { copyright: 'Map data ©2027' } },
      '2dtiles': { body: await petPicture() },
    };
    const calls = [];
    function standIn(route, request) {
      calls.push(request.url() + (request.headers().authorization ?? ''));
      return route.fulfill(answers[request.url().match(/v1\/(\w+)/)[1]]);
    }
    const page = await visit(scanPath, {
      as,
      mayCall,
      prepare: (blank) => blank.route(`${mayCall}/**`, standIn),
    });
    await sees(page, 'Google Maps · Map data ©2027');
    await expect
      .poll(() => calls.join())
      .toMatch(/\/v1\/2dtiles\/\d+\/\d+\/\d+\?session=abc&key=web-key/);
    expect(calls.join()).not.toContain(as.token);
  });
});
