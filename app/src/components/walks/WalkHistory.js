import { measureWalk, UNVERIFIED_REASONS } from '@lost-pet/common/walk';
import { View } from 'react-native';
import { useWalks } from '../../hooks/useRewards';
import { useWithWaiting } from '../../hooks/useServerData';
import { layout } from '../../styles/theme';
import { counted, spellDistance, spellDuration, spellMoment } from '../../utils/format';
import { Card, Chip, Facts, IconSquare, Lines, List, Panel, Text, WaitingChip } from '../ui';

const VERIFIED = { label: 'Verified', icon: 'check-decagram', tone: 'good' };
const UNVERIFIED = { label: 'Not verified', icon: 'help-circle-outline', tone: 'quiet' };

function WalkCard({ walk }) {
  const { distanceM, verified, unverifiedReason } = walk.isWaiting
    ? measureWalk(walk.points)
    : walk;
  const seconds = (Date.parse(walk.endedAt) - Date.parse(walk.startedAt)) / 1000;
  return (
    <Card>
      <View style={layout.tightRow}>
        <Lines kind="name" title={walk.petName} detail={spellMoment(walk.startedAt)} />
        {walk.isWaiting ? <WaitingChip /> : <Chip {...(verified ? VERIFIED : UNVERIFIED)} />}
      </View>
      {!verified && <Text kind="detail">{UNVERIFIED_REASONS[unverifiedReason]}</Text>}
      <Facts
        facts={[
          ['map-marker-distance', spellDistance(distanceM)],
          ['timer-outline', spellDuration(seconds)],
          walk.pointsEarned > 0 && ['star-outline', `+${counted(walk.pointsEarned, 'point')}`],
        ]}
      />
    </Card>
  );
}

/** The week's total over past walks: of one pet, or of all. Its children go on top. */
export function WalkHistory({ petId, children }) {
  const query = useWalks(petId);
  const walks = useWithWaiting('walk', query.data?.items)?.filter(
    (walk) => !petId || walk.petId === petId,
  );
  const week = query.data?.week;
  const header = (
    <>
      {children}
      {week && (
        <Card style={layout.row}>
          <IconSquare name="calendar-week-outline" tone="info" />
          <Lines
            kind="section"
            title={`This week: ${spellDistance(week.distanceM)}`}
            detail={`${counted(week.walks, 'walk')} · ${spellDuration(week.durationS)}`}
          />
        </Card>
      )}
    </>
  );
  const empty = (
    <Panel
      icon="walk"
      title="No walks yet"
      text="Walks with your pets, and with pets entrusted to you, appear here."
    />
  );
  return (
    <List
      query={query}
      items={walks}
      header={header}
      empty={empty}
      renderItem={(walk) => <WalkCard walk={walk} />}
    />
  );
}
