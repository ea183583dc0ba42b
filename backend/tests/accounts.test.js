import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../common/time.js';
import { eventually, newEmail, PASSWORD, signInAgain } from '../../testing/actions.js';
import { startWorld, worldFor } from '../../testing/world.js';

const world = await startWorld();
after(world.stop);

const ME = '/api/accounts/v1/me';
const login = (client, email, password) =>
  client.send('POST', '/api/accounts/v1/login', { email, password });

async function resetLinkFor({ user }) {
  await world.stranger().post('/api/accounts/v1/forgot-password', { email: user.email });
  return world.mailbox.linkTo(user.email, '/reset/');
}

test('two spellings of an address are one account', async () => {
  const { user } = await world.signUp({ email: ' Ana@Example.com' });
  assert.equal(user.email, 'ana@example.com');
  const again = await world
    .stranger()
    .send('POST', '/api/accounts/v1/register', { email: 'ana@example.com', password: PASSWORD });
  assert.equal(again.status, 409);
  assert.equal((await login(world.stranger(), 'ANA@example.com ', PASSWORD)).body.user.id, user.id);
});

test('passwords and tokens are stored only as hashes, and never sent back', async () => {
  const person = await world.signUp();
  const stored = JSON.stringify([await world.rows('users'), await world.rows('sessions')]);
  assert.match(stored, /\$argon2id\$/);
  assert.ok(!stored.includes(PASSWORD) && !stored.includes(person.token));
  assert.doesNotMatch(JSON.stringify(await person.get(ME)), /argon2/);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { user } = await world.signUp();
  const [wrong, unknown] = [
    await login(world.stranger(), user.email, 'guess'),
    await login(world.stranger(), newEmail(), 'guess'),
  ];
  assert.deepEqual([wrong.status, wrong.body], [401, unknown.body]);
});

test('guessing is stopped, even in parallel, without locking the owner out elsewhere', async () => {
  const { user } = await world.signUp();
  const guesser = world.stranger();
  const answers = await Promise.all(
    Array.from({ length: 14 }, () => login(guesser, user.email, 'guess')),
  );
  assert.equal(answers.filter(({ status }) => status === 401).length, 10);
  assert.equal((await login(guesser, user.email, PASSWORD)).status, 429);
  assert.equal((await login(world.stranger(), user.email, PASSWORD)).status, 200);
  world.skip(16 * MINUTE);
  assert.equal((await login(guesser, user.email, PASSWORD)).status, 200);
});

test('signing out ends one device, and the last one takes the push token', async () => {
  const phone = await world.signUp();
  const tablet = await signInAgain(phone);
  await phone.post('/api/accounts/v1/logout');
  assert.equal((await phone.send('GET', ME)).status, 401);
  assert.equal((await tablet.get(ME)).pushToken, phone.user.pushToken);
  await tablet.post('/api/accounts/v1/logout');
  assert.equal((await world.rows('users')).find(({ id }) => id === phone.user.id).pushToken, null);
});

test('a mail scanner does not spend the confirmation link, and a person spends it once', async () => {
  const person = await world.signUp();
  const link = await world.mailbox.linkTo(person.user.email, '/confirm/');
  await world.stranger().get(link);
  assert.equal((await person.get(ME)).emailVerified, false);
  await world.stranger().post(link);
  assert.equal((await person.get(ME)).emailVerified, true);
  assert.equal((await world.stranger().send('POST', link)).status, 404);
});

test('links expire, and a resend brings a new one', async () => {
  const person = await world.signUp();
  const { email } = person.user;
  const [confirmLink, resetLink] = [
    await world.mailbox.linkTo(email, '/confirm/'),
    await resetLinkFor(person),
  ];
  world.skip(HOUR);
  assert.equal((await world.stranger().send('GET', resetLink)).status, 404);
  world.skip(2 * DAY);
  assert.equal((await world.stranger().send('POST', confirmLink)).status, 404);
  await person.post('/api/accounts/v1/resend-confirmation');
  await eventually(async () => (await world.mailbox.linkTo(email, '/confirm/')) !== confirmLink);
  await world.confirm(person);
  assert.equal((await person.get(ME)).emailVerified, true);
});

test('a password reset signs every device out', async () => {
  const person = await world.signUp();
  const link = await resetLinkFor(person);
  const choose = (password) =>
    world.stranger().send('POST', link, new URLSearchParams({ password }));
  assert.match((await choose('short')).text, /Use at least 8 characters/);
  assert.equal((await choose('a new password')).status, 200);
  assert.equal((await choose('another password')).status, 404);
  assert.equal((await person.send('GET', ME)).status, 401);
  assert.equal((await login(person, person.user.email, PASSWORD)).status, 401);
  assert.equal((await login(person, person.user.email, 'a new password')).status, 200);
});

test("numbers are read in the account's country, and a bad one changes nothing", async () => {
  const person = await world.signUp({ country: 'co', phone: '300 123 4567', city: '  Bogotá ' });
  assert.deepEqual([person.user.phone, person.user.city], ['+573001234567', 'Bogotá']);
  const { status, body } = await person.send('PATCH', ME, { city: 'Cali', whatsapp: '123' });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['whatsapp']]);
  assert.equal((await person.get(ME)).city, 'Bogotá');
  assert.equal((await person.patch(ME, { phone: ' ' })).phone, null);
});

test('with no SMTP_URL, mail is written to the data folder and its link is shown', async (t) => {
  const alone = await worldFor(t, { env: { SMTP_URL: '' } });
  const person = await alone.signUp();
  assert.match(await eventually(() => alone.shown[0]), /was not sent[\s\S]*\/confirm\/\w+/);
  assert.equal((await readdir(join(alone.services.settings.dataDir, 'mail'))).length, 1);
  assert.equal((await person.get('/api/server/v1')).sendsMail, false);
  assert.equal((await person.get('/api/alerts/v1/email')).state, 'no_server');
});
