import * as Location from 'expo-location';
import { askToLocate, mayLocate } from './location';
import { FIX_INTERVAL_MS, toFix } from './track';

export const WALK_TASK = 'record-walk';

const EVERY_FEW_SECONDS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: FIX_INTERVAL_MS,
  distanceInterval: 0,
};

const IN_BACKGROUND = {
  ...EVERY_FEW_SECONDS,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your walk',
    notificationBody: 'Open the app to stop.',
  },
};

let foregroundWatch = null;

// Background calls throw in Expo Go, which leaves the walk to record in the foreground.
const unlessUnsupported = (call) => call.catch(() => null);

export async function askToTrack() {
  await askToLocate();
  await unlessUnsupported(Location.requestBackgroundPermissionsAsync());
}

async function startInBackground() {
  if (!(await Location.getBackgroundPermissionsAsync()).granted) return false;
  await Location.startLocationUpdatesAsync(WALK_TASK, IN_BACKGROUND);
  return true;
}

function stopForegroundWatch() {
  foregroundWatch?.remove();
  foregroundWatch = null;
}

/** Tells `onMode` how it is tracking. Background fixes go to WALK_TASK instead of `onFixes`. */
export async function startTracking(onFixes, onMode) {
  stopForegroundWatch();
  if (!(await mayLocate())) return onMode('denied');
  if (await unlessUnsupported(startInBackground())) return onMode('background');
  foregroundWatch = await Location.watchPositionAsync(EVERY_FEW_SECONDS, (position) =>
    onFixes([toFix(position)]),
  ).catch(() => null);
  onMode(foregroundWatch ? 'foreground' : 'denied');
}

export async function stopTracking() {
  stopForegroundWatch();
  if (await unlessUnsupported(Location.hasStartedLocationUpdatesAsync(WALK_TASK))) {
    await Location.stopLocationUpdatesAsync(WALK_TASK);
  }
}
