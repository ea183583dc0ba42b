import { googleMapsLink, spellCoordinates } from '@lost-pet/common/geo';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme';
import { spellDay, spellMoment, spellTime } from '../../utils/format';
import { Icon, IconButton, Lines, List, Tap, Text } from '../ui';
import { PIN_SIDE, PinBadge } from './PinBadge';
import { PinMap } from './PinMap';

const nameOf = (event) => (event.kind === 'sighting' ? 'Sighting' : 'Scan');

function numbered(events = []) {
  let count = 0;
  return events.map((event) => ({ ...event, number: event.lat === null ? null : (count += 1) }));
}

function OpenButton({ event, opensScans }) {
  const navigation = useNavigation();
  if (opensScans && event.kind !== 'sighting') {
    return (
      <IconButton
        label="Open scan"
        icon="chevron-right"
        onPress={() => navigation.navigate('Scan', { scanId: event.id })}
      />
    );
  }
  return <IconButton label="Open in Google Maps" icon="open-in-new" url={googleMapsLink(event)} />;
}

function EventRow({ event, isSelected, onPress, children }) {
  const place = event.number ? spellCoordinates(event) : 'Location not shared';
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Tap aria-current={isSelected} style={styles.summary} onPress={onPress}>
        {event.number ? (
          <PinBadge label={event.number} isSelected={isSelected} />
        ) : (
          <Icon name="map-marker-off-outline" size={PIN_SIDE} />
        )}
        <Lines title={`${nameOf(event)} at ${spellTime(event.at)}`} detail={place}>
          {event.note && <Text>“{event.note}”</Text>}
        </Lines>
      </Tap>
      {children}
    </View>
  );
}

/** Scans and sightings, given oldest first, on the map and in a list by day. Each selects the other. */
export function MapAndList({ query, events, isRoute, opensScans, emptyText, ...list }) {
  const listRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const [pins, rows] = useMemo(() => {
    const all = numbered(events);
    return [all.filter((event) => event.number), all.reverse()];
  }, [events]);
  const selected = pins.find((pin) => pin.id === selectedId);

  const selectPin = useCallback(
    (id) => {
      setSelectedId(id);
      listRef.current.scrollToIndex({
        index: rows.findIndex((row) => row.id === id),
        viewPosition: 0.5,
      });
    },
    [rows],
  );

  const renderRow = (event, index) => (
    <View style={layout.tightStack}>
      {spellDay(event.at) !== (rows[index - 1] && spellDay(rows[index - 1].at)) && (
        <Text kind="section" level={2}>
          {spellDay(event.at)}
        </Text>
      )}
      <EventRow
        event={event}
        isSelected={event.id === selectedId}
        onPress={() => setSelectedId(event.id)}
      >
        <OpenButton event={event} opensScans={opensScans} />
      </EventRow>
    </View>
  );

  return (
    <>
      {events && (
        <View style={[layout.column, styles.map]}>
          <PinMap
            pins={pins}
            isRoute={isRoute}
            selectedId={selectedId}
            onSelect={selectPin}
            emptyText={emptyText}
          >
            {selected && (
              <View style={layout.tightRow}>
                <Lines kind="name" title={`${nameOf(selected)} · ${spellMoment(selected.at)}`}>
                  {selected.note && (
                    <Text kind="detail" numberOfLines={2}>
                      {selected.note}
                    </Text>
                  )}
                </Lines>
                <IconButton label="Close" icon="close" onPress={() => setSelectedId(null)} />
              </View>
            )}
          </PinMap>
        </View>
      )}
      <List
        ref={listRef}
        query={query}
        items={rows}
        gap={space.s}
        renderItem={renderRow}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { padding: space.m, paddingBottom: space.s },
  row: {
    ...layout.tightRow,
    paddingRight: space.xs,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  selected: { borderColor: colors.olive },
  summary: { ...layout.row, flex: 1, gap: 12, padding: 12 },
});
