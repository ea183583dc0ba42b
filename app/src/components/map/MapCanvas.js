import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '../../styles/theme';
import { GridMap } from './GridMap';
import { PinBadge } from './PinBadge';

const coordinateOf = ({ lat, lng }) => ({
  latitude: lat,
  longitude: lng - 360 * Math.round(lng / 360),
});
const googleRegion = ({ latSpan, lngSpan, ...centre }) => ({
  ...coordinateOf(centre),
  latitudeDelta: latSpan,
  longitudeDelta: lngSpan,
});

function GoogleMap({ points, markers, region, isRoute, onSelect, onTiles }) {
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  const { lat, lng } = markers.find((marker) => marker.isSelected) ?? region;
  const { latSpan, lngSpan } = region;
  useEffect(() => {
    if (isReady) map.current.animateToRegion(googleRegion({ lat, lng, latSpan, lngSpan }));
  }, [isReady, lat, lng, latSpan, lngSpan]);
  // The next map loads its tiles anew, and may fail to.
  useEffect(() => () => onTiles(false), [onTiles]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={googleRegion(region)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={() => onTiles(true)}
    >
      {isRoute && points.length > 1 && (
        <Polyline
          coordinates={points.map(coordinateOf)}
          strokeColor={colors.olive}
          strokeWidth={3}
        />
      )}
      {markers.map(
        (marker) =>
          marker.accuracyM > 0 && (
            <Circle
              key={marker.key}
              center={coordinateOf(marker)}
              radius={marker.accuracyM}
              strokeColor={colors.olive}
              fillColor={colors.oliveVeil}
            />
          ),
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={coordinateOf(marker)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={Number(marker.isSelected)}
          accessibilityLabel={`Pin ${marker.label}`}
          onPress={() => onSelect?.(marker.selects)}
        >
          <PinBadge label={marker.label} isSelected={marker.isSelected} />
        </Marker>
      ))}
    </MapView>
  );
}

/** The grid covers Google's map until its tiles have loaded. With no key, mounting that map would crash. */
export default function MapCanvas(props) {
  return (
    <>
      {Constants.expoConfig.extra.hasMapKey[Platform.OS] && <GoogleMap {...props} />}
      {!props.hasTiles && <GridMap {...props} />}
    </>
  );
}
