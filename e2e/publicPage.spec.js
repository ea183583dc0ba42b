import { languages } from '../backend/core/languages/index.js';
import { HOUR } from '../common/time.js';
import { addEntry, setCaretaker, uploadPhoto } from '../testing/actions.js';
import { MARKUP, petPicture } from '../testing/inputs.js';
import {
  button,
  expect,
  expectAccessible,
  expectNoOverflow,
  link,
  press,
  sees,
  test,
  words,
} from './fixtures.js';

test.use({ viewport: { width: 360, height: 640 } });

const scanCount = async (world) => (await world.rows('scans')).length;

test('the first screen holds everything urgent, in every language, with the longest texts', async ({
  world,
  visit,
}) => {
  const { owner, pet, code } = await world.taggedPet({
    name: 'W'.repeat(40),
    breed: 'Long breed '.repeat(5),
    message: 'M'.repeat(280),
  });
  await owner.patch(`/api/pets/v1/${pet.id}`, {
    photoUrl: await uploadPhoto(owner, await petPicture()),
  });
  for (const kind of ['vaccine', 'vet', 'medication', 'allergy'])
    await addEntry(owner, pet, { kind, title: kind, date: '2026-05-01' });
  await setCaretaker(owner, pet);
  await owner.post(`/api/lost/v1/${pet.id}/report`, { city: 'Leeds' });
  const page = await visit(`/t/${code}`, { locale: 'es-MX' });
  await sees(page, languages.es.tag.lost);

  for (const { name, call, tag, location, dir } of Object.values(languages)) {
    await link(page, name).click();
    await expect(page.locator('html')).toHaveAttribute('dir', dir);
    const urgent = [
      words(page, tag.lost),
      page.getByRole('img'),
      page.locator('h1'),
      link(page, call).first(),
      link(page, 'WhatsApp').first(),
      button(page, location.share),
      page.locator('a.warn'),
    ];
    for (const part of urgent) await expect(part).toBeInViewport({ ratio: 1 });
    await expectNoOverflow(page);
    await expectAccessible(page);
  }
  await expect(page.locator('h3')).toHaveText(['allergy', 'medication', 'vet', 'vaccine']);
  expect(await scanCount(world)).toBe(1);
  expect(await page.context().cookies()).toEqual([]);
});

for (const javaScriptEnabled of [true, false]) {
  test(`with no contacts, a message gets the pet home, JavaScript ${javaScriptEnabled ? 'on' : 'off'}`, async ({
    world,
    visit,
  }) => {
    const { owner, code } = await world.taggedPet({ showPhone: false, showWhatsapp: false });
    const page = await visit(`/t/${code}`, { javaScriptEnabled });
    await sees(page, 'The owner has been alerted');
    await expect(button(page, 'Share my location')).toHaveCount(Number(javaScriptEnabled));
    await link(page, 'Message the owner').click();
    await page.getByLabel('Note').fill('At the bakery');
    await page.getByLabel('Your number').fill('12');
    await press(page, 'Send');
    await sees(page, 'Check the number');
    await page.getByLabel('Your number').fill('020 7946 0999');
    await press(page, 'Send');
    await sees(page, 'Your message was sent');

    const { items } = await owner.get('/api/alerts/v1');
    expect(items.map(({ body }) => body)).toEqual([
      expect.stringContaining('“At the bakery” Call back: +44 20 7946 0999.'),
    ]);
    await owner.post(`/api/scans/v1/${items[0].id}/reply`, { quick: 'on_my_way' });
    if (!javaScriptEnabled) await link(page, 'Check for a reply').click();
    await sees(page, 'The owner replied: On my way');
  });
}

test('a reload is the same scan, a fresh opening is a new one, and an old tab asks first', async ({
  world,
  visit,
}) => {
  const { code } = await world.taggedPet();
  const page = await visit(`/t/${code}`);
  await page.reload();
  await expect(link(page, 'Call')).toBeVisible();
  expect(await scanCount(world)).toBe(1);
  await page.goto(`/t/${code}`);
  world.skip(12 * HOUR);
  await page.reload();
  await sees(page, 'This page has expired');
  expect(await scanCount(world)).toBe(2);
  await press(page, 'Open the page');
  await expect(link(page, 'Call')).toBeVisible();
  await page.reload();
  expect(await scanCount(world)).toBe(3);
});

test('a message written on an expired page is not lost', async ({ world, visit }) => {
  const { owner, code } = await world.taggedPet();
  const page = await visit(`/t/${code}`);
  world.skip(12 * HOUR);
  await page.getByLabel('Note').fill('She slept here');
  await press(page, 'Send');
  await sees(page, 'Your message was sent');
  expect((await owner.get('/api/alerts/v1')).items[0].body).toContain('She slept here');
});

test('a person taken for a bot gets through with one tap, as a scan', async ({ world, visit }) => {
  const { code } = await world.taggedPet();
  const page = await visit(`/t/${code}`, { userAgent: 'Mozilla/5.0 Newbot/1.0' });
  await expectAccessible(page);
  expect([await link(page, 'Call').count(), await scanCount(world)]).toEqual([0, 0]);
  await press(page, 'Open the page');
  await expect(link(page, 'Call')).toBeVisible();
  expect(await scanCount(world)).toBe(1);
});

test('markup in any field shows as text, to the finder, the caretaker and the owner', async ({
  world,
  visit,
}) => {
  const { owner, pet, code } = await world.taggedPet({
    name: MARKUP,
    breed: MARKUP,
    message: MARKUP,
  });
  await addEntry(owner, pet, { title: MARKUP, detail: MARKUP });
  const caretaker = await setCaretaker(owner, pet, { name: MARKUP });
  const scan = await world.scan(code);
  const finder = await visit(`/t/${code}?s=${scan.scanKey}`);
  await scan.write({ note: MARKUP });
  await owner.post(`/api/scans/v1/${scan.id}/reply`, { text: MARKUP });
  for (const [page, count] of [
    [finder, 7],
    [await visit(caretaker.link), 7],
    [await visit(`/scans/${scan.id}`, { as: owner }), 5],
  ]) {
    await expect(words(page, MARKUP)).toHaveCount(count);
    await expect(page.locator('img[src=x]')).toHaveCount(0);
  }
});

test('a label photo opens large enough to read', async ({ world, visit }) => {
  const { owner, pet, code } = await world.taggedPet();
  await addEntry(owner, pet, {
    labelPhotoUrl: await uploadPhoto(owner, await petPicture({ side: 3000 })),
  });
  const page = await visit(`/t/${code}`);
  await link(page, 'See the label photo').click();
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 2000);
});

test("the owner's preview is the real page, and logs no scan", async ({ world, visit }) => {
  const { owner, pet } = await world.taggedPet();
  const app = await visit(`/pets/${pet.id}`, { as: owner });
  await press(app, 'See what a finder sees');
  await expect(link(app.frameLocator('iframe'), 'Call')).toBeVisible();
  expect(await scanCount(world)).toBe(0);
});

test('a retired tag says so', async ({ world, visit }) => {
  const { owner, pet, code } = await world.taggedPet();
  const app = await visit(`/pets/${pet.id}`, { as: owner });
  await press(app, /Active$/);
  await press(app, 'Retire tag');
  await press(app, 'Retire');
  await sees(app, 'No active tag');
  const page = await visit(`/t/${code}`);
  await sees(page, 'This tag is not active');
  await expectAccessible(page);
});
