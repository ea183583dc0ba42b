import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../common/time.js';
import { signInAgain } from '../../testing/actions.js';
import { everyCall, furnish, makeCall } from '../../testing/everyRoute.js';
import { listen } from '../../testing/socket.js';
import { startWorld } from '../../testing/world.js';

const registered = [];
const prepare = (app) =>
  app.addHook('onRoute', ({ method, url }) =>
    registered.push(...[method].flat().map((verb) => `${verb} ${url}`)),
  );
const world = await startWorld({ prepare });
after(world.stop);

const SOCKET = 'GET /api/alerts/v1/live';
const HOLDS_NO_DATA = /^HEAD |^GET \/(static\/.*|\*)$/;

test('every registered route is known, and works for the owner', async () => {
  const lines = everyCall(await furnish(world)).map(({ line }) => line);
  assert.deepEqual(
    registered.filter((line) => !HOLDS_NO_DATA.test(line)).sort(),
    [...lines, SOCKET].sort(),
  );
  for (const [index, line] of lines.entries()) {
    const furnished = await furnish(world, `City ${index}`);
    const { status, text } = await makeCall(furnished.owner, everyCall(furnished)[index]);
    assert.ok(status < 400, `${line}: ${status} ${text.slice(0, 200)}`);
  }
});

function expectedStatuses(outsider, { line, audience }) {
  if (audience === 'anyone') return [200, 201, 204];
  if (audience === 'secret' || line.startsWith('GET /api/photos')) return [404];
  if (outsider === 'stranger' || outsider === 'expired caretaker') return [401];
  if (audience === 'account') return line.endsWith('/convert') ? [200, 400] : [200, 201, 204];
  return audience === outsider ? [200, 201] : [404];
}

test("no outsider reaches an owner's data through any route", async () => {
  const neighbour = await world.signUp({ city: 'Leeds' });
  const furnished = await furnish(world);
  const { owner, pet, walker, careLink } = furnished;
  await owner.delete(`/api/pets/v1/${pet.id}/walkers/${walker.user.id}`);
  world.skip(2 * DAY);
  const outsiders = {
    stranger: world.stranger(),
    'another owner': (await world.taggedPet()).owner,
    neighbour,
    'former walker': walker,
    'expired caretaker': world.stranger({ authorization: `Bearer ${careLink.token}` }),
  };
  const secrets = new RegExp(
    ['Private', owner.user.email, owner.user.pushToken, careLink.token].join('|'),
  );
  const ownersView = () =>
    Promise.all(
      [`/api/medical/v1?petId=`, '/api/caretakers/v1/', '/api/walks/v1?petId='].map((path) =>
        owner.get(path + pet.id),
      ),
    );
  const before = await ownersView();

  for (const [name, outsider] of Object.entries(outsiders)) {
    // In place of each secret, an outsider tries the only one that they have.
    const token = outsider.token ?? careLink.token;
    for (const call of everyCall(furnished)) {
      if (call.audience === 'secret')
        Object.assign(call, { values: [token, furnished.code], input: { ...call.input, token } });
      if (call.line.endsWith('/login')) call.input.email = (await world.signUp()).user.email;
      if (call.line === 'DELETE /api/accounts/v1/me' && outsider.user) continue;
      const caller =
        call.line.endsWith('/logout') && outsider.user ? await signInAgain(outsider) : outsider;
      const { status, text } = await makeCall(caller, call);
      assert.ok(expectedStatuses(name, call).includes(status), `${name}, ${call.line}: ${status}`);
      assert.doesNotMatch(text, secrets, `${name}, ${call.line}`);
    }
    if (outsider.user)
      assert.equal(
        (
          await makeCall(
            outsider,
            everyCall(furnished).find(({ line }) => line === 'DELETE /api/accounts/v1/me'),
          )
        ).status,
        204,
      );
  }
  assert.equal((await listen(world.url, careLink.token)).closeCode, 4401);
  assert.deepEqual(await ownersView(), before);
});
