import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLostAlert } from '../../hooks/useLost';
import { layout } from '../../styles/theme';
import { spellMoment, spellReach } from '../../utils/format';
import { Card, Chip, Facts, Lines, Photo } from '../ui';
import { openAlert } from './AlertBanner';

const CHIPS = {
  found: { label: 'Found', icon: 'check', tone: 'good' },
  withdrawn: { label: 'Closed', icon: 'close', tone: 'quiet' },
  lost: { label: 'Lost', icon: 'alert', tone: 'danger' },
  slipped: { label: 'Loose', icon: 'alert', tone: 'danger' },
};
const NEW_CHIP = { label: 'New', icon: 'bell-ring', tone: 'info' };

/** Loads a lost pet ahead, since whoever spots it may have no signal by then. */
function LoadAhead({ alertId }) {
  useLostAlert(alertId, { staleTime: Infinity });
  return null;
}

export function AlertCard({ alert }) {
  const navigation = useNavigation();
  const chip = CHIPS[alert.outcome ?? alert.kind] ?? (alert.unread && NEW_CHIP);
  return (
    <Card onPress={() => openAlert(navigation, alert)}>
      {CHIPS[alert.kind] && !alert.outcome && <LoadAhead alertId={alert.id} />}
      <View style={layout.row}>
        <Photo url={alert.photoUrl} side={48} />
        <Lines
          kind="name"
          title={alert.title}
          detail={alert.outcome ? 'The search is over.' : alert.body}
        />
      </View>
      <Facts
        facts={[
          ['clock-outline', spellMoment(alert.at)],
          alert.reachedCount !== null && ['account-group-outline', spellReach(alert)],
        ]}
      >
        {chip && <Chip {...chip} />}
      </Facts>
    </Card>
  );
}
