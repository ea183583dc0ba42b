import { sightingInput } from '@lost-pet/common/inputs';
import { LeaveGuard, Submit, TextField } from '../components/forms';
import { Poster } from '../components/lost/Poster';
import { Search } from '../components/lost/Search';
import { Button, Card, Facts, Loaded, Panel, Screen } from '../components/ui';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { reportSighting, useLostAlert } from '../hooks/useLost';
import { usePet } from '../hooks/usePets';
import { spellMoment, spellReach } from '../utils/format';

const CLOSED = {
  found: { icon: 'home-heart', title: 'Found', text: 'This pet is home. Thank you for looking.' },
  withdrawn: {
    icon: 'bell-off-outline',
    title: 'Alert closed',
    text: 'No more sightings are needed.',
  },
};

function SightingForm({ pet }) {
  const form = useCheckedForm(
    () => sightingInput.pick({ note: true }),
    { note: '' },
    ({ note }) => reportSighting(pet, note),
  );
  return (
    <Card title={`Have you seen ${pet.name}?`}>
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        hint="The owner gets it with your current location, but not who you are."
      />
      <Submit form={form} icon="binoculars" label="Report Sighting" />
      <LeaveGuard form={form} />
    </Card>
  );
}

function OpenAlert({ alert, navigate }) {
  const { pet, petId } = alert;
  const ownPet = usePet(petId).data;
  const facts = [
    alert.city && ['map-marker-outline', alert.city],
    ['clock-outline', spellMoment(alert.sentAt)],
    !ownPet && alert.reachedCount !== null && ['account-group-outline', spellReach(alert)],
  ];
  return (
    <>
      {ownPet?.status === 'lost' && <Search pet={ownPet} />}
      {ownPet && alert.kind === 'slipped' && (
        <Button
          look="danger"
          icon="bullhorn-outline"
          label="Report Lost"
          onPress={() => navigate('ReportLost', { petId })}
        />
      )}
      <Poster pet={pet}>
        <Facts facts={facts} />
      </Poster>
      <SightingForm pet={pet} />
      {!ownPet && alert.canSeeRoute && (
        <Button
          look="secondary"
          icon="map-marker-path"
          label="Live Map"
          onPress={() => navigate('LiveMap', { petId })}
        />
      )}
    </>
  );
}

export function LostPetScreen({ route, navigation }) {
  return (
    <Screen title="Lost pet">
      <Loaded query={useLostAlert(route.params.alertId)}>
        {(alert) =>
          alert.pet ? (
            <OpenAlert alert={alert} navigate={navigation.navigate} />
          ) : (
            <Panel {...CLOSED[alert.outcome]} />
          )
        }
      </Loaded>
    </Screen>
  );
}
