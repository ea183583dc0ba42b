import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT, run } from '../scripts/lib/setup.js';
import { addPet, eventually, scanTag, signUp, uploadPhoto } from '../testing/actions.js';
import { petPicture } from '../testing/inputs.js';
import { launch, serveByCommand, tempFolder } from '../testing/processes.js';
import { listen } from '../testing/socket.js';

const SOURCES = {
  async "npm pack's file"(folder) {
    await run('npm', ['pack', '--loglevel=error', '--pack-destination', folder]);
    return `./${(await readdir(folder))[0]}`;
  },
  'a git URL': () => `git+file://${ROOT}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the package does the whole job without Expo`, async (t) => {
    const folder = await tempFolder();
    const source = await sourceIn(folder);
    await writeFile(join(folder, 'package.json'), '{}');
    await run('npm', ['install', '--no-audit', '--no-fund', '--loglevel=error', source], {
      cwd: folder,
    });
    assert.deepEqual(
      (await readdir(join(folder, 'node_modules'))).filter((each) =>
        /^@?(expo|react|metro)/.test(each),
      ),
      [],
    );

    const [command, env] = [join(folder, 'node_modules/.bin/lost-pet'), { DATA_DIR: folder }];
    const server = await serveByCommand(env, command);
    t.after(() => server.stop());
    const code = (
      await launch(command, ['tags', 'mint', '1', '--pdf', 'tags.pdf', '--trial'], env).ended
    ).stdout.trim();
    const owner = await signUp(server.url);
    const pet = await addPet(owner, { photoUrl: await uploadPhoto(owner, await petPicture()) });
    await owner.post('/api/tags/v1/activate', { code, petId: pet.id });
    const { pushes } = await listen(server.url, owner.token);
    assert.match(await owner.get(`/t/${code}`), /Luna/);
    await (await scanTag(server.url, code)).locate();
    await eventually(() => pushes.length === 3);

    const script = await owner.get((await owner.get('/')).match(/[^"]+\/index-\w+\.js/)[0]);
    for (const asset of script.match(/\/assets\/[^"]+\.ttf/g))
      assert.equal((await owner.send('GET', asset)).status, 200);
  });
}
