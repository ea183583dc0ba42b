import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { eventually, reportLost, signedIn } from '../../testing/actions.js';
import { runCommand, serveByCommand, tempFolder } from '../../testing/processes.js';
import { listen } from '../../testing/socket.js';
import { freshData, worldFor } from '../../testing/world.js';

async function assertOneSentence(running, pattern) {
  const { code, stderr } = await running;
  assert.match(stderr, pattern);
  assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1]);
}

test('minting prints one code a line and writes both print files', async () => {
  const env = await freshData();
  await writeFile(
    join(env.DATA_DIR, '.env'),
    '\uFEFFTRUST_PROXY=127.0.0.1\r\n  \r\nPUBLIC_URL = https://pets.example.org/\r\n',
  );
  const mint = () =>
    runCommand(['tags', 'mint', '25', '--pdf', 'tags.pdf', '--csv', 'tags.csv'], env);
  const codes = (await mint()).stdout.trim().split('\n');
  assert.equal(new Set(codes.filter((code) => /^[0-9A-HJKMNP-TV-Z]{8}$/.test(code))).size, 25);
  await assertOneSentence(mint(), /already exists/);
  const [csv, pdf] = await Promise.all(
    ['tags.csv', 'tags.pdf'].map((name) => readFile(join(env.DATA_DIR, name), 'latin1')),
  );
  assert.equal(csv.split('\r\n')[25], `${codes[24]},HTTPS://PETS.EXAMPLE.ORG/T/${codes[24]}`);
  assert.match(pdf, /\/Count 2\b/);
});

test('print files for a private address need --trial, and a bad count is refused', async () => {
  const env = { DATA_DIR: await tempFolder() };
  for (const PUBLIC_URL of ['', 'http://192.168.1.4:3000', 'http://pets.local']) {
    await assertOneSentence(
      runCommand(['tags', 'mint', '1', '--csv', 'tags.csv'], { ...env, PUBLIC_URL }),
      /--trial/,
    );
  }
  for (const count of ['0', '2.5', '100001'])
    await assertOneSentence(runCommand(['tags', 'mint', count], env), /whole number/);
  assert.deepEqual(await readdir(env.DATA_DIR), []);
});

test('roles, suspension and redemption take effect on a running server', async (t) => {
  const env = await freshData();
  const world = await worldFor(t, { env });
  const { owner, pet } = await world.taggedPet();
  const { email } = owner.user;
  const run = (...inputs) => runCommand(inputs, env);
  await owner.post('/api/accounts/v1/role-request', { role: 'walker' });
  assert.equal((await run('roles', 'list')).stdout, `${email}\twalker\tnot confirmed\n`);
  await run('roles', 'grant', email.toUpperCase(), 'Walker');
  assert.equal((await owner.get('/api/accounts/v1/me')).role, 'walker');
  await assertOneSentence(run('roles', 'grant', 'nobody@example.com', 'walker'), /No account/);
  await run('accounts', 'suspend', email);
  await assert.rejects(reportLost(owner, pet, 'Leeds'), /403/);
  await run('accounts', 'restore', email);
  await reportLost(owner, pet, 'Leeds');
  for (const state of ['on', 'off']) {
    await run('redemption', state);
    assert.equal((await owner.get('/api/points/v1')).redemptionOpen, state === 'on');
  }
});

test('a wrong setting, a taken port or a newer database stops the start with one sentence', async (t) => {
  const env = await freshData();
  const world = await worldFor(t, { env });
  const serve = (more) => runCommand(['serve'], { ...env, PORT: '0', ...more });
  await assertOneSentence(serve({ PORT: 'eighty' }), /^PORT must be/);
  await assertOneSentence(serve({ PUBLIC_URL: 'pets.example.org' }), /^PUBLIC_URL must be/);
  await assertOneSentence(serve({ PUBLIC_URL: 'https://pets.example.org' }), /set TRUST_PROXY/);
  await assertOneSentence(serve({ PORT: new URL(world.url).port }), /already in use/);
  await world.db.insertInto('formatVersions').values({ version: 99 }).execute();
  await assertOneSentence(serve(), /newer version/);
});

test('SIGTERM stops the server cleanly, and its output holds nothing private', async (t) => {
  const env = await freshData();
  const world = await worldFor(t, { env });
  const { owner, code } = await world.taggedPet();
  const server = await serveByCommand({ ...env, SMTP_URL: world.mailbox.url });
  t.after(() => server.stop());
  const socket = await listen(server.url, owner.token);
  await owner.with({}, server.url).get(`/t/${code}`);
  const { code: exitCode, stdout, stderr } = await server.stop('SIGTERM');
  assert.deepEqual(
    [exitCode, stdout, stderr],
    [0, `Lost Pet Tracking is running at ${server.url}\n`, ''],
  );
  assert.notEqual(await eventually(() => socket.closeCode), 4401);
});

test('a backup taken under load restores every scan answered before it', async (t) => {
  const [env, restored] = [{ ...(await freshData(null)), DATABASE_URL: '' }, await freshData(null)];
  const world = await worldFor(t, { env });
  const { owner, code } = await world.taggedPet();
  const early = await world.scan(code);
  let isCopying = true;
  const load = (async () => {
    while (isCopying) assert.ok((await world.scan(code)).scanKey);
  })();
  const { stderr } = await runCommand(['backup', join(restored.DATA_DIR, 'lost-pet.sqlite')], env);
  isCopying = false;
  await load;
  assert.equal(stderr, '');

  const copy = await worldFor(t, { env: { ...restored, DATABASE_URL: '' } });
  assert.equal((await signedIn(copy.url, owner).get(`/api/scans/v1/${early.id}`)).tagCode, code);
  assert.equal((await copy.rows('scans')).length, (await copy.rows('alerts')).length);
  await assertOneSentence(runCommand(['backup', 'lost-pet.sqlite'], env), /live database/);
});
