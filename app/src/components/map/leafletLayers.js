import { getLocales } from 'expo-localization';
import L from 'leaflet';
import { openGoogleTiles } from '../../api/googleTiles';
import { colors, sizes } from '../../styles/theme';
import { PIN_SIDE, pinColor } from './PinBadge';

const gridLine = (direction) =>
  `linear-gradient(${direction}, ${colors.oliveVeil} 1px, transparent 0) 0 0 / 64px 64px`;

function element(textContent, style) {
  const made = Object.assign(document.createElement('div'), { textContent });
  Object.assign(made.style, style);
  return made;
}

export const GridLayer = L.GridLayer.extend({
  createTile: () =>
    element('', { background: `${gridLine('to right')}, ${gridLine('to bottom')}` }),
});

const BADGE_STYLE = {
  position: 'absolute',
  inset: '50% auto auto 50%',
  transform: 'translate(-50%, -50%)',
  boxSizing: 'border-box',
  minWidth: `${PIN_SIDE}px`,
  padding: '0 3px',
  border: `3px solid ${colors.white}`,
  borderRadius: `${PIN_SIDE}px`,
  boxShadow: `0 1px 3px ${colors.scrim}`,
  color: colors.white,
  font: `600 12px/${PIN_SIDE - 6}px system-ui, sans-serif`,
  textAlign: 'center',
};

function pinLayer(marker, onSelect) {
  const html = element(marker.label, { ...BADGE_STYLE, background: pinColor(marker) });
  const icon = L.divIcon({ html, className: '', iconSize: [sizes.target, sizes.target] });
  const select = () => onSelect?.(marker.selects);
  return L.marker(marker, {
    icon,
    autoPanOnFocus: false,
    zIndexOffset: marker.isSelected ? 1000 : 0,
  }).on({
    add: ({ target }) => target.getElement().setAttribute('aria-label', `Pin ${marker.label}`),
    click: select,
    keypress: select,
  });
}

export function drawingLayer({ points, markers, isRoute, onSelect }) {
  const ink = { color: colors.olive, interactive: false };
  const dots = points.map((point) => [point, point]);
  return L.layerGroup([
    ...markers
      .filter(({ accuracyM }) => accuracyM > 0)
      .map((marker) =>
        L.circle(marker, { ...ink, className: 'accuracy', radius: marker.accuracyM, weight: 1 }),
      ),
    ...(isRoute ? [L.polyline(points, { ...ink, className: 'route' })] : []),
    L.polyline(dots, { ...ink, weight: 7, smoothFactor: 0 }),
    ...markers.map((marker) => pinLayer(marker, onSelect)),
  ]);
}

/** Google's tiles, with the credit that it requires for whatever is in view. */
async function googleLayer(map, key) {
  const { url, creditFor } = await openGoogleTiles(key, getLocales()[0]);
  const credit = element('Google Maps', {
    padding: '0 4px',
    background: colors.white,
    color: colors.ink,
    font: '12px Roboto, sans-serif',
  });
  const control = Object.assign(L.control({ position: 'bottomright' }), { onAdd: () => credit });
  async function showCredit() {
    const [{ lat: south, lng: west }, { lat: north, lng: east }] = [
      map.getBounds().getSouthWest().wrap(),
      map.getBounds().getNorthEast().wrap(),
    ];
    const view = {
      zoom: Math.round(map.getZoom()),
      north: Math.min(85, north),
      south: Math.max(-85, south),
      east,
      west,
    };
    const copyright = await creditFor(view).catch(() => null);
    if (copyright) credit.textContent = `Google Maps · ${copyright}`;
  }
  return L.tileLayer(url).on('add', () => {
    map.addControl(control).on('moveend', showCredit);
    showCredit();
  });
}

/** The operator's tiles or Google's. Null with neither set up, or when Google refuses. */
export async function tileLayer(map, { googleMapsWebKey, mapTileUrl }) {
  if (googleMapsWebKey) return googleLayer(map, googleMapsWebKey).catch(() => null);
  return mapTileUrl ? L.tileLayer(mapTileUrl) : null;
}
