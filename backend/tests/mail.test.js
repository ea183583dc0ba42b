import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { eventually, north, PARK } from '../../testing/actions.js';
import { freshData, worldFor } from '../../testing/world.js';
import { QUOTAS } from '../core/limits.js';

async function confirmedOwner(t, { pet, profile, ...options } = {}) {
  const world = await worldFor(t, options);
  const { owner, code } = await world.taggedPet(pet, profile);
  await world.confirm(owner);
  async function alertMails() {
    await world.mailSettled();
    return world.mailbox.to(owner.user.email, /\/scans\//);
  }
  const state = async () => (await owner.get('/api/alerts/v1/email')).state;
  return { world, owner, code, alertMails, state };
}

test("a mail has the time in the reader's zone, the place, the message and a link", async (t) => {
  const { world, owner, code } = await confirmedOwner(t, { profile: { timeZone: 'Asia/Tokyo' } });
  world.setClock(`${new Date().getUTCFullYear() + 1}-03-01T20:15:00Z`);
  const scan = await world.scan(code);
  await scan.locate({ ...PARK, accuracyM: 9 });
  await scan.write({ note: 'By the pond', phone: '020 7946 0999' });
  const { text } = await world.mailbox.waitFor(owner.user.email, /By the pond/);
  for (const part of [
    '2 Mar',
    '05:15',
    '51.50730, -0.16570 (± 9 m)',
    'google.com/maps',
    '+44 20 7946 0999',
    `${world.url}/scans/${scan.id}`,
  ]) {
    assert.ok(text.includes(part), `${part} is missing from ${text}`);
  }
});

test('repeats within a minute fold into one mail that names every scan', async (t) => {
  const { world, code, alertMails } = await confirmedOwner(t);
  await world.scan(code);
  assert.equal((await alertMails()).length, 1);
  const repeats = [await world.scan(code), await world.scan(code), await world.scan(code)];
  assert.equal((await alertMails()).length, 1);
  world.skip(MINUTE);
  const [, folded, ...more] = await alertMails();
  assert.deepEqual([folded.subject, more], ["Luna's tag was scanned (+2)", []]);
  assert.ok(repeats.every(({ id }) => folded.text.includes(id)));
});

test('a first location, a move of 50 m and a message each go at once; a small move does not', async (t) => {
  const { world, code, alertMails } = await confirmedOwner(t);
  const scan = await world.scan(code);
  const steps = [
    () => {},
    () => scan.locate(),
    () => scan.locate(north(PARK, 30)),
    () => scan.locate(north(PARK, 55)),
    () => scan.write({ note: 'Hello' }),
  ];
  const counts = [];
  for (const step of steps) {
    await step();
    counts.push((await alertMails()).length);
  }
  assert.deepEqual(counts, [1, 2, 2, 3, 4]);
});

test('past the hourly limit, urgent news waits a minute and is not lost', async (t) => {
  const { world, code, alertMails } = await confirmedOwner(t);
  const { max } = QUOTAS.urgentMails;
  const scan = await world.scan(code);
  for (let move = 0; move < max; move += 1) {
    await alertMails();
    await scan.locate(north(PARK, move * 60));
  }
  await alertMails();
  await scan.write({ note: 'One more' });
  assert.equal((await alertMails()).length, 1 + max);
  world.skip(MINUTE);
  assert.match((await alertMails()).at(-1).text, /One more/);
});

test('mail waits out an SMTP outage, which the owner can see', async (t) => {
  const { world, code, alertMails, state } = await confirmedOwner(t);
  await world.mailSettled();
  world.mailbox.isDown = true;
  await world.scan(code);
  await eventually(async () => (await state()) === 'failing');
  world.mailbox.isDown = false;
  world.skip(MINUTE);
  assert.equal((await alertMails()).length, 1);
  assert.equal(await state(), 'working');
});

test('queued mail survives a restart', async (t) => {
  const env = await freshData();
  const { world, owner, code } = await confirmedOwner(t, { env });
  world.mailbox.isDown = true;
  const { id } = await world.scan(code);
  await world.stop();
  const restarted = await worldFor(t, { env });
  assert.ok(await restarted.mailbox.waitFor(owner.user.email, new RegExp(id)));
});

test('no alert is mailed to an unconfirmed address, or once turned off', async (t) => {
  const { world, owner, code, state } = await confirmedOwner(t);
  const unconfirmed = await world.taggedPet();
  await owner.patch('/api/accounts/v1/me', { emailAlerts: false });
  await Promise.all([code, unconfirmed.code].map(world.scan));
  await world.mailSettled();
  assert.deepEqual(
    world.mailbox.received.filter(({ subject }) => subject.includes('scanned')),
    [],
  );
  assert.deepEqual(
    [await state(), (await unconfirmed.owner.get('/api/alerts/v1/email')).state],
    ['off', 'unconfirmed'],
  );
});

test('mail reaches an owner who is signed out everywhere, and a name cannot add a header', async (t) => {
  const { world, owner, code, alertMails } = await confirmedOwner(t, {
    pet: { name: 'Rex\r\nBcc: spy@example.com' },
  });
  await owner.post('/api/accounts/v1/logout');
  await world.scan(code);
  const [{ subject, headers }] = await alertMails();
  assert.deepEqual(
    [subject, headers.has('bcc')],
    ["Rex Bcc: spy@example.com's tag was scanned", false],
  );
});
