import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { test } from 'node:test';
import WebSocket from 'ws';
import { addPet, eventually, signInAgain, signUp } from '../../testing/actions.js';
import { clientOf } from '../../testing/client.js';
import { freePort, launch, listening, tempFolder } from '../../testing/processes.js';
import { describeApi, OPENAPI_FILE } from '../lib/openapi.js';
import { ROOT } from '../lib/setup.js';

async function runUntil(t, lastWords, [script, ...inputs], env) {
  const running = await listening(
    launch(join(ROOT, 'scripts', script), inputs, { PORT: '0', ...env }),
  );
  t.after(() => running.stop());
  await eventually(() => running.stdout.includes(lastWords));
  return running;
}

test('a first start mints starter tags, and each start shows the unused ones', async (t) => {
  const env = { DATA_DIR: await tempFolder() };
  const codesIn = ({ stdout }) => stdout.match(/starter tags: (.*)/)[1].split('  ');
  const first = await runUntil(t, '--lan', ['start.js'], env);
  const [used, ...unused] = codesIn(first);
  const owner = await signUp(first.url);
  await owner.post('/api/tags/v1/activate', { code: used, petId: (await addPet(owner)).id });
  assert.match(await owner.get('/'), /id="root"/);
  await first.stop();
  assert.deepEqual(codesIn(await runUntil(t, '--lan', ['start.js'], env)), unused);
});

test(
  '--lan serves pages and the socket over HTTPS on the next port',
  { skip: process.platform !== 'linux' },
  async (t) => {
    const [HOST, port, DATA_DIR] = ['127.0.0.2', await freePort(), await tempFolder()];
    const { stdout } = await runUntil(t, 'self-signed', ['start.js', '--lan'], {
      HOST,
      PORT: String(port),
      DATA_DIR,
    });
    const ca = await readFile(join(DATA_DIR, `lan-${HOST}.pem`));
    assert.ok(stdout.includes(`https://${HOST}:${port + 1}/t/`));
    const [response] = await once(get(`https://${HOST}:${port + 1}/health`, { ca }), 'response');
    assert.equal(response.resume().statusCode, 200);
    await once(new WebSocket(`wss://${HOST}:${port + 1}/api/alerts/v1/live`, { ca }), 'open');
  },
);

test('the demo prints a sign-in and a tag that work', async (t) => {
  const { url, stdout } = await runUntil(t, 'thrown away', ['demo.js'], {});
  const owner = await signInAgain({ url, user: { email: stdout.match(/\S+@\S+/)[0] } });
  assert.deepEqual(
    (await owner.get('/api/pets/v1')).items.map(({ status }) => status),
    ['safe', 'lost'],
  );
  assert.match(await clientOf(url).get(stdout.match(/\S+\/t\/\w+/)[0]), /Backup contact/);
});

test('docs/openapi.json matches the routes; `npm run openapi` rewrites it', async () => {
  assert.ok((await readFile(OPENAPI_FILE, 'utf8')) === (await describeApi()));
});
