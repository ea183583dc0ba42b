import { measureWalk } from '@lost-pet/common/walk';
import * as fc from 'fast-check';
import { extendTrack, toFix } from '../src/utils/track';

const { north, PARK } = globalThis.host.actions;

fc.configureGlobal({ seed: 1, numRuns: 100 });

const record = (fixes) => fixes.reduce(extendTrack, { points: [] }).points;

const steady = (kmh, seconds = 420) =>
  Array.from({ length: seconds }, (unused, second) => ({
    ...north(PARK, (second * kmh) / 3.6),
    t: second * 1000,
    acc: 5,
  }));

const anyFixes = fc.array(
  fc
    .tuple(fc.nat(500), fc.nat(120_000), fc.option(fc.integer({ min: -1, max: 60 })))
    .map(([metres, t, acc]) => ({ ...north(PARK, metres), t, acc })),
  { maxLength: 60, size: 'max' },
);

test('whatever arrives, only accurate fixes are kept, in order and about 5 s apart', () => {
  fc.assert(
    fc.property(anyFixes, (fixes) => {
      record(fixes).forEach((point, index, points) => {
        expect(fixes).toContain(point);
        expect(point.acc >= 0 && point.acc <= 30).toBe(true);
        expect(point.t - (points[index - 1]?.t ?? -Infinity)).toBeGreaterThanOrEqual(4500);
      });
    }),
  );
});

test('a batch delivered twice adds nothing', () => {
  fc.assert(
    fc.property(anyFixes, (fixes) => {
      expect(record([...fixes, ...fixes])).toEqual(record(fixes));
    }),
  );
});

const jumpingAt = (second, metres) =>
  steady(5).map((fix) => (fix.t < second * 1000 ? { ...fix, ...north(fix, -metres) } : fix));

test.each([
  ['in the first 30 s is forgiven', { min: 1, max: 30 }, null],
  ['after them is not', { min: 31, max: 400 }, 'too_fast'],
])('a jump %s', (name, seconds, reason) => {
  fc.assert(
    fc.property(fc.integer(seconds), fc.integer({ min: 50, max: 5000 }), (second, metres) => {
      expect(measureWalk(record(jumpingAt(second, metres))).unverifiedReason).toBe(reason);
    }),
  );
});

test('a drive never verifies', () => {
  fc.assert(
    fc.property(fc.integer({ min: 26, max: 200 }), (kmh) => {
      expect(measureWalk(record(steady(kmh))).unverifiedReason).toBe('too_fast');
    }),
  );
});

test('a track stops growing at 20,000 points', () => {
  const [next, ...points] = steady(5, 20_001);
  const full = { points, firstFixAt: 0 };
  expect(extendTrack(full, { ...next, t: 1e9 })).toBe(full);
});

test("a phone's position is rounded, and may have no accuracy", () => {
  const coords = { latitude: 51.123456789, longitude: -0.123456789 };
  expect(toFix({ coords, timestamp: 1000.6 })).toEqual({
    lat: 51.1234568,
    lng: -0.1234568,
    t: 1001,
    acc: null,
  });
});
