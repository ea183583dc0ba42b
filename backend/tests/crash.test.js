import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { eventually, reportLost, scanTag, signedIn } from '../../testing/actions.js';
import { addNeighbours } from '../../testing/crowds.js';
import { serveByCommand } from '../../testing/processes.js';
import { freshData, worldFor } from '../../testing/world.js';
import { openMailbox } from '../../testing/mailbox.js';
import { listen } from '../../testing/socket.js';

const ROUNDS = 50;

test(`${ROUNDS} kills under scan load lose no answered scan, nor its alert or e-mail`, async (t) => {
  const [env, mailbox] = [await freshData(), await openMailbox()];
  t.after(mailbox.close);
  const before = await worldFor(t, { env });
  const households = await Promise.all(Array.from({ length: ROUNDS }, () => before.taggedPet()));
  await Promise.all(households.map(({ owner }) => before.confirm(owner)));
  await before.stop();

  const answered = [];
  for (const [round, { code }] of households.entries()) {
    const server = await serveByCommand({ ...env, SMTP_URL: mailbox.url });
    t.after(() => server.stop());
    const killAt = answered.length + 1 + ((round * 7) % 60);
    async function scanUntilKilled() {
      for (;;)
        if (answered.push((await scanTag(server.url, code)).id) === killAt) server.stop('SIGKILL');
    }
    await Promise.allSettled(Array.from({ length: 8 }, scanUntilKilled));
    assert.ok(answered.length >= killAt);
    await server.ended;
  }

  const after = await worldFor(t, { env: { ...env, SMTP_URL: mailbox.url } });
  await eventually(async () => {
    after.skip(MINUTE);
    await after.mailSettled();
    return !(await after.rows('mail')).length;
  }, 60_000);
  const kept = {
    scans: JSON.stringify(await after.rows('scans')),
    alerts: JSON.stringify(await after.rows('alerts')),
    mail: mailbox.received.map(({ text }) => text).join(),
  };
  for (const [place, text] of Object.entries(kept))
    assert.deepEqual(
      answered.filter((id) => !text.includes(id)),
      [],
      place,
    );
});

test('a city alert that is killed in mid-send is finished after a restart, and counts nobody twice', async (t) => {
  const env = await freshData();
  const before = await worldFor(t, { env });
  const { owner, pet } = await before.taggedPet();
  const first = await before.signUp({ city: 'leeds' });
  await addNeighbours(before.db, 'leeds', 30_000);
  await before.stop();

  const server = await serveByCommand(env);
  t.after(() => server.stop());
  await listen(server.url, first.token, () => server.stop('SIGKILL'));
  await assert.rejects(reportLost(signedIn(server.url, owner), pet, 'Leeds'), /fetch failed/);

  const pushed = [];
  const after = await worldFor(t, {
    env,
    push: { send: (token) => pushed.push(token) && 'accepted' },
  });
  await eventually(async () => (await after.rows('lostAlerts'))[0].sendingAfter === null, 60_000);
  assert.deepEqual(
    [(await after.rows('lostAlerts'))[0].reachedCount, (await after.rows('alerts')).length],
    [30_001, 30_001],
  );
  assert.ok(
    pushed.length > 0 &&
      new Set(pushed).size === pushed.length &&
      !pushed.includes(first.user.pushToken),
  );
});
