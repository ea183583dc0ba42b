import { metresBetween } from '@lost-pet/common/geo';
import { SECOND } from '@lost-pet/common/time';
import { isAccurate, isTooFast } from '@lost-pet/common/walk';

export const FIX_INTERVAL_MS = 5 * SECOND;
/** Fixes asked for every 5 s often come a little early. */
const SHORTEST_STEP_MS = FIX_INTERVAL_MS - 500;
const WARM_UP_MS = 30 * SECOND;
/** Over 24 hours of fixes, and under the 2 MB that Android reads back as one value. */
const MOST_POINTS = 20_000;

const rounded = (value, places) => Number(value.toFixed(places));

export const toFix = ({ coords, timestamp }) => ({
  lat: rounded(coords.latitude, 7),
  lng: rounded(coords.longitude, 7),
  t: Math.round(timestamp),
  acc: typeof coords.accuracy === 'number' ? rounded(coords.accuracy, 1) : null,
});

/**
 * Adds a fix to `{points, firstFixAt}`, or returns the same track when the fix is not kept.
 * GPS often jumps while it warms up, so a jump in the first 30 s starts the track again.
 */
export function extendTrack(track, fix) {
  const { points, firstFixAt } = track;
  // iOS marks an invalid position with a negative accuracy.
  if (fix.acc < 0 || !isAccurate(fix) || points.length >= MOST_POINTS) return track;
  const last = points.at(-1);
  if (!last) return { ...track, points: [fix], firstFixAt: fix.t };
  if (fix.t - last.t < SHORTEST_STEP_MS) return track;
  const isWarmUpJump =
    fix.t - firstFixAt <= WARM_UP_MS && isTooFast(metresBetween(last, fix), fix.t - last.t);
  return { ...track, points: isWarmUpJump ? [fix] : [...points, fix] };
}
