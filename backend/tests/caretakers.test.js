import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE, SECOND } from '../../common/time.js';
import {
  addEntry,
  addPet,
  CARETAKER_PHONE,
  caretakerDetails,
  dayFromNow,
  eventually,
  OWNER_PHONE,
  PASSWORD,
  setCaretaker,
} from '../../testing/actions.js';
import { listen } from '../../testing/socket.js';
import { worldFor } from '../../testing/world.js';
import { endOfDayIn, phaseOf, startOfDayIn } from '../core/days.js';

process.env.TZ = 'Asia/Kathmandu';

const SITTER = 'sitter@example.com';

async function inCare(t, details) {
  const world = await worldFor(t);
  const tagged = await world.taggedPet({}, { city: 'Leeds' });
  const { link } = await setCaretaker(tagged.owner, tagged.pet, details);
  const sitter = world.stranger();
  const path = `/api/caretakers/v1/${tagged.pet.id}`;
  const submit = (fields) => sitter.send('POST', link, new URLSearchParams(fields));
  async function turnMailOn() {
    await submit({ email: SITTER });
    await sitter.post(await world.mailbox.linkTo(SITTER, '/care-mail/confirm/'));
  }
  const connect = () => listen(world.url, link.split('/').pop());
  return { world, ...tagged, link, sitter, path, submit, turnMailOn, connect };
}

const EDGES = [
  [
    'Pacific/Kiritimati',
    '2031-05-10',
    '2031-05-10',
    '2031-05-09T10:00:00Z',
    '2031-05-10T10:00:00Z',
  ],
  ['Pacific/Pago_Pago', '2031-05-10', '2031-05-12', '2031-05-10T11:00:00Z', '2031-05-13T11:00:00Z'],
  ['America/New_York', '2031-03-09', '2031-03-09', '2031-03-09T05:00:00Z', '2031-03-10T04:00:00Z'],
];

for (const [timeZone, startsOn, endsOn, firstMoment, momentAfter] of EDGES) {
  test(`cover starts and ends at midnight in ${timeZone}`, async (t) => {
    const { world, code } = await inCare(t, { timeZone, startsOn, endsOn });
    const shown = [];
    for (const edge of [firstMoment, momentAfter]) {
      for (const offset of [-5 * SECOND, 0]) {
        world.setClock(edge);
        world.skip(offset);
        shown.push(Boolean((await world.scan(code)).caretaker));
      }
    }
    assert.deepEqual(shown, [false, true, true, false]);
  });
}

test("in any zone, a day's first and last millisecond are inside it and their neighbours are not", () => {
  const days = fc
    .nat(1500)
    .map((later) => new Date(Date.UTC(2027, 0, 1 + later)).toISOString().slice(0, 10));
  fc.assert(
    fc.property(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), days, (timeZone, day) => {
      const [start, end] = [startOfDayIn(day, timeZone), endOfDayIn(day, timeZone)];
      const phases = [start - 1, start, end - 1, end].map((ms) =>
        phaseOf({ startsOn: day, endsOn: day, timeZone }, ms),
      );
      assert.deepEqual(phases, ['before', 'during', 'during', 'after']);
    }),
    {
      seed: 14,
      numRuns: 300,
      examples: [
        ['America/Santiago', '2027-09-05'],
        ['America/Havana', '2027-11-07'],
      ],
    },
  );
});

test("the zone defaults to the account's, and an end before the start is refused", async (t) => {
  const { owner, pet, path } = await inCare(t);
  await owner.patch('/api/accounts/v1/me', { timeZone: 'America/Bogota' });
  assert.equal((await setCaretaker(owner, pet)).timeZone, 'America/Bogota');
  const { body } = await owner.send('PUT', path, caretakerDetails({ endsOn: dayFromNow(-2) }));
  assert.deepEqual(body.fields, { endsOn: 'The end date cannot be before the start date.' });
});

test('the public page shows the backup contact, but neither the dates nor the link', async (t) => {
  const { world, code, link } = await inCare(t);
  const page = await world.stranger().get(`/t/${code}`);
  assert.match(
    page,
    new RegExp(
      `Backup contact.*Pet Sitter.*tel:\\${CARETAKER_PHONE}.*wa.me/${CARETAKER_PHONE.slice(1)}`,
      's',
    ),
  );
  assert.doesNotMatch(
    page + JSON.stringify(await world.scan(code)),
    new RegExp(`${link.split('/').pop()}|${dayFromNow(1)}|away|travel`),
  );
});

test('the link shows more during the period than before it, and nothing after until it is extended', async (t) => {
  const { world, owner, pet, code, link, sitter, submit } = await inCare(t, {
    startsOn: dayFromNow(2),
    endsOn: dayFromNow(3),
  });
  await addEntry(owner, pet);
  await addEntry(owner, pet, { title: 'Private matter', publicVisible: false });
  const early = await world.scan(code);
  await early.write({ note: 'Too early' });
  async function shown() {
    const { text } = await sitter.send('GET', link);
    return ['Luna', OWNER_PHONE, 'Penicillin', 'In time', 'Too early', 'Private matter'].filter(
      (words) => text.includes(words),
    );
  }
  assert.deepEqual(await shown(), ['Luna']);
  assert.equal((await submit({ slippedId: pet.id })).status, 404);
  world.skip(2 * DAY);
  await (await world.scan(code)).write({ note: 'In time' });
  assert.deepEqual(await shown(), ['Luna', OWNER_PHONE, 'Penicillin', 'In time']);
  assert.equal((await submit({ scanId: early.id, quick: 'on_my_way' })).status, 404);
  world.skip(3 * DAY);
  assert.deepEqual(await shown(), []);
  assert.equal(
    (await setCaretaker(owner, pet, { startsOn: dayFromNow(2), endsOn: dayFromNow(9) })).link,
    link,
  );
  assert.equal((await shown()).length, 4);
});

