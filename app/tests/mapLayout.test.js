import { metresBetween } from '@lost-pet/common/geo';
import * as fc from 'fast-check';
import { layOutPins, projectionOf, roundDistance } from '../src/utils/mapLayout';

fc.configureGlobal({ seed: 1, numRuns: 100 });

const degrees = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((n) => n / 1e5);
const numbered = (places) =>
  places.map((place, index) => ({ ...place, id: `pin-${index}`, number: index + 1 }));

const anyPlace = fc.record({ lat: degrees(80), lng: degrees(180) });
const anyOffset = fc.record({
  up: degrees(0.1),
  across: degrees(0.1),
  accuracyM: fc.option(fc.nat(5000)),
});
const pinsInOneCity = fc
  .tuple(anyPlace, fc.array(anyOffset, { minLength: 1, maxLength: 100, size: 'max' }))
  .map(([{ lat, lng }, offsets]) =>
    numbered(
      offsets.map(({ up, across, accuracyM }) => ({ lat: lat + up, lng: lng + across, accuracyM })),
    ),
  );
const anySide = fc.integer({ min: 100, max: 1200 });

test('every pin and its accuracy circle fit in the box', () => {
  fc.assert(
    fc.property(pinsInOneCity, anySide, anySide, (pins, width, height) => {
      const { points, region } = layOutPins(pins);
      const { place, pixelsPerMetre } = projectionOf(region, width, height);
      for (const point of points) {
        const { x, y } = place(point);
        expect(Math.min(x, y, width - x, height - y)).toBeGreaterThan(
          point.accuracyM * pixelsPerMetre,
        );
      }
    }),
  );
});

test('distances are to scale within 2%, and north is up', () => {
  fc.assert(
    fc.property(pinsInOneCity, anySide, anySide, (pins, width, height) => {
      const { points, region } = layOutPins(pins);
      const { place, pixelsPerMetre } = projectionOf(region, width, height);
      const [first, last] = [points[0], points.at(-1)];
      const [from, to, metres] = [place(first), place(last), metresBetween(first, last)];
      const drawn = Math.hypot(to.x - from.x, to.y - from.y) / pixelsPerMetre;
      expect(Math.abs(drawn - metres)).toBeLessThanOrEqual(metres * 0.02);
      expect(to.y < from.y).toBe(last.lat > first.lat);
    }),
  );
});

test('the selected pin always has a marker, among a bounded few', () => {
  fc.assert(
    fc.property(pinsInOneCity, fc.nat(), (pins, choice) => {
      const { id } = pins[choice % pins.length];
      const { markers } = layOutPins(pins, id);
      expect(markers.filter((marker) => marker.isSelected)).toMatchObject([{ id }]);
      expect(markers.length).toBeLessThanOrEqual(62);
    }),
  );
});

test('pressing a shared spot visits each of its pins', () => {
  fc.assert(
    fc.property(anyPlace, fc.integer({ min: 1, max: 20 }), (place, count) => {
      const pins = numbered(Array(count).fill(place));
      let selected;
      const visited = pins.map(() => (selected = layOutPins(pins, selected).markers[0].selects));
      expect(visited).toEqual(pins.map(({ id }) => id).reverse());
    }),
  );
});

test('a route over the date line goes the short way', () => {
  const pins = numbered([179.99, -179.99].map((lng) => ({ lat: -16.8, lng })));
  expect(layOutPins(pins).region.lngSpan).toBeLessThan(0.1);
});

test("a scale bar's length is 1, 2 or 5 with zeros, and nearly fills its room", () => {
  fc.assert(
    fc.property(fc.double({ min: 1, max: 1e7, noNaN: true }), (metres) => {
      const round = roundDistance(metres);
      expect(String(round)).toMatch(/^[125]0*$/);
      expect(metres / round).toBeGreaterThan(0.999);
      expect(metres / round).toBeLessThan(2.5);
    }),
  );
});
