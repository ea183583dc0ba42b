import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { addPet, eventually, scanTag, setCaretaker, signUp } from '../../testing/actions.js';
import { clientOf } from '../../testing/client.js';
import { times } from '../../testing/crowds.js';
import { openMailbox } from '../../testing/mailbox.js';
import { startPostgres } from '../../testing/postgres.js';
import { mintByCommand, serveByCommand } from '../../testing/processes.js';
import { listen } from '../../testing/socket.js';
import { freshData } from '../../testing/world.js';

describe(
  'three servers started at once on one PostgreSQL',
  { skip: !process.env.TEST_POSTGRES_URL },
  () => {
    let postgres, mailbox, env, servers, first, second;

    before(async () => {
      // Its own cluster, since one test restarts it.
      [postgres, mailbox] = [await startPostgres(), await openMailbox()];
      env = { ...(await freshData(postgres.url)), SMTP_URL: mailbox.url };
      servers = await Promise.all(times(3, () => serveByCommand(env)));
      [first, second] = servers.map(({ url }) => url);
    });

    after(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await Promise.all([postgres.stop(), mailbox.close()]);
    });

    async function taggedPet() {
      const owner = await signUp(first);
      const [pet, [code]] = [await addPet(owner), await mintByCommand(1, env)];
      await owner.post('/api/tags/v1/activate', { code, petId: pet.id });
      return { owner, pet, code };
    }

    test('a scan, a sign-out and a dead link on one reach sockets on another', async () => {
      const { owner, pet, code } = await taggedPet();
      const { link } = await setCaretaker(owner, pet);
      const sockets = [
        await listen(second, owner.token),
        await listen(second, link.split('/').pop()),
      ];
      await scanTag(first, code);
      await owner.delete(`/api/caretakers/v1/${pet.id}`);
      await owner.post('/api/accounts/v1/logout');
      await eventually(() => sockets.every(({ closeCode }) => closeCode === 4401));
      assert.deepEqual(
        sockets.map(({ pushes }) => pushes.length),
        [1, 1],
      );
    });

    test('queued mail is sent once', async () => {
      mailbox.isDown = true;
      const people = await Promise.all(times(30, (index) => signUp(servers[index % 3].url)));
      mailbox.isDown = false;
      for (const { user } of [...people, await signUp(first)]) await mailbox.waitFor(user.email);
      assert.deepEqual(
        people.filter(({ user }) => mailbox.to(user.email).length !== 1),
        [],
      );
    });

    test('limits on guessing passwords and codes hold across them', async () => {
      const { owner, pet } = await taggedPet();
      const guesses = {
        '/api/accounts/v1/login': { email: owner.user.email, password: 'guess' },
        '/api/tags/v1/activate': { code: 'ZZZZZZZZ', petId: pet.id },
      };
      const atServer = (index) => owner.with({}, servers[index % 3].url);
      const allowed = (answers) => answers.filter(({ status }) => status !== 429).length;
      for (const [path, body] of Object.entries(guesses)) {
        assert.equal(
          allowed(
            await Promise.all(times(15, (index) => atServer(index).send('POST', path, body))),
          ),
          10,
        );
      }
      const openings = [];
      for (let index = 0; index < 60; index += 1)
        openings.push(await atServer(index).send('GET', '/t/ZZZZZZZZ'));
      // 20 free guesses, the one that tells each server, and 5 slowed openings.
      assert.equal(allowed(openings), 20 + 3 + 5);
    });

    test('a database restart heals, and no alert is lost', async () => {
      const { owner, code } = await taggedPet();
      const socket = await listen(second, owner.token);
      const early = await scanTag(first, code);
      await postgres.halt();
      assert.equal((await clientOf(first).send('GET', '/health')).status, 503);
      assert.match((await clientOf(first).send('GET', `/t/${code}`)).text, /try again/);
      await postgres.resume();
      await eventually(() => socket.readies > 1);
      const late = await scanTag(first, code);
      await eventually(() => socket.pushes.some(({ data }) => data.id === late.id));
      assert.deepEqual(
        (await owner.get('/api/alerts/v1/missed')).items.map(({ id }) => id),
        [late.id, early.id],
      );
    });
  },
);
