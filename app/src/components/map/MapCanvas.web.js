import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef } from 'react';
import { useServerSetup } from '../../hooks/useAccount';
import { colors } from '../../styles/theme';
import { drawingLayer, GridLayer, tileLayer } from './leafletLayers';

const GROUND = { position: 'absolute', inset: 0, zIndex: 0, background: colors.greenTint };

const OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  scrollWheelZoom: false,
  zoomAnimation: false,
  zoomSnap: 0.5,
  maxZoom: 18,
};

export default function MapCanvas({ points, markers, region, isRoute, onSelect, onTiles }) {
  const ground = useRef(null);
  const mapRef = useRef(null);
  const { googleMapsWebKey, mapTileUrl } = useServerSetup().data ?? {};
  const { lat, lng, latSpan, lngSpan } = region;
  const { lat: chosenLat, lng: chosenLng } = markers.find((marker) => marker.isSelected) ?? {};

  useEffect(() => {
    const map = L.map(ground.current, OPTIONS).addLayer(new GridLayer());
    map
      .addControl(L.control.scale({ imperial: false }))
      .addControl(L.control.zoom({ position: 'bottomright' }));
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useEffect(() => {
    const corners = [-0.5, 0.5].map((side) => [lat + side * latSpan, lng + side * lngSpan]);
    const fit = () => mapRef.current.invalidateSize().fitBounds(corners, { animate: false });
    fit();
    // A map on a screen that is not in front has no size until it returns.
    const observer = new ResizeObserver(([{ contentRect }]) => contentRect.width && fit());
    observer.observe(ground.current);
    return () => observer.disconnect();
  }, [lat, lng, latSpan, lngSpan]);

  useEffect(() => {
    if (chosenLat !== undefined)
      mapRef.current.panInside([chosenLat, chosenLng], {
        paddingTopLeft: [30, 120],
        paddingBottomRight: [60, 30],
        animate: false,
      });
  }, [chosenLat, chosenLng]);

  useEffect(() => {
    const drawing = drawingLayer({ points, markers, isRoute, onSelect }).addTo(mapRef.current);
    return () => drawing.remove();
  }, [points, markers, isRoute, onSelect]);

  useEffect(() => {
    const map = mapRef.current;
    const holder = L.layerGroup().addTo(map);
    tileLayer(map, { googleMapsWebKey, mapTileUrl }).then((tiles) =>
      tiles?.once('tileload', () => onTiles(true)).addTo(holder),
    );
    return () => holder.remove();
  }, [googleMapsWebKey, mapTileUrl, onTiles]);

  return <div ref={ground} style={GROUND} />;
}
