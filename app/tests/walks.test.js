import {
  inTouch,
  killApp,
  launch,
  launchAs,
  launchInBackground,
  phone,
  press,
  pressLabelled,
  screen,
  see,
  waitFor,
} from './support/app';
import { north, PARK, taggedPet } from './support/backend';

const FOREGROUND_NOTICE = /records only while the app is in the foreground/;
const withSamples = process.env.SAMPLES_DIR ? test : test.skip;

let owner;
beforeEach(async () => {
  ({ owner } = await taggedPet());
  await launchAs(owner, { tab: 'Walks' });
});

/** A fix each second from now on, heading north. */
function trackOf({ seconds, kmh = 3.6 }) {
  const start = Date.now();
  return Array.from({ length: seconds + 1 }, (unused, second) => ({
    ...north(PARK, (second * kmh) / 3.6),
    t: start + second * 1000,
    acc: 5,
  }));
}

const locationTask = () =>
  [...phone.registeredTasks.values()].find(({ type }) => type === 'location');

async function startInBackground() {
  await press('Start walk');
  await waitFor(() => expect(locationTask()).toBeDefined());
}

async function savedWalk() {
  await see(/^(Verified|Not verified)$/);
  const { items } = await owner.get('/api/walks/v1');
  expect(items).toHaveLength(1);
  return items[0];
}

async function stop() {
  await press('Stop walk');
  return savedWalk();
}

describe('with background location', () => {
  beforeEach(startInBackground);

  test('a walk records in the pocket, and stops using the GPS when it ends', async () => {
    expect(locationTask().options).toMatchObject({
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: expect.any(String),
        notificationBody: expect.any(String),
      },
    });
    phone.leaveApp();
    await phone.moveAlong(trackOf({ seconds: 650 }));
    phone.returnToApp();
    await see('650 m');
    expect(screen.queryByText(FOREGROUND_NOTICE)).toBeNull();
    expect(await stop()).toMatchObject({ verified: true, distanceM: 650, pointsEarned: 6 });
    expect(locationTask()).toBeUndefined();
  });

  test('a launch with no views records, and reopening resumes on Walks', async () => {
    const track = trackOf({ seconds: 600 });
    await phone.moveAlong(track.slice(0, 201));
    await pressLabelled('Home');
    await see('Your pets');
    await killApp();
    launchInBackground();
    await phone.moveAlong(track.slice(201, 401));
    await killApp();

    launch();
    await see('Walking Luna');
    await see('400 m');
    await phone.moveAlong(track.slice(401));
    expect(await stop()).toMatchObject({ verified: true, distanceM: 600 });
  });

  test('a launch that finds nobody signed in turns the GPS off', async () => {
    await killApp();
    phone.keychain.clear();
    launchInBackground();
    await phone.moveAlong(trackOf({ seconds: 1 }));
    expect(locationTask()).toBeUndefined();
  });

  test('a walk stopped offline outlasts a restart and uploads later', async () => {
    await phone.moveAlong(trackOf({ seconds: 400 }));
    phone.setOnline(false);
    await press('Stop walk');
    await see('Offline. 1 change waiting to send.');
    await killApp();
    launch();
    await see('Offline. 1 change waiting to send.');
    phone.setOnline(true);
    expect(await savedWalk()).toMatchObject({ verified: true, distanceM: 400 });
  });

  test('a track at 50 km/h does not verify, and says why', async () => {
    await phone.moveAlong(trackOf({ seconds: 600, kmh: 50 }));
    expect(await stop()).toMatchObject({ verified: false, pointsEarned: 0 });
    await see('Part of it was faster than 25 km/h.');
  });

  test('a walk with a warm-up jump verifies', async () => {
    const misplaced = (fix, second) => (second < 10 ? { ...fix, ...north(fix, -150) } : fix);
    await phone.moveAlong(trackOf({ seconds: 600 }).map(misplaced));
    expect(await stop()).toMatchObject({ verified: true, distanceM: 590 });
  });

  withSamples('a real recording with a warm-up jump verifies', async () => {
    const recording = globalThis.host.readSample('walks', 'walk-android-warmup-jump.json');
    const shift = Date.now() - recording[0].t;
    await phone.moveAlong(recording.map((fix) => ({ ...fix, t: fix.t + shift })));
    expect(await stop()).toMatchObject({ verified: true });
  });

  test('taking the permission away mid-walk is shown', async () => {
    await inTouch();
    phone.leaveApp();
    phone.permissions.location.status = 'denied';
    phone.returnToApp();
    expect(await see(/nothing is being recorded/)).toBeTruthy();
  });
});

test('without background location a notice shows, and the open app still records', async () => {
  phone.permissions.backgroundLocation.answer = 'denied';
  await press('Start walk');
  await see(FOREGROUND_NOTICE);
  expect(locationTask()).toBeUndefined();
  await phone.moveAlong(trackOf({ seconds: 400 }));
  await see('400 m');
  expect(await stop()).toMatchObject({ verified: true, distanceM: 400 });
});

test('without any location no walk starts, and the message says what to do', async () => {
  phone.permissions.location.answer = 'denied';
  await press('Start walk');
  await see(/Location is not allowed. Allow it for this app in your settings/);
  expect(screen.queryByText('Stop walk')).toBeNull();
});
