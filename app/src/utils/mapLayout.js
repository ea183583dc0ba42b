export const METRES_PER_DEGREE = 111_195;

const MARGIN = 1.3;
const SMALLEST_SPAN = 0.004;
/** Older pins become dots, since thousands of numbers could be neither read nor drawn quickly. */
const MOST_NUMBERED = 60;

const spotOf = ({ lat, lng }) => `${lat.toFixed(5)} ${lng.toFixed(5)}`;
const narrowingAt = (lat) => Math.max(0.01, Math.cos((lat * Math.PI) / 180));

/** The area that holds these pins and their accuracy circles, with a margin. */
export function regionOf(pins) {
  const reach = (pin) => (pin.accuracyM ?? 0) / METRES_PER_DEGREE;
  function extent(edges, limit) {
    const [least, most] = [Math.min, Math.max].map((pick) => edges.reduce((a, b) => pick(a, b)));
    return [(least + most) / 2, Math.min(limit, Math.max(SMALLEST_SPAN, (most - least) * MARGIN))];
  }
  const [lat, latSpan] = extent(
    pins.flatMap((pin) => [pin.lat - reach(pin), pin.lat + reach(pin)]),
    170,
  );
  const [lng, lngSpan] = extent(
    pins.flatMap((pin) =>
      [-1, 1].map((side) => pin.lng + (side * reach(pin)) / narrowingAt(pin.lat)),
    ),
    350,
  );
  return { lat, lng, latSpan, lngSpan };
}

/**
 * Prepares pins, oldest first, for any map: `points` for the route, numbered `markers` with one for
 * each spot, and the `region` to show.
 */
export function layOutPins(pins, selectedId) {
  // A route that crosses the date line goes the short way.
  const points = pins.map((pin) => ({
    ...pin,
    lng: pin.lng + 360 * Math.round((pins[0].lng - pin.lng) / 360),
  }));
  const spots = new Map();
  points.forEach((point, index) => {
    const isNumbered =
      index === 0 || index >= points.length - MOST_NUMBERED || point.id === selectedId;
    if (isNumbered) spots.set(spotOf(point), [...(spots.get(spotOf(point)) ?? []), point]);
  });
  const markers = [...spots].map(([key, group]) => {
    const place = group.findIndex((point) => point.id === selectedId);
    const shown = group.at(place);
    // Pressing a shared spot again steps back through its pins.
    const selects = place < 0 ? shown.id : group.at(place - 1).id;
    return {
      ...shown,
      key,
      selects,
      isSelected: place >= 0,
      label: `${shown.number}${group.length > 1 ? '+' : ''}`,
    };
  });
  return { points, markers, region: regionOf(points) };
}

/** Maps a region onto a box of pixels, at one scale in both directions. */
export function projectionOf(region, width, height) {
  const narrowing = narrowingAt(region.lat);
  const pixelsPerDegree = Math.min(height / region.latSpan, width / (region.lngSpan * narrowing));
  return {
    pixelsPerMetre: pixelsPerDegree / METRES_PER_DEGREE,
    place: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.lng) * narrowing * pixelsPerDegree,
      y: height / 2 - (lat - region.lat) * pixelsPerDegree,
    }),
  };
}

/** The longest round distance that is at most this long. */
export function roundDistance(metres) {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find((step) => step * power <= metres) ?? 1);
}
