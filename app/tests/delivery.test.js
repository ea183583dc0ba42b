import { Platform } from 'react-native';
import {
  inTouch,
  killApp,
  launch,
  launchAs,
  launchInBackground,
  phone,
  press,
  pressLabelled,
  rememberSignIn,
  screen,
  see,
  signIn,
  signOut,
  waitFor,
} from './support/app';
import { killServer, restartServer, scanTag, signUp, taggedPet } from './support/backend';

const isAndroid = Platform.OS === 'android';
const SCANNED = "Luna's tag was scanned";
const ON_SCAN_SCREEN = 'Never send money or a verification code to a finder.';
const HIGH_IMPORTANCE = 6;
const [TASK_SUCCEEDED, TASK_FAILED] = [1, 2];

const notifiedIds = () => phone.notified.map(({ identifier }) => identifier);
const notifiedOf = (...alerts) =>
  waitFor(() => expect(notifiedIds()).toEqual(alerts.map(({ id }) => id)));

let owner, code;
beforeEach(async () => {
  ({ owner, code } = await taggedPet());
});

/** Catches up once more, then lets a new scan through: a repeat would have shown ahead of it. */
async function expectShownOnce(...scans) {
  const ids = scans.map(({ id }) => id);
  await waitFor(() => expect(notifiedIds()).toEqual(expect.arrayContaining(ids)));
  await killApp();
  launch();
  await inTouch();
  const last = await scanTag(code);
  await waitFor(() => expect(notifiedIds()).toContain(last.id));
  expect(notifiedIds().sort()).toEqual([...ids, last.id].sort());
}

describe('with the app open', () => {
  beforeEach(() => launchAs(owner));

  test('a scan shows a notification, a banner and a badge, with no push vendor', async () => {
    await notifiedOf(await scanTag(code));
    const [{ content, trigger }] = phone.notified;
    expect(content).toMatchObject({
      title: SCANNED,
      body: expect.stringMatching(/location not shared/i),
      sound: true,
    });
    expect(phone.channels.get(trigger?.channelId)?.importance).toBe(
      isAndroid ? HIGH_IMPORTANCE : undefined,
    );
    await screen.findByLabelText('Alerts, 1 unread');
    await see(SCANNED);
    await pressLabelled('Dismiss');
    expect(screen.queryByText(SCANNED)).toBeNull();
    expect(phone.pushTokenCalls).toEqual([]);
  });

  test('a location and a message each notify again, in place of the last', async () => {
    const scan = await scanTag(code);
    await notifiedOf(scan);
    await scan.locate();
    await notifiedOf(scan, scan);
    await scan.write({ note: 'She is with me' });
    await notifiedOf(scan, scan, scan);
    expect(phone.tray.size).toBe(1);
    expect(phone.tray.get(scan.id).content.body).toContain('She is with me');
  });

  test('a tap opens that scan and not a later one', async () => {
    const scan = await scanTag(code);
    await notifiedOf(scan);
    await scan.write({ note: 'By the gate' });
    await notifiedOf(scan, scan, await scanTag(code));
    phone.tapNotification(phone.tray.get(scan.id));
    await see(ON_SCAN_SCREEN);
    expect(screen.getByText('“By the gate”')).toBeTruthy();
  });

  test('a tap opens the scan from a cold start, and is then used up', async () => {
    const scan = await scanTag(code);
    await notifiedOf(scan);
    await killApp();
    phone.tapNotification(phone.tray.get(scan.id));
    launch();
    await see(ON_SCAN_SCREEN);
    expect(phone.lastTap).toBeNull();
  });
});

