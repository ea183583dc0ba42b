import { metresBetween } from './geo.js';
import { HOUR, MINUTE } from './time.js';

const WORST_ACCURACY_M = 30;
const TOP_SPEED_KMH = 25;
const FEWEST_POINTS = 20;
const SHORTEST_MS = 5 * MINUTE;

export const UNVERIFIED_REASONS = {
  too_fast: `Part of it was faster than ${TOP_SPEED_KMH} km/h.`,
  too_short: 'It had less than 5 minutes of GPS.',
  too_few_points: `It had fewer than ${FEWEST_POINTS} accurate GPS points.`,
};

export const isAccurate = (point) => (point.acc ?? 0) <= WORST_ACCURACY_M;

/** A step of zero or negative time has no speed. */
export const isTooFast = (metres, ms) => ms > 0 && metres / 1000 / (ms / HOUR) > TOP_SPEED_KMH;

/** Applies the walk rules to `{lat, lng, t, acc}` points, in the order recorded. */
export function measureWalk(points) {
  const kept = points.filter(isAccurate);
  let metres = 0;
  let unverifiedReason = null;
  for (let index = 1; index < kept.length; index += 1) {
    const step = metresBetween(kept[index - 1], kept[index]);
    metres += step;
    if (isTooFast(step, kept[index].t - kept[index - 1].t)) unverifiedReason = 'too_fast';
  }
  const trackedMs = kept.length ? kept.at(-1).t - kept[0].t : 0;
  if (trackedMs < SHORTEST_MS) unverifiedReason ??= 'too_short';
  if (kept.length < FEWEST_POINTS) unverifiedReason ??= 'too_few_points';
  return {
    kept,
    metres,
    distanceM: Math.round(metres),
    verified: !unverifiedReason,
    unverifiedReason,
  };
}
