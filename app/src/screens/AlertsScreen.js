import { AlertCard } from '../components/alerts/AlertCard';
import { List, Panel, Screen } from '../components/ui';
import { useAlerts } from '../hooks/useAlerts';

export function AlertsScreen() {
  const empty = (
    <Panel
      icon="bell-sleep-outline"
      title="All quiet"
      text="Scans of your tags and lost pets in your city appear here."
    />
  );
  return (
    <Screen title="Alerts" isTab fills>
      <List query={useAlerts()} empty={empty} renderItem={(alert) => <AlertCard alert={alert} />} />
    </Screen>
  );
}
