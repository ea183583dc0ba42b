import { useNavigation } from '@react-navigation/native';
import { useMarkFound } from '../../hooks/useLost';
import { spellMoment, spellReach } from '../../utils/format';
import { AskingButton, Banner, Button, ButtonRow, Card } from '../ui';

export function MarkFound({ pet, ...button }) {
  const navigation = useNavigation();
  const found = useMarkFound();
  const question = {
    title: `Is ${pet.name} home?`,
    text: 'This closes the alert, and neighbours see that the search is over.',
    label: 'Yes, found',
    look: 'primary',
  };
  async function markFound() {
    await found.call(pet.id);
    navigation.popTo('Pet', { petId: pet.id });
  }
  return (
    <AskingButton
      look="secondary"
      icon="home-heart"
      label="Mark Found"
      question={question}
      onConfirm={markFound}
      {...button}
    />
  );
}

/** The state of the search for the owner's lost pet. */
export function Search({ pet }) {
  const navigation = useNavigation();
  const since = `Lost since: ${spellMoment(pet.lostAt)}${pet.lostCity ? `, in ${pet.lostCity}` : ''}`;
  return (
    <Card>
      <Banner
        role="status"
        tone="danger"
        icon="bullhorn-outline"
        title={pet.lostAlert && spellReach(pet.lostAlert)}
        text={since}
      />
      <ButtonRow>
        <Button
          grows
          icon="map-marker-path"
          label="Live Map"
          onPress={() => navigation.navigate('LiveMap', { petId: pet.id })}
        />
        <MarkFound grows pet={pet} />
      </ButtonRow>
    </Card>
  );
}
