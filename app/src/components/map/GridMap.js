import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { colors, sizes, space } from '../../styles/theme';
import { spellDistance } from '../../utils/format';
import { projectionOf, roundDistance } from '../../utils/mapLayout';
import { Tap, Text } from '../ui';
import { PinBadge } from './PinBadge';

const LONGEST_BAR = 90;

const steps = (length, step) =>
  Array.from({ length: Math.ceil(length / step) }, (unused, index) => index * step + space.m);

function Drawing({ width, height, points, markers, region, isRoute, onSelect }) {
  const { place, pixelsPerMetre } = projectionOf(region, width, height);
  const barMetres = roundDistance(LONGEST_BAR / pixelsPerMetre);
  const bar = barMetres * pixelsPerMetre;
  const grid = [
    ...steps(width, bar).map((x) => `M${x} 0V${height}`),
    ...steps(height, bar).map((y) => `M0 ${y}H${width}`),
  ];
  const spots = points.map(place).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const placed = markers.map((marker) => ({ ...marker, ...place(marker) }));
  return (
    <>
      <Svg
        width={width}
        height={height}
        fill="none"
        stroke={colors.olive}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={grid.join('')} stroke={colors.oliveVeil} />
        {placed.map(
          ({ key, x, y, accuracyM }) =>
            accuracyM > 0 && (
              <Circle
                key={key}
                testID="accuracy"
                cx={x}
                cy={y}
                r={accuracyM * pixelsPerMetre}
                fill={colors.oliveVeil}
              />
            ),
        )}
        {isRoute && <Path testID="route" d={`M${spots.join('L')}`} strokeWidth={3} />}
        <Path d={spots.map((spot) => `M${spot}h.1`).join('')} strokeWidth={7} />
      </Svg>
      {placed.map(({ key, x, y, label, isSelected, selects }) => (
        <Tap
          key={key}
          aria-label={`Pin ${label}`}
          style={[styles.pin, { left: x, top: y, zIndex: Number(isSelected) }]}
          onPress={() => onSelect?.(selects)}
        >
          <PinBadge label={label} isSelected={isSelected} />
        </Tap>
      ))}
      <View style={styles.scale}>
        <Text kind="small">{spellDistance(barMetres)}</Text>
        <View testID="scale-bar" style={[styles.bar, { width: bar }]} />
      </View>
    </>
  );
}

/** Pins, circles and the route to scale on a grid, for a phone that has no map tiles. */
export function GridMap(props) {
  const [size, setSize] = useState(null);
  return (
    <View
      testID="grid-map"
      style={styles.ground}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size?.width > 0 && size.height > 0 && (
        <Drawing width={size.width} height={size.height} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, zIndex: 0, backgroundColor: colors.greenTint },
  pin: {
    position: 'absolute',
    margin: -sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scale: { position: 'absolute', left: space.m, bottom: space.s },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.faint },
});
