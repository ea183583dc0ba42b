import { gzipSync } from 'node:zlib';
import { PASSWORD } from '../testing/actions.js';
import { seedDemo } from '../testing/demoData.js';
import {
  button,
  expect,
  expectAccessible,
  expectNoOverflow,
  field,
  sees,
  test,
} from './fixtures.js';

/** Every screen's address, with words that show once it has loaded. */
function screensOf({ dog, cat, dogCode, scan, lostAlert }, entry) {
  const [luna, milo] = [`/pets/${dog.id}`, `/pets/${cat.id}`];
  return {
    '/': 'Your pets',
    '/alerts': 'Milo was seen',
    '/walks': 'Verified',
    '/points': 'Tag activated',
    '/settings': 'Your details',
    '/unsent': 'Nothing is waiting',
    '/pets/new': 'Show phone',
    [luna]: 'has not opened the link',
    [milo]: 'Alert reached',
    [`${luna}/edit`]: 'Show phone',
    [`${luna}/activate`]: 'Tag code',
    [`${luna}/tags/${dogCode}`]: 'Print a spare',
    [`${luna}/preview`]: 'What a finder sees',
    [`${luna}/medical`]: 'Rabies',
    [`${luna}/medical/new`]: 'Label photo',
    [`${luna}/medical/${entry.id}`]: 'Delete entry',
    [`${luna}/caretaker`]: /^Mo$/,
    [`${luna}/walkers`]: 'Their e-mail',
    [`${luna}/walks`]: 'Verified',
    [`${luna}/lost`]: 'What neighbours see',
    [`${milo}/scans`]: /^\d+ m$/,
    [`${milo}/map`]: /^\d+ m$/,
    [`/scans/${scan.id}`]: /^\d+ m$/,
    [`/lost/${lostAlert.id}`]: 'Report Sighting',
  };
}

// What a phone's large-text setting does: the text grows, and nothing else.
function enlargeText() {
  const texts = [...document.querySelectorAll('[dir=auto]:not([aria-hidden])')];
  const sizes = texts.map((text) => parseFloat(getComputedStyle(text).fontSize));
  texts.forEach((text, index) => (text.style.fontSize = `${sizes[index] * 1.6}px`));
}

for (const width of [360, 1280]) {
  test(`every screen is accessible and fits, ${width} wide, also with large text`, async ({
    world,
    visit,
  }) => {
    test.slow();
    const demo = await seedDemo(world);
    const page = await visit('/health', { as: demo.owner, viewport: { width, height: 740 } });
    for (const [path, sign] of Object.entries(
      screensOf(demo, (await world.rows('medicalEntries'))[0]),
    )) {
      await page.goto(path);
      await sees(page, sign);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expectAccessible(page);
      await page.evaluate(enlargeText);
      await expectNoOverflow(page);
    }
  });
}

test('a new owner gets from sign-in to an active tag by keyboard alone', async ({
  world,
  visit,
}) => {
  const { user } = await world.signUp();
  const page = await visit('/');
  async function tabTo(target, typed = '') {
    await target.waitFor();
    for (
      let presses = 0;
      presses < 25 && !(await target.evaluate((element) => element === document.activeElement));
      presses += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.type(typed);
  }
  await tabTo(field(page, 'E-mail'), user.email);
  await tabTo(field(page, 'Password'), `${PASSWORD}\n`);
  await tabTo(button(page, 'Add pet'), '\n');
  await tabTo(field(page, 'Name'), 'Luna\n');
  await tabTo(button(page, /Activate Luna's tag/), '\n');
  await tabTo(field(page, 'Tag code'), `${await world.mint()}\n`);
  await sees(page, 'Tag is active');
});

test('the first load has at most 800 KB of compressed script, and no camera or map', async ({
  world,
  visit,
}) => {
  const scripts = [];
  const prepare = (blank) =>
    blank.on(
      'response',
      (response) => /\.(js|wasm)$/.test(response.url()) && scripts.push(response),
    );
  await sees(await visit('/', { as: (await world.taggedPet()).owner, prepare }), 'Your pets');
  const code = Buffer.concat(await Promise.all(scripts.map((script) => script.body())));
  expect(gzipSync(code).length).toBeLessThan(800_000);
  expect(
    ['leaflet-pane', 'zxing_reader', 'getUserMedia'].filter((mark) => code.includes(mark)),
  ).toEqual([]);
});
