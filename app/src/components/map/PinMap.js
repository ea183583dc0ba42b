import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, layout, radius, shadow, space } from '../../styles/theme';
import { layOutPins } from '../../utils/mapLayout';
import { Icon, loadedOnDemand, Text } from '../ui';

const MapCanvas = loadedOnDemand(() => import('./MapCanvas'));

/**
 * The one map, for scans and routes. `pins` are `{id, number, lat, lng, accuracyM}`, oldest first.
 * `onTiles` hears whether there is a real map under them. Its children float at the top.
 */
export function PinMap({ pins, isRoute, selectedId, onSelect, onTiles, emptyText, children }) {
  const [hasTiles, setHasTiles] = useState(false);
  useEffect(() => onTiles?.(hasTiles), [onTiles, hasTiles]);
  const drawing = useMemo(
    () => pins.length > 0 && layOutPins(pins, selectedId),
    [pins, selectedId],
  );
  const height = Math.min(400, useWindowDimensions().height * (drawing ? 0.36 : 0.2));
  return (
    <View role="region" aria-label="Map" style={[styles.map, { height }]}>
      {drawing ? (
        <>
          <MapCanvas
            {...drawing}
            isRoute={isRoute}
            onSelect={onSelect}
            hasTiles={hasTiles}
            onTiles={setHasTiles}
          />
          <View accessible role="img" aria-label="North is up" style={styles.north}>
            <Icon name="navigation" size={16} />
            <Text kind="small">N</Text>
          </View>
          {children && <View style={styles.callout}>{children}</View>}
        </>
      ) : (
        <View style={styles.empty}>
          <Icon name="map-marker-question-outline" size={32} />
          <Text kind="detail" style={layout.centred}>
            {emptyText}
          </Text>
        </View>
      )}
    </View>
  );
}

const floating = {
  ...shadow,
  position: 'absolute',
  top: space.s,
  borderRadius: radius.control,
  backgroundColor: colors.white,
};

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.card,
    backgroundColor: colors.greenTint,
  },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.m,
  },
  north: { ...floating, right: space.s, alignItems: 'center', padding: 6 },
  callout: {
    ...floating,
    left: space.s,
    right: 44,
    maxWidth: 360,
    paddingLeft: 12,
    paddingVertical: space.xs,
  },
});
