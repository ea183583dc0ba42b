import { readdir } from 'node:fs/promises';
import { grantRole } from '../backend/accounts/users.js';
import { PARK, PASSWORD } from '../testing/actions.js';
import { samplePath, withSamples } from '../testing/inputs.js';
import {
  button,
  choosePhoto,
  expect,
  expectAccessible,
  field,
  fillIn,
  link,
  press,
  sees,
  standingAt,
  tab,
  test,
} from './fixtures.js';

test('a forgotten password is reset from the mailed link', async ({ world, visit }) => {
  const { email } = (await world.signUp()).user;
  const page = await visit('/');
  await fillIn(page, { 'E-mail': email, Password: 'a wrong guess' });
  await press(page, 'Sign in');
  await sees(page, 'The e-mail address or password is wrong.');
  await expectAccessible(page);
  await press(page, 'Forgot your password?');
  await press(page, 'Send reset link');
  await page.goto(await world.mailbox.linkTo(email, '/reset/'));
  await expectAccessible(page);
  await page.getByLabel('New password').fill('a new password');
  await press(page, 'Save password');
  await link(page, 'Open Lost Pet Tracking').click();
  await fillIn(page, { 'E-mail': email, Password: 'a new password' });
  await press(page, 'Sign in');
  await sees(page, 'Add your first pet');
});

test('a denied camera falls back to typing', async ({ world, visit }) => {
  const { owner, pet } = await world.taggedPet();
  const page = await visit(`/pets/${pet.id}/activate`, { as: owner, permissions: [] });
  await press(page, 'Scan with camera');
  await sees(page, 'Type the code instead');
  await fillIn(page, { 'Tag code': await world.mint() });
  await page.keyboard.press('Enter');
  await sees(page, 'Tag is active');
});

test('a refused photo loses nothing typed, and leaving asks first', async ({ world, visit }) => {
  const page = await visit('/pets/new', { as: await world.signUp() });
  await fillIn(page, { Name: 'Luna' });
  await choosePhoto(page, Buffer.from('not a photo'));
  await expect(button(page, 'Remove photo')).toBeVisible();
  await press(page, 'Save');
  await sees(page, 'That file is not a photo');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Luna');
  await press(page, 'Back');
  await press(page, 'Discard');
  await sees(page, 'Add your first pet');
});

test('every sample photo can be picked and saved', async ({ world, visit }) => {
  test.skip(Boolean(withSamples.skip), 'SAMPLES_DIR is not set');
  const { owner, pet } = await world.taggedPet();
  const page = await visit('/health', { as: owner });
  for (const name of await readdir(samplePath('photos'))) {
    await owner.patch(`/api/pets/v1/${pet.id}`, { photoUrl: null });
    await page.goto(`/pets/${pet.id}/edit`);
    await expect(button(page, 'Save')).toBeVisible();
    await expect(button(page, 'Remove photo')).toHaveCount(0);
    await choosePhoto(page, samplePath('photos', name));
    await expect(button(page, 'Remove photo')).toBeVisible();
    await press(page, 'Save');
    await sees(page, /^Saved$/);
    expect((await owner.get(`/api/pets/v1/${pet.id}`)).photoUrl, name).toMatch(/^\/api\/photos/);
  }
});

test('a walker is approved, entrusted, and reports a slip during a walk', async ({
  world,
  visit,
}) => {
  const { owner, pet } = await world.taggedPet();
  const walker = await world.signUp({ city: 'Leeds' });
  await world.walker({ city: 'Leeds' }, 'partner');
  const walkerApp = await visit('/settings', { as: walker, ...standingAt(PARK) });
  await press(walkerApp, 'Ask to be a walker');
  await sees(walkerApp, 'waiting for the operator');
  await grantRole(world.services, walker.user.id, 'walker');
  await sees(walkerApp, 'You are a walker');

  const ownerApp = await visit(`/pets/${pet.id}/walkers`, { as: owner });
  await fillIn(ownerApp, { 'Their e-mail': walker.user.email });
  await press(ownerApp, 'Entrust');
  await press(walkerApp, 'Back');
  await tab(walkerApp, 'Walks').click();
  await press(walkerApp, 'Start walk');
  await press(walkerApp, 'Pet slipped loose');
  await press(walkerApp, 'Send alert');
  await sees(walkerApp, 'Alert reached 1 walker or partner');
  await press(ownerApp, /Luna slipped loose/);
  await expect(button(ownerApp, 'Report Lost')).toBeVisible();
});

test('deleting a pet, then the account, each asks first', async ({ world, visit }) => {
  const { owner, pet } = await world.taggedPet();
  const page = await visit(`/pets/${pet.id}`, { as: owner });
  await press(page, 'Edit');
  await press(page, 'Delete pet');
  await sees(page, 'tags are unlinked and retired');
  await press(page, 'Delete');
  await sees(page, 'Add your first pet');
  await press(page, 'Settings');
  await press(page, /Delete account/);
  await fillIn(page, { Password: 'a wrong guess' });
  await press(page, 'Delete');
  await sees(page, 'That password is wrong.');
  await expectAccessible(page);
  await fillIn(page, { Password: PASSWORD });
  await press(page, 'Delete');
  await sees(page, 'Welcome back');
  expect(await world.rows('users')).toEqual([]);
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});