test("the owner sees the link go from unopened to e-mail on; a chat app's preview does not count", async (t) => {
  const { world, owner, code, link, sitter, path, turnMailOn } = await inCare(t);
  const state = async () => (await owner.get(path)).linkState;
  assert.doesNotMatch(await world.stranger({ 'user-agent': 'WhatsApp/2.23' }).get(link), /Luna/);
  assert.equal(await state(), 'not_opened');
  await sitter.get(`${link}?lang=es`);
  assert.equal(await state(), 'opened');
  await turnMailOn();
  assert.equal(await state(), 'email_on');
  await world.scan(code);
  const stop = await world.mailbox.linkTo(SITTER, '/care-mail/stop/');
  assert.doesNotMatch(world.mailbox.to(SITTER).at(-1).subject, /scanned/);
  await sitter.get(stop);
  assert.equal(await state(), 'email_on');
  await sitter.post(stop);
  assert.equal(await state(), 'opened');
});

test('a confirmation link confirms only the address that it was sent to', async (t) => {
  const { world, sitter, submit } = await inCare(t);
  assert.match(
    (await submit({ email: 'not an address' })).text,
    /Check the e-mail address.*value="not an address"/s,
  );
  await submit({ email: SITTER });
  const confirmLink = await world.mailbox.linkTo(SITTER, '/care-mail/confirm/');
  await submit({ email: 'other@example.com' });
  assert.equal((await sitter.send('POST', confirmLink)).status, 404);
  assert.equal((await world.rows('careLinks'))[0].email, null);
});

const ENDINGS = {
  Clear: ({ owner, path }) => owner.delete(path),
  'a different phone': ({ owner, pet }) => setCaretaker(owner, pet, { phone: '020 7946 0001' }),
  'a new link': ({ owner, path }) => owner.post(`${path}/new-link`),
  'deleting the pet': ({ owner, pet }) => owner.delete(`/api/pets/v1/${pet.id}`),
  'deleting the account': ({ owner }) =>
    owner.delete('/api/accounts/v1/me', { password: PASSWORD }),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} kills the link, its socket and its unsent mail`, async (t) => {
    const care = await inCare(t);
    const { world } = care;
    await care.turnMailOn();
    const socket = await care.connect();
    world.mailbox.isDown = true;
    await world.scan(care.code);
    await end(care);
    assert.equal(await eventually(() => socket.closeCode), 4401);
    assert.equal(socket.pushes.length, 1);
    assert.equal((await care.sitter.send('GET', care.link)).status, 404);
    assert.deepEqual(
      (await world.rows('mail')).filter(({ address }) => address === SITTER),
      [],
    );
  });
}

test('mail held up past the end of the period is never sent', async (t) => {
  const { world, code, turnMailOn } = await inCare(t);
  await turnMailOn();
  world.mailbox.isDown = true;
  await world.scan(code);
  await world.mailSettled();
  world.skip(2 * DAY + MINUTE);
  world.mailbox.isDown = false;
  await world.confirm(await world.signUp());
  await world.mailSettled();
  assert.deepEqual(world.mailbox.to(SITTER, /was scanned/), []);
});

test("one link covers the owner's pets that are in that person's care, and no others", async (t) => {
  const { owner, link, sitter, path, submit } = await inCare(t);
  const milo = await addPet(owner, { name: 'Milo' });
  assert.doesNotMatch(await sitter.get(link), /Milo/);
  assert.equal((await submit({ slippedId: milo.id })).status, 404);
  await owner.post(`${path}/apply-to-all`);
  assert.equal((await owner.get(`/api/caretakers/v1/${milo.id}`)).link, link);
  await owner.delete(path);
  assert.match(await sitter.get(link), /^(?!.*Luna).*Milo/s);
});

test("the caretaker reports a slip to the owner and to walkers in the owner's city", async (t) => {
  const { world, owner, pet, submit } = await inCare(t);
  const walker = await world.walker({ city: 'leeds' });
  await submit({ slippedId: pet.id });
  assert.equal((await owner.get(`/api/pets/v1/${pet.id}`)).lostCity, 'Leeds');
  for (const person of [owner, walker])
    assert.equal((await person.get('/api/alerts/v1')).items[0].title, 'Luna slipped loose');
});

test("correcting the caretaker's number takes every pet off the old link", async (t) => {
  const { owner, pet, link, sitter, path } = await inCare(t);
  const milo = await addPet(owner, { name: 'Milo' });
  await owner.post(`${path}/apply-to-all`);
  const corrected = await setCaretaker(owner, pet, { phone: '020 7946 0001' });
  assert.equal((await sitter.send('GET', link)).status, 404);
  assert.equal((await owner.get(`/api/caretakers/v1/${milo.id}`)).link, corrected.link);
});

test('a finder who scanned just before the period and writes during it can be answered', async (t) => {
  const { world, code, link, sitter, submit } = await inCare(t, {
    startsOn: '2031-05-10',
    endsOn: '2031-05-10',
  });
  world.setClock('2031-05-09T23:55:00Z');
  const scan = await world.scan(code);
  world.skip(10 * MINUTE);
  await scan.write({ note: 'Past midnight' });
  assert.match(await sitter.get(link), new RegExp(`reply-${scan.id}`));
  assert.equal((await submit({ scanId: scan.id, quick: 'on_my_way' })).status, 303);
});
