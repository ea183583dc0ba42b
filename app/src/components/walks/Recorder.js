import { SECOND } from '@lost-pet/common/time';
import { measureWalk } from '@lost-pet/common/walk';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import { useReportSlipped } from '../../hooks/useLost';
import { useEntrustedPets, usePets } from '../../hooks/usePets';
import { useAction } from '../../hooks/useServerData';
import { startWalk, stopWalk, useRecorder } from '../../state/walkRecorder';
import { layout } from '../../styles/theme';
import { spellDistance, spellReach, spellStopwatch } from '../../utils/format';
import { Choice } from '../forms';
import { AskingButton, Banner, Button, Card, Text } from '../ui';

const NOTICES = {
  foreground:
    'Without background location, the walk records only while the app is in the foreground. Keep it open.',
  denied: 'Location is off or not allowed, so nothing is being recorded.',
};

function Figure({ label, children }) {
  return (
    <View accessible style={styles.figure}>
      <Text kind="figure">{children}</Text>
      <Text kind="detail">{label}</Text>
    </View>
  );
}

const Stopwatch = ({ since }) => spellStopwatch(useNow(SECOND) - since);

function SlippedButton({ walk }) {
  const slipped = useReportSlipped();
  const question = {
    title: `Has ${walk.petName} slipped loose?`,
    text: 'This marks the pet as lost, and alerts the owner and the walkers and partners in your city.',
    label: 'Send alert',
  };
  return (
    <AskingButton
      icon="alert"
      label="Pet slipped loose"
      question={question}
      onConfirm={() => slipped.call(walk.petId)}
    />
  );
}

function Walking({ walk, mode, isLost }) {
  const stop = useAction(stopWalk);
  const { distanceM } = useMemo(() => measureWalk(walk.points), [walk.points]);
  return (
    <Card title={`Walking ${walk.petName}`}>
      <View style={layout.wrap}>
        <Figure label={walk.points.length ? 'Distance' : 'Waiting for GPS'}>
          {spellDistance(distanceM)}
        </Figure>
        <Figure label="Time">
          <Stopwatch since={walk.startedAt} />
        </Figure>
      </View>
      {!walk.points.length && (
        <Text kind="detail">Recording needs precise location, and works best outdoors.</Text>
      )}
      {NOTICES[mode] && <Banner text={NOTICES[mode]} />}
      <Button icon="stop" label="Stop walk" busy={stop.isPending} onPress={() => stop.run()} />
      {!isLost && <SlippedButton walk={walk} />}
    </Card>
  );
}

function Ready({ pets }) {
  const start = useAction(startWalk);
  const [chosenId, setChosenId] = useState(null);
  const pet = pets.find(({ id }) => id === chosenId) ?? pets[0];
  const options = pets.map(({ id, name }) => ({ value: id, label: name, icon: 'paw' }));
  return (
    <Card title={`Walk ${pet.name}`}>
      <Text kind="detail">A walk of 5 minutes or more earns 1 point per 100&nbsp;m.</Text>
      {pets.length > 1 && (
        <Choice label="Which pet?" options={options} value={pet.id} onChange={setChosenId} />
      )}
      <Button
        icon="play"
        label="Start walk"
        busy={start.isPending}
        onPress={() => start.run(pet)}
      />
    </Card>
  );
}

export function Recorder() {
  const { navigate } = useNavigation();
  const { walk, mode } = useRecorder();
  const pets = [...(usePets().data ?? []), ...(useEntrustedPets().data ?? [])];
  const lost = pets.filter((pet) => pet.status === 'lost');
  return (
    <>
      {lost.map(({ id, name, lostAlert }) => (
        <Banner
          key={id}
          tone="danger"
          title={`${name} is lost`}
          text={lostAlert && spellReach(lostAlert)}
          action={{ label: 'Live Map', onPress: () => navigate('LiveMap', { petId: id }) }}
        />
      ))}
      {walk ? (
        <Walking walk={walk} mode={mode} isLost={lost.some(({ id }) => id === walk.petId)} />
      ) : (
        pets.length > 0 && <Ready pets={pets} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%', alignItems: 'center' },
});
