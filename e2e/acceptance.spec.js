import { setRedemption } from '../backend/points/ledger.js';
import {
  addPet,
  dayFromNow,
  north,
  OWNER_PHONE,
  PARK,
  PASSWORD,
  reportLost,
  walkOf,
} from '../testing/actions.js';
import { pickDay } from './calendar.js';
import {
  button,
  expect,
  fillIn,
  link,
  notifications,
  pins,
  press,
  reopen,
  sees,
  standingAt,
  tab,
  test,
  toggle,
  words,
} from './fixtures.js';

test('1. adding a pet to a new account shows exactly one card', async ({ visit }) => {
  const page = await visit('/');
  await press(page, 'Create an account');
  await fillIn(page, { 'E-mail': 'owner@example.com', Password: PASSWORD });
  await press(page, 'Create account');
  await sees(page, 'Add your first pet');
  await press(page, 'Add pet');
  await fillIn(page, { Name: 'Luna' });
  await button(page, 'Save').dblclick();
  await sees(page, 'Add your contact number');
  await expect(page.getByTestId('pet-card')).toHaveCount(1);
  await expect(words(page, 'Add your first pet')).toHaveCount(0);
});

test('2. a tag activates once', async ({ world, visit }) => {
  const code = await world.mint();
  async function activateAsNewOwner(typed) {
    const owner = await world.signUp();
    await addPet(owner);
    const page = await visit('/', { as: owner });
    await press(page, /Activate Luna's tag/);
    await fillIn(page, { 'Tag code': typed });
    await press(page, 'Activate');
    return page;
  }
  const first = await activateAsNewOwner(` ${code.toLowerCase()}`);
  await press(first, 'Done');
  await expect(button(first, new RegExp(`${code.slice(4)} Active`))).toBeVisible();
  await sees(await activateAsNewOwner(code), 'Tag already activated');
  await sees(await activateAsNewOwner('ZZZZ-ZZZZ'), 'Unknown code');
});

test('3. with the phone hidden, the page still has WhatsApp and the message', async ({
  world,
  visit,
}) => {
  const { owner, pet, code } = await world.taggedPet({ message: 'She is shy' });
  const app = await visit(`/pets/${pet.id}/edit`, { as: owner });
  await toggle(app, 'Show phone').uncheck();
  await press(app, 'Save');
  await sees(app, /^Saved$/);
  const page = await visit(`/t/${code}`);
  await sees(page, 'She is shy');
  await expect(link(page, 'WhatsApp')).toHaveAttribute(
    'href',
    'https://wa.me/442079460456?text=Hello%2C%20I%20have%20found%20Luna.',
  );
  expect(await page.content()).not.toMatch(new RegExp(`tel:|${OWNER_PHONE.slice(3)}`));
});

test('4. a hidden allergy is not on the page', async ({ world, visit }) => {
  const { owner, pet, code } = await world.taggedPet();
  const app = await visit(`/pets/${pet.id}/medical`, { as: owner });
  for (const [title, isVisible] of [
    ['Penicillin', false],
    ['Chicken', true],
  ]) {
    await press(app, 'Add entry');
    await fillIn(app, { Title: title });
    await toggle(app, 'Visible to finder').setChecked(isVisible);
    await press(app, 'Save');
    await expect(button(app, new RegExp(title))).toBeVisible();
  }
  const page = await visit(`/t/${code}`);
  await sees(page, 'Chicken');
  expect(await page.content()).not.toContain('Penicillin');
});

test('5. a shared location reaches the owner and shows on the map', async ({ world, visit }) => {
  const { owner, pet, code } = await world.taggedPet();
  const app = await visit(`/pets/${pet.id}/scans`, { as: owner, permissions: ['notifications'] });
  await sees(app, 'No scans yet');
  await press(await visit(`/t/${code}`, standingAt(PARK)), 'Share my location');
  await expect
    .poll(() => notifications(app), { timeout: 10_000 })
    .toEqual([
      "Luna's tag was scanned: Finder's location not shared.",
      "Luna's finder shared a location: Location shared.",
    ]);
  await expect(pins(app)).toHaveCount(1);
  await sees(app, '51.50730, -0.16570');
});

async function reportFromPetDetail(visit, { owner, pet }) {
  const page = await visit(`/pets/${pet.id}`, { as: owner });
  await press(page, 'Report Lost');
  await sees(page, 'What neighbours see');
  await press(page, 'Report Lost');
  return page;
}

test('6. the alert reaches the three neighbours in the city', async ({ world, visit }) => {
  await Promise.all(['Bogotá', ' bogota', 'BOGOTA ', 'Cali'].map((city) => world.signUp({ city })));
  await sees(
    await reportFromPetDetail(visit, await world.taggedPet({}, { city: 'Bogotá' })),
    'Alert reached 3 neighbours',
  );
});

test('7. an empty city blocks the alert', async ({ world, visit }) => {
  await sees(await reportFromPetDetail(visit, await world.taggedPet()), 'Set your city');
  expect(await world.rows('lostAlerts')).toEqual([]);
});

test('8. two sightings and a scan join in time order, until Mark Found', async ({
  world,
  visit,
}) => {
  const { owner, pet, code } = await world.taggedPet();
  const neighbour = await visit('/alerts', {
    as: await world.signUp({ city: 'London' }),
    ...standingAt(PARK),
  });
  await reportLost(owner, pet, 'London');
  const map = await visit(`/pets/${pet.id}/map`, { as: owner });
  await button(neighbour, /Lost pet: Luna/)
    .last()
    .click();
  async function sight(note, place, pinCount) {
    await neighbour.context().setGeolocation(standingAt(place).geolocation);
    await fillIn(neighbour, { 'Note (optional)': note });
    await press(neighbour, 'Report Sighting');
    await expect(pins(map)).toHaveCount(pinCount);
    await expect(button(neighbour, 'Report Sighting')).toBeEnabled();
  }
  await sight('By the gate', PARK, 1);
  await (await world.scan(code)).locate({ lat: PARK.lat, lng: -0.16 });
  await sight('Up the hill', north(PARK, 400), 3);

  await expect(pins(map)).toHaveText(['1', '2', '3']);
  await expect(map.locator('path.route')).toHaveAttribute('d', /^M[^L]+L[^L]+L[^L]+$/);
  await press(map, 'Pin 1');
  await expect(map.getByRole('region', { name: 'Map' })).toContainText(
    /Sighting · \w+, \d\d:\d\dBy the gate/,
  );
  await press(map, 'Mark Found');
  await press(map, 'Yes, found');
  await sees(map, /^Safe$/);
  await neighbour.goto('/alerts');
  await sees(neighbour, /^Found$/);
});

test('9. a caretaker who ended yesterday is not on the page', async ({ world, visit }) => {
  const { owner, pet, code } = await world.taggedPet();
  const app = await visit(`/pets/${pet.id}/caretaker`, { as: owner });
  await fillIn(app, { Name: 'Pet Sitter', Phone: '020 7946 0789' });
  await pickDay(app, dayFromNow(-3));
  await pickDay(app, dayFromNow(-4));
  await sees(app, 'The end date cannot be before the start date.');
  await pickDay(app, dayFromNow(-1));
  await press(app, 'Save');
  await sees(app, 'Cover has ended');
  expect(await (await visit(`/t/${code}`)).content()).not.toMatch(/Pet Sitter|0789/);

  await pickDay(app, dayFromNow(1));
  await press(app, 'Save');
  await sees(app, 'Covering now');
  await sees(await visit(`/t/${code}`), 'Pet Sitter');
});

async function startWalking(world, visit) {
  const { owner, pet } = await world.taggedPet();
  const { points } = walkOf(pet);
  const page = await visit('/walks', {
    as: owner,
    ...standingAt(PARK),
    prepare: ({ clock }) => clock.setFixedTime(points[0].t),
  });
  await press(page, 'Start walk');
  await sees(page, /^Distance$/);
  return { page, points };
}

async function walkOn(page, points) {
  for (const point of points) {
    const before = await words(page, /^[\d.]+ k?m$/).textContent();
    await page.clock.setFixedTime(point.t);
    await page.context().setGeolocation(standingAt(point).geolocation);
    await expect(words(page, /^[\d.]+ k?m$/)).not.toHaveText(before);
  }
}

test('10. a walk of 1,200 m is verified and adds 12 points', async ({ world, visit }) => {
  const { page, points } = await startWalking(world, visit);
  await sees(page, 'only while the app is in the foreground');
  await walkOn(page, points.slice(1));
  await press(page, 'Stop walk');
  await sees(page, /^Verified$/);
  await sees(page, '+12 points');
  await tab(page, 'Points').click();
  await sees(page, '112 points');
});

test('11. conversion waits for the flag, then 200 points add 2.00', async ({ world, visit }) => {
  const { owner, pet } = await world.taggedPet();
  await owner.post('/api/tags/v1/activate', { code: await world.mint(), petId: pet.id });
  const page = await visit('/points', { as: owner });
  await sees(page, 'Redemption not open yet');
  await expect(button(page, 'Convert to credit')).toBeDisabled();
  await setRedemption(world.db, true);
  for (const name of ['Home', 'Points']) await tab(page, name).click();
  await fillIn(page, { 'Points to convert': '200' });
  await press(page, 'Convert to credit');
  await sees(page, 'Store credit: 2.00');
  await sees(page, /^0 points$/);
});

test('12. a walk resumes on the Walks screen after the app is closed', async ({ world, visit }) => {
  const { page, points } = await startWalking(world, visit);
  await walkOn(page, points.slice(1, 4));
  await tab(page, 'Points').click();
  const reopened = await reopen(page);
  await sees(reopened, 'Walking Luna');
  await sees(reopened, '124 m');
  await walkOn(reopened, [points[4]]);
  await sees(reopened, '166 m');
});
