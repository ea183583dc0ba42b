import { north, PARK, PASSWORD, signInAgain } from '../testing/actions.js';
import {
  button,
  expect,
  fillIn,
  link,
  notifications,
  press,
  sees,
  standingAt,
  tab,
  test,
  toggle,
  words,
} from './fixtures.js';

const permissions = ['notifications'];

/** Lets a test cut the alert socket once it has settled, and restore it. */
function socketSwitch() {
  let [isCut, current, catchUps] = [false, null, 0];
  return {
    async prepare(page) {
      page.on(
        'requestfinished',
        (request) => (catchUps += Number(request.url().includes('/missed'))),
      );
      await page.routeWebSocket(/live/, (socket) => {
        current = socket;
        if (isCut) return socket.close();
        socket.connectToServer().onMessage((message) => isCut || socket.send(message));
      });
    },
    async whileCut(work) {
      // The app catches up at launch, and again when its socket is ready.
      await expect.poll(() => catchUps).toBeGreaterThanOrEqual(2);
      isCut = true;
      await current.close();
      await work();
      isCut = false;
    },
  };
}

test('a scan raises a banner, a badge and a notification, and the owner can act on it', async ({
  world,
  visit,
}) => {
  const { owner, code } = await world.taggedPet();
  const app = await visit('/', { as: owner, ...standingAt(north(PARK, -1500)) });
  await sees(app, 'No scans');
  const finder = await visit(`/t/${code}`, { locale: 'de-DE', ...standingAt(PARK) });
  await sees(app, 'Latest scan: Luna');
  await expect(tab(app, 'Alerts, 1 unread')).toBeVisible();
  await app.evaluate(() => window.notified[0].onclick());
  await sees(app, /^Location not shared$/);
  await expect(app.getByRole('alert')).toHaveCount(0);

  await finder.locator('#share').click();
  await finder.locator('[name=phone]').fill('020 7946 0999');
  await finder.keyboard.press('Enter');
  await sees(app, '1.5 km north of you');
  await expect(app.locator('path.accuracy')).toHaveCount(1);
  await expect(link(app, 'Open in Google Maps')).toHaveAttribute(
    'href',
    /query=51.507300%2C-0.165700$/,
  );
  await expect(link(app, /Call back/)).toHaveAttribute('href', 'tel:+442079460999');
  await sees(app, 'Never send money or a verification code');

  await press(app, 'On my way');
  await expect(finder.locator('#status.reply')).toContainText(/unterwegs|Weg/);
  await fillIn(app, { 'Or write a reply': 'Five minutes' });
  await press(app, 'Send reply');
  await sees(finder, 'Five minutes');

  await press(app, 'Dismiss');
  await press(app, 'Back');
  await tab(app, /Alerts/).click();
  await expect(button(app, /Luna's/)).toHaveCount(1);
  await expect(tab(app, 'Alerts')).toBeVisible();
});

test('after a dropped socket each missed alert shows once, and many become one summary', async ({
  world,
  visit,
}) => {
  const { owner, code } = await world.taggedPet();
  const { prepare, whileCut } = socketSwitch();
  const app = await visit('/', { as: owner, permissions, prepare });
  await sees(app, 'No scans');
  await whileCut(async () => (await world.scan(code)).locate());
  await expect
    .poll(() => notifications(app))
    .toEqual(["Luna's finder shared a location: Location shared."]);
  await whileCut(() => Promise.all(Array(5).fill(code).map(world.scan)));
  await expect
    .poll(async () => (await notifications(app)).slice(1))
    .toEqual(["5 new alerts: Latest: Luna's tag was scanned"]);

  await Promise.all([app.waitForResponse(/missed/), app.reload()]);
  await world.scan(code);
  await sees(app, "Luna's tag was scanned");
  expect(await notifications(app)).toHaveLength(1);
});

test('each device that was closed shows what it missed', async ({ world, visit }) => {
  const { owner, code } = await world.taggedPet();
  const devices = [owner, await signInAgain(owner)];
  await world.scan(code);
  for (const as of devices) {
    const app = await visit('/alerts', { as, permissions });
    await expect.poll(() => notifications(app)).toHaveLength(1);
  }
});

test('after sign-out the device gets nothing, and the next account sees nothing of the last', async ({
  world,
  visit,
}) => {
  const { owner, code } = await world.taggedPet();
  const next = await world.taggedPet({ name: 'Milo' });
  const app = await visit('/settings', { as: owner, permissions });
  await world.scan(code);
  await expect(app.getByRole('alert')).toBeVisible();
  await press(app, /Sign out/);
  await fillIn(app, { 'E-mail': next.owner.user.email, Password: PASSWORD });
  await press(app, 'Sign in');
  await sees(app, 'Your pets');
  await world.scan(code);
  await world.scan(next.code);
  await sees(app, "Milo's tag was scanned");
  expect(await notifications(app)).toHaveLength(2);
  expect(
    await app.evaluate(() => document.body.textContent + JSON.stringify(localStorage)),
  ).not.toMatch(new RegExp(`Luna|${owner.user.id}`));
});

test("an e-mail's link opens the scan, even when a sign-in comes first", async ({
  world,
  visit,
}) => {
  const { owner, code } = await world.taggedPet();
  await world.confirm(owner);
  await (await world.scan(code)).write({ note: 'By the pond' });
  const { text } = await world.mailbox.waitFor(owner.user.email, /By the pond/);
  const app = await visit(text.match(/Open: (\S+)/)[1]);
  await fillIn(app, { 'E-mail': owner.user.email, Password: PASSWORD });
  await app.keyboard.press('Enter');
  await sees(app, 'By the pond');
  await sees(app, 'Reply to the finder');
});

test('denied notifications keep a banner on Home', async ({ world, visit }) => {
  const app = await visit('/', { as: await world.signUp(), permissions: [] });
  await sees(app, 'Scan alerts will not arrive');
  await app.context().grantPermissions(permissions);
  await press(app, 'Turn them on');
  await expect(words(app, 'Scan alerts will not arrive')).toHaveCount(0);
});

test('"Is my pet protected?" leads to each fix, and a test alert takes the real path', async ({
  world,
  visit,
}) => {
  const { owner, pet } = await world.taggedPet(
    { showPhone: false, showWhatsapp: false },
    { emailAlerts: false },
  );
  const app = await visit(`/pets/${pet.id}`, { as: owner, permissions });
  await press(app, /Finders cannot call you/);
  await toggle(app, 'Show WhatsApp').check();
  await press(app, 'Same as my phone');
  await sees(app, 'same as your hidden phone');
  await expect(link(app, 'Try WhatsApp')).toHaveAttribute('href', /wa.me\/442079460123/);
  await press(app, 'Save');
  await sees(app, 'Finders can reach you');
  await press(app, /E-mail is not confirmed/);
  await sees(app, 'A new link is on its way');
  await press(await visit(await world.mailbox.linkTo(owner.user.email, '/confirm/')), 'Confirm');
  await press(app, /E-mail alerts are off/);
  await sees(app, 'E-mail alerts work');

  await press(app, 'Send a test alert');
  await expect
    .poll(() => notifications(app))
    .toEqual([expect.stringContaining('Test alert for Luna')]);
  await world.mailbox.waitFor(owner.user.email, /Test alert for Luna/);
});
