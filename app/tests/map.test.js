import { Platform } from 'react-native';
import { fireEvent, launchWith, phone, screen, see } from './support/app';

const { north, PARK } = globalThis.host.actions;
const BOX = { width: 360, height: 280 };

const pinsAt = (...distances) =>
  distances.map((metres, index) => ({
    id: `pin-${index + 1}`,
    number: index + 1,
    accuracyM: null,
    ...north(PARK, metres),
  }));

const ROUTE = pinsAt(0, 400, 1000).map((pin) =>
  pin.number === 2 ? { ...pin, accuracyM: 100 } : pin,
);
const MANY = pinsAt(...Array.from({ length: 2000 }, (unused, index) => index * 10));

process.env.EXPO_PUBLIC_API_URL = 'https://pets.test';

const mount = (props) => launchWith(() => require('../src/components/map/PinMap').PinMap, props);

async function layOutGrid() {
  fireEvent(await screen.findByTestId('grid-map'), 'layout', { nativeEvent: { layout: BOX } });
}

async function showMap(props) {
  const change = mount({ isRoute: true, ...props });
  await layOutGrid();
  return change;
}

const tellGoogleMap = (event) => fireEvent(screen.getByTestId('google-map'), event);
const pinLabels = () =>
  screen.getAllByLabelText(/^Pin /).map(({ props }) => props.accessibilityLabel);
const routeSpots = () =>
  screen
    .getByTestId('route')
    .props.d.slice(1)
    .split('L')
    .map((spot) => spot.split(' ').map(Number));

describe('with no Google key', () => {
  test('the grid draws pins, circles, the route and a scale that agree', async () => {
    phone.config.extra.hasMapKey = { ios: true, android: true, [Platform.OS]: false };
    await showMap({ pins: ROUTE });
    expect(phone.maps).toHaveLength(0);
    expect(pinLabels()).toEqual(['Pin 1', 'Pin 2', 'Pin 3']);

    const [[, southY], , [, northY]] = routeSpots();
    const pixelsPerMetre = (southY - northY) / 1000;
    expect(screen.getByTestId('accuracy').props.r).toBeCloseTo(100 * pixelsPerMetre, 0);
    expect(screen.getByText('200 m')).toBeTruthy();
    expect(screen.getByTestId('scale-bar').props.style).toContainEqual({
      width: expect.closeTo(200 * pixelsPerMetre, 0),
    });
    expect(screen.getByLabelText('North is up')).toBeTruthy();
  });

  test('the route goes through all of 2,000 pins', async () => {
    await showMap({ pins: MANY });
    expect(routeSpots()).toHaveLength(2000);
  });
});

describe('with a Google key', () => {
  beforeEach(() => {
    phone.config.extra.hasMapKey[Platform.OS] = true;
  });

  test('the map fits its pins only once it is ready', async () => {
    await showMap({ pins: ROUTE });
    const [{ moves }] = phone.maps;
    expect(moves).toEqual([]);
    tellGoogleMap('mapReady');
    expect(moves).toHaveLength(1);
    const [{ latitude, latitudeDelta }] = moves;
    for (const { lat } of ROUTE) expect(Math.abs(lat - latitude)).toBeLessThan(latitudeDelta / 2);
  });

  test('the grid stays until tiles have loaded', async () => {
    await showMap({ pins: ROUTE });
    tellGoogleMap('mapReady');
    expect(screen.getByTestId('grid-map')).toBeTruthy();
    tellGoogleMap('mapLoaded');
    expect(screen.queryByTestId('grid-map')).toBeNull();
    expect(screen.getByTestId('google-route').props.coordinates).toHaveLength(3);
    expect(screen.getByTestId('google-circle').props.radius).toBe(100);
  });

  test('the grid is back when a map that emptied gets pins again', async () => {
    const change = await showMap({ pins: ROUTE });
    tellGoogleMap('mapLoaded');
    change({ pins: [] });
    change({ pins: ROUTE });
    expect(screen.getByTestId('grid-map')).toBeTruthy();
  });
});

describe.each([
  ['the grid', false],
  ["Google's map", true],
])('%s', (name, hasKey) => {
  beforeEach(() => {
    phone.config.extra.hasMapKey[Platform.OS] = hasKey;
  });

  async function showLoaded(props) {
    await showMap(props);
    if (hasKey) ['mapReady', 'mapLoaded'].forEach(tellGoogleMap);
  }

  test('gives way to a sentence when there are no pins', async () => {
    mount({ pins: [], emptyText: 'Nothing yet' });
    await see('Nothing yet');
    expect(screen.queryByTestId(/-map$/)).toBeNull();
  });

  test('shows one pin', async () => {
    await showLoaded({ pins: pinsAt(0) });
    expect(pinLabels()).toEqual(['Pin 1']);
  });

  test('stacks identical pins, and a press selects the newest', async () => {
    const onSelect = jest.fn();
    await showLoaded({ pins: pinsAt(0, 0, 0), onSelect });
    expect(pinLabels()).toEqual(['Pin 3+']);
    fireEvent.press(screen.getByLabelText('Pin 3+'));
    expect(onSelect).toHaveBeenCalledWith('pin-3');
  });

  test('numbers the first and the newest 60 of 2,000 pins', async () => {
    await showLoaded({ pins: MANY });
    expect(pinLabels()).toEqual([MANY[0], ...MANY.slice(-60)].map(({ number }) => `Pin ${number}`));
  });
});
