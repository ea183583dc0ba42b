import { addPet, PARK, PASSWORD, reportLost, signInAgain } from '../testing/actions.js';
import { petPicture } from '../testing/inputs.js';
import {
  button,
  choosePhoto,
  expect,
  fillIn,
  press,
  reopen,
  sees,
  standingAt,
  test,
  words,
} from './fixtures.js';

const savedOnDevice = (page, text) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

async function openThenGoOffline(visit, as) {
  const page = await visit('/', { as });
  await savedOnDevice(page, as.user.email);
  await savedOnDevice(page, 'Luna');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await sees(page, 'Offline');
  return page;
}

async function rename(page, from, to) {
  await press(page, new RegExp(`^${from}`));
  await press(page, 'Edit');
  await fillIn(page, { Name: to });
  await press(page, 'Save');
  await sees(page, /^Waiting to send$/);
  await press(page, 'Back');
}

const namesOf = async (owner) => (await owner.get('/api/pets/v1')).items.map(({ name }) => name);

test('edits and their photos outlive a restart offline, then go once and in order', async ({
  world,
  visit,
}) => {
  const { owner } = await world.taggedPet();
  const first = await openThenGoOffline(visit, owner);
  await press(first, 'Add pet');
  await fillIn(first, { Name: 'Milo' });
  await choosePhoto(first, await petPicture());
  await expect(button(first, 'Remove photo')).toBeVisible();
  await press(first, 'Save');
  await rename(first, 'Milo', 'Max');

  const page = await reopen(first);
  await sees(page, '2 changes waiting to send');
  await expect(page.getByTestId('pet-card')).toHaveText([/Max.*Waiting to send/, /Luna/]);
  await page.context().setOffline(false);
  await expect(words(page, /waiting to send/i)).toHaveCount(0);
  expect(await namesOf(owner)).toEqual(['Max', 'Luna']);
  expect((await owner.get('/api/pets/v1')).items[0].photoUrl).toMatch(/^\/api\/photos/);
});

test('a refused edit shows its reason and blocks nothing', async ({ world, visit }) => {
  const { owner, pet } = await world.taggedPet();
  await addPet(owner, { name: 'Milo' });
  const page = await openThenGoOffline(visit, owner);
  await rename(page, 'Luna', 'Lola');
  await rename(page, 'Milo', 'Max');
  await owner.delete(`/api/pets/v1/${pet.id}`);
  await page.context().setOffline(false);
  await press(page, '1 change could not be saved');
  await sees(page, 'That pet was not found.');
  await expect.poll(() => namesOf(owner)).toEqual(['Max']);
  await press(page, 'Discard');
  await sees(page, 'Nothing is waiting');
});

test('a refused edit that a later one replaces cannot come back to undo it', async ({
  world,
  visit,
}) => {
  const { owner, pet } = await world.taggedPet();
  const page = await openThenGoOffline(visit, owner);
  await rename(page, 'Luna', 'Lola');
  await rename(page, 'Lola', 'Max');
  await page.route(
    `**/${pet.id}`,
    (route) => route.fulfill({ status: 429, json: { error: 'Too many requests.' } }),
    { times: 1 },
  );
  await page.context().setOffline(false);
  await expect.poll(() => namesOf(owner)).toEqual(['Max']);
  await expect(words(page, /could not be saved|waiting to send/i)).toHaveCount(0);
});

test('a 401 keeps the queue for that account, and never sends it as another', async ({
  world,
  visit,
}) => {
  const [{ owner }, other] = [await world.taggedPet(), await world.signUp()];
  const page = await openThenGoOffline(visit, owner);
  await press(page, 'Add pet');
  await fillIn(page, { Name: 'Milo' });
  await press(page, 'Save');
  await press(page, 'Settings');
  await press(page, /Sign out/);
  await sees(page, 'You will lose 1 unsent change');
  await press(page, 'Cancel');
  await owner.post('/api/accounts/v1/logout');
  await page.context().setOffline(false);

  async function signInAs({ user }) {
    await fillIn(page, { 'E-mail': user.email, Password: PASSWORD });
    await press(page, 'Sign in');
    await sees(page, user.email);
  }
  await signInAs(other);
  await press(page, /Sign out/);
  await signInAs(owner);
  const again = await signInAgain(owner);
  await expect.poll(() => namesOf(again)).toEqual(['Milo', 'Luna']);
  expect(await namesOf(other)).toEqual([]);
});

test('a lost alert and an activation need a connection', async ({ world, visit }) => {
  const page = await openThenGoOffline(visit, (await world.taggedPet({}, { city: 'Leeds' })).owner);
  await press(page, /^Luna/);
  await press(page, 'Report Lost');
  await sees(page, 'What neighbours see');
  await press(page, 'Report Lost');
  await sees(page, 'Needs a connection');
  await press(page, 'Back');
  await press(page, /Activate Tag/);
  await fillIn(page, { 'Tag code': await world.mint() });
  await press(page, 'Activate');
  await sees(page, 'Needs a connection');
});

test('a sighting made offline keeps the time it was made', async ({ world, visit }) => {
  const { owner, pet } = await world.taggedPet();
  await reportLost(owner, pet, 'Leeds');
  const page = await visit('/alerts', {
    as: await world.signUp({ city: 'Leeds' }),
    ...standingAt(PARK),
  });
  await savedOnDevice(page, 'canSeeRoute');
  await page.context().setOffline(true);
  const madeAt = Date.now();
  await page.clock.setFixedTime(madeAt);
  await press(page, /Lost pet: Luna/);
  await press(page, 'Report Sighting');
  await sees(page, '1 change waiting');
  world.skip(600_000);
  await page.clock.setFixedTime(world.now());
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await world.rows('sightings')).map(({ at }) => at))
    .toEqual([madeAt]);
});

test('the last screen comes back, unless what it showed is gone', async ({ world, visit }) => {
  const { owner, pet } = await world.taggedPet();
  const first = await visit('/', { as: owner });
  await press(first, /^Luna/);
  await press(first, /^Medical Record/);
  await savedOnDevice(first, 'Medical');
  const second = await reopen(first);
  await sees(second, 'No entries yet');
  await press(second, 'Back');
  await press(second, /^Scan History/);
  await savedOnDevice(second, 'ScanHistory');
  await owner.delete(`/api/pets/v1/${pet.id}`);
  await sees(await reopen(second), 'Add your first pet');
});

const DAMAGE = {
  'cut short': ['.{9}$', ''],
  'of the wrong shape': ['"tags":\\[|"stack":\\[', '"other":['],
};

for (const [name, damage] of Object.entries(DAMAGE)) {
  test(`storage that is ${name} lands on Home`, async ({ world, visit }) => {
    const { owner, pet } = await world.taggedPet();
    const page = await visit(`/pets/${pet.id}`, { as: owner, mayLog: /^TypeError/ });
    await savedOnDevice(page, 'Luna');
    await page.goto('/health');
    await page.evaluate(([pattern, replacement]) => {
      for (const key of Object.keys(localStorage).filter((each) => each.startsWith('v1/'))) {
        localStorage[key] = localStorage[key].replace(new RegExp(pattern), replacement);
      }
    }, damage);
    await sees(await reopen(page), 'Your pets');
  });
}
