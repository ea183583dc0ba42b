import { useMemo } from 'react';
import { MapAndList } from '../components/map/MapAndList';
import { Panel, Screen } from '../components/ui';
import { useScans } from '../hooks/useAlerts';

export function ScanHistoryScreen({ route }) {
  const query = useScans(route.params.petId);
  const scans = query.data?.items;
  const oldestFirst = useMemo(() => scans && [...scans].reverse(), [scans]);
  const empty = (
    <Panel
      icon="qrcode-scan"
      title="No scans yet"
      text="Scan the tag with any phone's camera to try it."
    />
  );
  return (
    <Screen title="Scan History" fills>
      <MapAndList
        query={query}
        events={oldestFirst}
        opensScans
        empty={empty}
        emptyText="A scan gets a pin when its finder shares a location."
      />
    </Screen>
  );
}
