import { googleMapsLink, spellCoordinates } from '@lost-pet/common/geo';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useOwnPlace } from '../../hooks/useDevice';
import { layout } from '../../styles/theme';
import { spellDistance, spellWay } from '../../utils/format';
import { PinBadge } from '../map/PinBadge';
import { PinMap } from '../map/PinMap';
import { Button, ButtonRow, Card, Lines, ShareButtons } from '../ui';

export function ScanPlace({ scan }) {
  const [hasTiles, setHasTiles] = useState(false);
  const { place, locate } = useOwnPlace();
  const pins = useMemo(() => [{ ...scan, number: 1 }], [scan]);
  const [coordinates, url] = [spellCoordinates(scan), googleMapsLink(scan)];
  const details = [
    place && spellWay(place, scan),
    scan.accuracyM && `Accurate to ${spellDistance(scan.accuracyM)}`,
  ];
  return (
    <Card>
      <PinMap pins={pins} onTiles={setHasTiles} />
      <View style={layout.tightRow}>
        <PinBadge label="1" />
        <Lines kind="name" title={coordinates} detail={details.filter(Boolean).join(' · ')} />
      </View>
      <Button
        look={hasTiles ? 'text' : 'primary'}
        icon="open-in-new"
        label="Open in Google Maps"
        url={url}
      />
      <ButtonRow>
        <ShareButtons text={coordinates} message={`${coordinates} ${url}`} />
        {!place && (
          <Button
            grows
            look="secondary"
            icon="map-marker-distance"
            label="How far is it?"
            busy={locate.isPending}
            onPress={() => locate.run()}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
