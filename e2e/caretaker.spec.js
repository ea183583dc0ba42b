import { DAY } from '../common/time.js';
import { addEntry, addPet, dayFromNow, PARK, setCaretaker } from '../testing/actions.js';
import {
  expect,
  expectAccessible,
  expectNoOverflow,
  link,
  notifications,
  press,
  sees,
  standingAt,
  test,
  words,
} from './fixtures.js';

const SITTER = 'sitter@example.com';
const permissions = ['notifications'];

test('one scan reaches owner and caretaker by push and e-mail, and nothing reaches the caretaker the day after', async ({
  world,
  visit,
}) => {
  const { owner, pet, code } = await world.taggedPet();
  await world.confirm(owner);
  await addEntry(owner, pet);
  await setCaretaker(owner, pet);
  const app = await visit(`/pets/${pet.id}/caretaker`, { as: owner, permissions });
  await sees(app, 'Link not opened yet');
  const invitation = new URL(
    await link(app, 'Send by WhatsApp').getAttribute('href'),
  ).searchParams.get('text');

  const care = await visit(invitation.split(' ').pop(), { permissions });
  await sees(app, 'Link opened');
  await care.getByLabel('Your e-mail address').fill(SITTER);
  await press(care, 'Send confirmation link');
  await press(
    await visit(await world.mailbox.linkTo(SITTER, '/care-mail/confirm/')),
    'Confirm e-mail alerts',
  );
  await sees(app, 'E-mail alerts on');
  await sees(care, `E-mail alerts go to ${SITTER}`);

  const finder = await visit(`/t/${code}`, standingAt(PARK));
  for (const [page, address] of [
    [app, owner.user.email],
    [care, SITTER],
  ]) {
    await expect
      .poll(() => notifications(page))
      .toEqual(["Luna's tag was scanned: Finder's location not shared."]);
    await world.mailbox.waitFor(address, /Luna's tag was scanned/);
  }
  await care.getByLabel('Reply to the finder').fill('Coming now');
  await press(finder, 'Share my location');
  await expect(link(care, 'Open in Google Maps')).toBeVisible();
  await expectAccessible(care);
  await press(care, 'Send');
  await sees(finder, 'Pet Sitter replied: Coming now');
  await press(app, /finder shared a location/);
  await sees(app, 'Pet Sitter replied at');
  await press(app, 'Please call me');
  await sees(care, 'The owner replied: Please call me');

  await world.mailSettled();
  const mailsBefore = world.mailbox.to(SITTER).length;
  world.skip(2 * DAY);
  const late = await world.scan(code);
  await world.mailbox.waitFor(owner.user.email, new RegExp(late.id));
  await world.mailSettled();
  expect([world.mailbox.to(SITTER).length, await notifications(care)]).toEqual([mailsBefore, []]);
  await care.reload();
  await sees(care, 'This link is not active');
});

test("before the period the page is in the caretaker's language, and the owner is warned of the gap", async ({
  world,
  visit,
}) => {
  const { owner, pet } = await world.taggedPet();
  const caretaker = await setCaretaker(owner, pet, {
    startsOn: dayFromNow(2),
    endsOn: dayFromNow(5),
  });
  const app = await visit(`/pets/${pet.id}`, { as: owner });
  await sees(app, 'Pet Sitter has not opened the link');
  const care = await visit(caretaker.link, { locale: 'ar', viewport: { width: 360, height: 640 } });
  await expect(care.locator('html')).toHaveAttribute('lang', 'ar');
  await expectAccessible(care);
  await expectNoOverflow(care);
  await sees(app, 'Pet Sitter has no e-mail alerts');
});

test('one tap covers the other pets, and a new link closes the open page', async ({
  world,
  visit,
}) => {
  const { owner, pet } = await world.taggedPet();
  await addPet(owner, { name: 'Milo' });
  const care = await visit((await setCaretaker(owner, pet)).link);
  const app = await visit(`/pets/${pet.id}/caretaker`, { as: owner });
  await press(app, 'Apply to my other pets');
  await sees(care, 'Milo');
  await press(app, 'New link');
  await press(app, 'Replace link');
  await sees(care, 'This link is not active');
  await press(app, 'Clear');
  await press(app, 'Clear caretaker');
  await sees(app, 'Pet Sitter removed');
  await press(app, 'Back');
  await expect(words(app, 'Caretaker active')).toHaveCount(1);
});

test("a phone's browser, which has no Notification constructor, is notified through the worker", async ({
  world,
  visit,
}) => {
  const { owner, pet, code } = await world.taggedPet();
  const care = await visit((await setCaretaker(owner, pet)).link, { permissions });
  await care.evaluate(
    () => (window.Notification = Object.assign(() => {}, { permission: 'granted' })),
  );
  await world.scan(code);
  const shown = () =>
    care.evaluate(async () =>
      (await (await navigator.serviceWorker.getRegistrations())[0]?.getNotifications())?.map(
        ({ title }) => title,
      ),
    );
  await expect.poll(shown).toEqual(["Luna's tag was scanned"]);
});