describe('missed alerts', () => {
  beforeEach(() => launchAs(owner));

  test('show once after a dropped socket', async () => {
    const seen = await scanTag(code);
    await notifiedOf(seen);
    phone.network.isUp = false;
    phone.network.dropSockets();
    const missed = [await scanTag(code), await scanTag(code)];
    phone.network.isUp = true;
    await expectShownOnce(seen, ...missed);
  });

  test('show once, in their newest version, after a suspension', async () => {
    phone.leaveApp();
    await inTouch();
    phone.network.silenceSockets();
    const scan = await scanTag(code);
    await scan.locate();
    expect(phone.notified).toEqual([]);
    phone.returnToApp();
    await expectShownOnce(scan);
    expect(phone.notified[0].content.title).toBe("Luna's finder shared a location");
  });

  test('show once after the server is killed and restarted', async () => {
    const seen = await scanTag(code);
    await notifiedOf(seen);
    await killServer();
    // The finder gets to the new server before the app does.
    phone.network.isUp = false;
    await restartServer();
    const missed = await scanTag(code);
    phone.network.isUp = true;
    await expectShownOnce(seen, missed);
  });

  test('become one summary when there are many, which opens Alerts', async () => {
    phone.setOnline(false);
    for (let count = 0; count < 5; count += 1) await scanTag(code);
    phone.setOnline(true);
    await see('5 new alerts');
    await notifiedOf({ id: 'summary' });
    phone.tapNotification(phone.tray.get('summary'));
    await waitFor(() => expect(screen.getAllByText(SCANNED)).toHaveLength(5));
    await expectShownOnce({ id: 'summary' });
  });
});

describe('background refresh', () => {
  beforeEach(() => {
    rememberSignIn(owner);
    launchInBackground();
  });

  test('catches up once, with no views mounted', async () => {
    const scan = await scanTag(code);
    expect(await phone.runTasks('refresh')).toEqual([TASK_SUCCEEDED]);
    await phone.runTasks('refresh');
    expect(notifiedIds()).toEqual([scan.id]);
  });

  test('loses nothing to a locked keychain or no signal', async () => {
    const scan = await scanTag(code);
    phone.isKeychainLocked = true;
    expect(await phone.runTasks('refresh')).toEqual([TASK_FAILED]);
    phone.isKeychainLocked = false;
    phone.setOnline(false);
    expect(await phone.runTasks('refresh')).toEqual([TASK_FAILED]);
    phone.setOnline(true);
    await phone.runTasks('refresh');
    expect(notifiedIds()).toEqual([scan.id]);
  });
});

test('after sign-out nothing arrives, and the next account sees nothing of the last', async () => {
  await launchAs(owner);
  const scan = await scanTag(code);
  await notifiedOf(scan);
  await signOut();
  await waitFor(() => expect([phone.network.sockets.size, phone.tray.size]).toEqual([0, 0]));
  await scanTag(code);
  await phone.runTasks('refresh');

  await signIn(await signUp());
  phone.tapNotification(phone.notified[0]);
  await waitFor(() => expect(phone.lastTap).toBeNull());
  await see('Add your first pet');
  await pressLabelled('Alerts');
  await see('All quiet');
  expect(screen.queryByText(/Luna/, { includeHiddenElements: true })).toBeNull();
  expect(notifiedIds()).toEqual([scan.id]);
  expect(phone.network.requests.map(({ url }) => url).join()).not.toContain(scan.id);
  expect([...phone.storage].join()).not.toContain(owner.user.id);
});

describe('the notification permission', () => {
  test("when denied shows Home's banner, which leads to the phone's settings", async () => {
    phone.permissions.notifications.status = 'denied';
    await launchAs(owner);
    await see('Notifications are off');
    await scanTag(code);
    await see(SCANNED);
    await press('Turn them on');
    await waitFor(() => expect(phone.opened).toEqual(['settings']));

    phone.leaveApp();
    phone.permissions.notifications.status = 'granted';
    phone.returnToApp();
    await waitFor(() => expect(screen.queryAllByText('Notifications are off').length).toBe(0));
  });

  test('is asked for from Home on a new phone, and no push token with it', async () => {
    phone.permissions.notifications.status = 'undetermined';
    await launchAs(owner);
    await press(isAndroid ? 'Turn them on' : 'Allow notifications');
    await waitFor(() => expect(phone.permissions.notifications.status).toBe('granted'));
    await notifiedOf(await scanTag(code));
    expect(phone.pushTokenCalls).toEqual([]);
  });
});
