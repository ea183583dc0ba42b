import { askToLocate, FRESH_FIX } from './location.web';
import { toFix } from './track';

let watch = null;

export const askToTrack = askToLocate;

export async function stopTracking() {
  if (watch !== null) navigator.geolocation.clearWatch(watch);
  watch = null;
}

/** A browser follows the position only while the page is in front. */
export async function startTracking(onFixes, onMode) {
  await stopTracking();
  onMode('foreground');
  watch = navigator.geolocation.watchPosition(
    ({ coords }) => onFixes([toFix({ coords, timestamp: Date.now() })]),
    (error) => error.code === error.PERMISSION_DENIED && onMode('denied'),
    FRESH_FIX,
  );
}
