import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { walkOf } from '../../testing/actions.js';
import { pointsForWalk } from '../points.js';
import { measureWalk } from '../walk.js';

fc.configureGlobal({ seed: 13, numRuns: 300 });

const track = (shape) => walkOf({}, shape).points;
const shapes = fc.record({
  metres: fc.integer({ min: 0, max: 9000 }),
  count: fc.integer({ min: 2, max: 60 }),
  minutes: fc.integer({ min: 1, max: 30 }),
});

test('a walk is verified exactly when it has 20 points, 5 minutes and a walking pace', () => {
  fc.assert(
    fc.property(shapes, ({ metres, count, minutes }) => {
      const kmh = (metres / minutes) * 0.06;
      fc.pre(Math.abs(kmh - 25) > 0.1);
      const walk = measureWalk(track({ metres, count, minutes }));
      assert.equal(walk.distanceM, metres);
      assert.equal(walk.verified, count >= 20 && minutes >= 5 && kmh < 25);
      assert.equal(pointsForWalk(walk), walk.verified ? Math.min(50, Math.floor(metres / 100)) : 0);
    }),
  );
});

test('a point worse than 30 m changes nothing, wherever it falls', () => {
  fc.assert(
    fc.property(shapes, fc.nat(60), (shape, place) => {
      const points = track(shape);
      assert.deepEqual(
        measureWalk(points.toSpliced(place, 0, { lat: 0, lng: 0, t: 0, acc: 30.1 })),
        measureWalk(points),
      );
    }),
  );
});

test('points at 30 m or with no accuracy are kept, and a step of zero time has no speed', () => {
  const points = track().map((point, index) => ({ ...point, acc: index % 2 ? 30 : null }));
  points[5].t = points[4].t;
  const { kept, verified } = measureWalk(points);
  assert.deepEqual([kept.length, verified], [30, true]);
});

test('an unverified walk names its reason', () => {
  const reasonOf = (shape) => measureWalk(track(shape)).unverifiedReason;
  assert.equal(reasonOf({ metres: 12_500 }), 'too_fast');
  assert.equal(reasonOf({ metres: 200, minutes: 4 }), 'too_short');
  assert.equal(reasonOf({ count: 19 }), 'too_few_points');
});
