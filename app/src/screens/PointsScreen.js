import { conversionInput } from '@lost-pet/common/inputs';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { Submit, TextField } from '../components/forms';
import {
  Card,
  GradientCard,
  Icon,
  IconSquare,
  Lines,
  List,
  Panel,
  Screen,
  SectionTitle,
  Text,
} from '../components/ui';
import { useMe } from '../hooks/useAccount';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { useConvertPoints, usePoints } from '../hooks/useRewards';
import { colors, layout } from '../styles/theme';
import { counted, spellCredit, spellMoment } from '../utils/format';

const REASONS = {
  walk: ['Verified walk', 'walk', 'good'],
  activation: ['Tag activated', 'qrcode', 'info'],
  sighting: ['Sighting reported', 'binoculars', 'caution'],
  conversion: ['Converted to credit', 'swap-horizontal', 'quiet'],
};

// "1,000" and "1.000" are both a thousand.
const readCount = (typed) => Number(typed.normalize('NFKC').replace(/[\s.,'](?=\d{3}\b)/g, ''));
const typedConversion = z.object({
  points: z.string().transform(readCount).pipe(conversionInput.shape.points),
});

function Pass({ balance, creditCents }) {
  return (
    <GradientCard>
      <View style={layout.tightRow}>
        <Text kind="section" level={2} color={colors.white} style={layout.fill}>
          Loyalty pass
        </Text>
        <Icon name="paw" color={colors.white} />
      </View>
      <Text kind="figure" color={colors.white}>
        {counted(balance, 'point')}
      </Text>
      <Text color={colors.white}>Store credit: {spellCredit(creditCents)}</Text>
      <Text kind="detail" color={colors.white}>
        {useMe().data?.email}
      </Text>
    </GradientCard>
  );
}

function Conversion({ isOpen }) {
  const convert = useConvertPoints();
  // A second try after a lost answer keeps its id, so it cannot convert twice.
  const unanswered = useRef({});
  const form = useCheckedForm(
    () => typedConversion,
    { points: '' },
    async ({ points }) => {
      unanswered.current[points] ??= randomUUID();
      await convert.call({ id: unanswered.current[points], points });
      unanswered.current = {};
    },
  );
  return (
    <Card>
      {isOpen && (
        <TextField
          form={form}
          name="points"
          label="Points to convert"
          inputMode="numeric"
          hint="100 points = 1.00 credit"
        />
      )}
      <Submit form={form} label="Convert to credit" disabled={!isOpen} />
      {!isOpen && (
        <Text kind="detail" style={layout.centred}>
          Redemption not open yet
        </Text>
      )}
    </Card>
  );
}

function LedgerEntry({ reason, delta, at }) {
  const [title, icon, tone] = REASONS[reason];
  return (
    <Card style={layout.row}>
      <IconSquare name={icon} tone={tone} />
      <Lines title={title} detail={spellMoment(at)} />
      <Text kind="section">{delta > 0 ? `+${delta}` : `−${-delta}`}</Text>
    </Card>
  );
}

export function PointsScreen() {
  const query = usePoints();
  const header = query.data && (
    <>
      <Pass {...query.data} />
      <Conversion isOpen={query.data.redemptionOpen} />
      <SectionTitle title="History" />
    </>
  );
  const empty = (
    <Panel
      icon="star-outline"
      title="No points yet"
      text="Earn them by activating a tag, walking your pet or reporting a sighting."
    />
  );
  return (
    <Screen title="Points" isTab fills>
      <List
        query={query}
        header={header}
        empty={empty}
        renderItem={(entry) => <LedgerEntry {...entry} />}
      />
    </Screen>
  );
}
