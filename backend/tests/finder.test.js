import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '../../common/time.js';
import { addEntry, OWNER_PHONE, OWNER_WHATSAPP } from '../../testing/actions.js';
import { readSample, withSamples } from '../../testing/inputs.js';
import { startWorld, worldFor } from '../../testing/world.js';
import { languages } from '../core/languages/index.js';

const world = await startWorld();
after(world.stop);

const [PHONE_DIGITS, WHATSAPP_DIGITS] = [OWNER_PHONE.slice(3), OWNER_WHATSAPP.slice(3)];
const scansOf = async ({ owner, pet }) =>
  (await owner.get(`/api/scans/v1?petId=${pet.id}&limit=200`)).items;
const markOf = (page) => page.match(/data-self="([^"]+)"/)[1];
const open = (code, client = world.stranger()) => client.send('GET', `/t/${code}`);

test('the page, the JSON and the preview hide the same things, for every mix of toggles', async () => {
  const { owner, pet, code } = await world.taggedPet(
    { message: 'She is shy' },
    { city: 'Hometown' },
  );
  const entry = await addEntry(owner, pet);
  const preview = await owner.post('/api/finder/v1/previews', { petId: pet.id });
  for (let mix = 0; mix < 8; mix += 1) {
    const [showPhone, showWhatsapp, publicVisible] = [1, 2, 4].map((bit) => Boolean(mix & bit));
    await owner.patch(`/api/pets/v1/${pet.id}`, { showPhone, showWhatsapp });
    await owner.patch(`/api/medical/v1/${entry.id}`, { publicVisible });
    for (const path of [`/T/${code}`, `/api/finder/v1/tags/${code}`, preview.url]) {
      const { text } = await world.stranger().send('GET', path);
      const shows = (words) => text.includes(words);
      assert.deepEqual([PHONE_DIGITS, WHATSAPP_DIGITS, 'Penicillin', 'She is shy'].map(shows), [
        showPhone,
        showWhatsapp,
        publicVisible,
        true,
      ]);
      assert.deepEqual([owner.user.email, owner.user.id, pet.id, 'Hometown'].filter(shows), []);
    }
  }
  assert.equal((await scansOf({ owner, pet })).length, 16);
});

test('WhatsApp never falls back to the phone number', async () => {
  const { code } = await world.taggedPet({ showPhone: false }, { whatsapp: null });
  assert.deepEqual(Object.values((await world.scan(code)).owner), [null, null, null, null]);
});

test('the page is private, and keeps nothing about the finder', async () => {
  const { code } = await world.taggedPet();
  const { headers } = await open(
    code,
    world.stranger({ 'x-forwarded-for': '203.0.113.77', 'user-agent': 'RareBrowser/9' }),
  );
  assert.deepEqual(
    ['cache-control', 'referrer-policy', 'x-robots-tag', 'set-cookie'].map((name) =>
      headers.get(name),
    ),
    ['no-store', 'no-referrer', 'noindex, nofollow', null],
  );
  assert.match(headers.get('content-security-policy'), /^default-src 'none';(?!.*unsafe)/);
  const stored = await Promise.all(['scans', 'alerts', 'counters'].map(world.rows));
  assert.doesNotMatch(JSON.stringify([stored, world.logged]), /203\.0\.113|RareBrowser/);
});

test('unknown, unassigned, retired and malformed codes get one answer', async () => {
  const { owner, code } = await world.taggedPet();
  await owner.post(`/api/tags/v1/${code}/retire`);
  const answers = await Promise.all(
    ['ZZZZZZZZ', await world.mint(), code, 'x'.repeat(300)].map((each) => open(each)),
  );
  assert.equal(new Set(answers.map(({ status, text }) => status + text)).size, 1);
  assert.match(answers[0].text, /This tag is not active/);
});

test('a marked address is the same scan for 12 hours, and then offers a fresh one', async () => {
  const tagged = await world.taggedPet();
  const finder = world.stranger();
  const marked = `/t/${tagged.code}${markOf(await finder.get(`/t/${tagged.code}`))}`;
  assert.ok((await finder.get(marked)).includes(PHONE_DIGITS));
  assert.equal((await scansOf(tagged)).length, 1);
  world.skip(12 * HOUR);
  assert.ok(!(await finder.get(marked)).includes(PHONE_DIGITS));
  assert.ok((await finder.post(marked)).includes(PHONE_DIGITS));
  assert.equal((await scansOf(tagged)).length, 2);
});

test("one tag's key, or a made-up one, does not open another tag unnoticed", async () => {
  const [mine, theirs] = [await world.taggedPet(), await world.taggedPet()];
  const { scanKey, id } = await world.scan(mine.code);
  for (const path of [
    `${theirs.code}?s=${scanKey}`,
    `${mine.code}?s=${id}_guess`,
    `${mine.code}?s=a&s=b`,
  ]) {
    assert.match((await open(path)).text, /This page has expired/);
  }
});

test('HEAD, prefetches and previews see no contacts and make no scan', async () => {
  const tagged = await world.taggedPet();
  const visits = [
    ['HEAD', {}],
    ['GET', { 'sec-purpose': 'prefetch;prerender' }],
    ['GET', { 'x-purpose': 'preview' }],
    ['GET', { 'user-agent': 'WhatsApp/2.23.20.0 A' }],
  ];
  for (const [method, headers] of visits) {
    for (const path of ['/t/', '/api/finder/v1/tags/']) {
      assert.ok(
        !(await world.stranger(headers).send(method, path + tagged.code)).text.includes(
          PHONE_DIGITS,
        ),
      );
    }
  }
  assert.deepEqual(await scansOf(tagged), []);
});

test('every sample person gets the page, and no sample bot makes a scan', withSamples, async () => {
  const tagged = await world.taggedPet();
  const agents = readSample('user-agents.json');
  for (const { ua, label } of agents) {
    const { text } = await open(tagged.code, world.stranger({ 'user-agent': ua }));
    assert.equal(text.includes(PHONE_DIGITS), label === 'person', ua);
  }
  assert.equal(
    (await scansOf(tagged)).length,
    agents.filter(({ label }) => label === 'person').length,
  );
});

test('the language follows the browser, then the switch', async () => {
  const { code } = await world.taggedPet();
  const languageOf = async (accepted, query = '') =>
    (await open(code + query, world.stranger({ 'accept-language': accepted }))).text
      .match(/<html lang="(\w+)" dir="(\w+)"/)
      .slice(1)
      .join();
  assert.equal(await languageOf('pt-BR,pt;q=0.9,en;q=0.8'), 'pt,ltr');
  assert.equal(await languageOf('sv,de;q=0.5'), 'de,ltr');
  assert.equal(await languageOf('zh-Hant-TW'), 'zh,ltr');
  assert.equal(await languageOf('sv', '?lang=constructor'), 'en,ltr');
  assert.equal(await languageOf('fr', '?lang=ar'), 'ar,rtl');
});

test('every language has every sentence, with the same blanks', () => {
  const outline = (words) =>
    typeof words === 'string'
      ? (words.match(/\{\w+\}/g) ?? []).sort()
      : Object.entries(words)
          .filter(([key]) => !key.startsWith('city'))
          .map(([key, inner]) => [key, outline(inner)])
          .sort();
  assert.equal(Object.keys(languages).length, 14);
  for (const words of Object.values(languages))
    assert.deepEqual(outline(words), outline(languages.en), words.code);
});

test('a flood from one address says "try again" and leaves the tag open to others', async () => {
  const { code } = await world.taggedPet();
  const flooder = world.stranger();
  const answers = await Promise.all(Array.from({ length: 125 }, () => open(code, flooder)));
  const refused = answers.filter(({ status }) => status === 429);
  assert.equal(refused.length, 5);
  assert.match(refused[0].text, /^(?![\s\S]*not active)[\s\S]*try again/);
  assert.equal((await open(code)).status, 200);
});

test('an address that keeps guessing is slowed, not shut out', async () => {
  const { code } = await world.taggedPet();
  const carrier = world.stranger();
  for (let guess = 10; guess <= 30; guess += 1)
    assert.equal((await open(`ZZZZZZ${guess}`, carrier)).status, 404);
  const statuses = [];
  for (let visit = 0; visit < 6; visit += 1) statuses.push((await open(code, carrier)).status);
  assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);
  world.skip(MINUTE);
  assert.equal((await open(code, carrier)).status, 200);
});

test('a scan that cannot be written still shows the contacts; a tag that cannot be read says "try again"', async (t) => {
  const broken = await worldFor(t);
  const { code } = await broken.taggedPet();
  const breakTable = (name) => broken.db.schema.alterTable(name).renameTo(`${name}Gone`).execute();
  await breakTable('alerts');
  const unwritten = await open(code, broken.stranger());
  assert.match(unwritten.text, new RegExp(`could not be alerted.*tel:\\${OWNER_PHONE}`, 's'));
  assert.deepEqual(await broken.rows('scans'), []);
  await breakTable('tags');
  const unread = await open(code, broken.stranger());
  assert.equal(unread.status, 500);
  assert.match(unread.text, /Please try again/);
  assert.doesNotMatch(broken.logged.join(), new RegExp(`${code}|${PHONE_DIGITS}`));
});

test("a finder's number is read in the owner's country, then the browser's", async () => {
  const tagged = await world.taggedPet();
  const { path, write } = await world.scan(tagged.code);
  await write({ phone: '020 7946 0999' });
  assert.equal((await scansOf(tagged))[0].finderPhone, '+442079460999');
  const visitor = world.stranger({ 'accept-language': 'es-ES' });
  await visitor.post(`${path}/message`, { phone: '612 34 56 78' });
  assert.equal((await scansOf(tagged))[0].finderPhone, '+34612345678');
  assert.equal(
    (await visitor.send('POST', `${path}/message`, { phone: '12' })).body.error,
    languages.es.message.badPhone,
  );
  await assert.rejects(write({ note: ' ' }), /400/);
});
