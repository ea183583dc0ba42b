import { CaretakerForm } from '../components/caretaker/CaretakerForm';
import { PrivateLink } from '../components/caretaker/PrivateLink';
import { AskingButton, Banner, Button, Card, Loaded, Screen, Text } from '../components/ui';
import { useMe } from '../hooks/useAccount';
import { useApplyCaretaker, useCaretaker, usePets } from '../hooks/usePets';
import { removeRecord } from '../hooks/useServerData';

const CLEAR_QUESTION = {
  title: 'Clear the caretaker?',
  text: "They leave this pet's page and get no more of its alerts.",
  label: 'Clear caretaker',
};

function OtherPets({ caretaker: { petId, petIds, name } }) {
  const apply = useApplyCaretaker();
  const others = usePets().data.filter(({ id }) => !petIds.includes(id));
  if (!others.length) return null;
  return (
    <Card>
      <Text kind="detail">
        {name} can also cover {others.map((pet) => pet.name).join(', ')}, with the same dates and
        link.
        {others.some((pet) => pet.hasCaretaker) && ' This replaces their own caretaker.'}
      </Text>
      <Button
        look="secondary"
        icon="paw"
        label="Apply to my other pets"
        busy={apply.isPending}
        onPress={() => apply.run(petId)}
      />
    </Card>
  );
}

function Standing({ caretaker }) {
  if (!caretaker) {
    return (
      <Banner
        tone="info"
        icon="account-heart-outline"
        text="While you travel, finders see a backup contact, who is alerted to every scan. They never see the dates."
      />
    );
  }
  if (caretaker.isWaiting)
    return (
      <Banner
        icon="cloud-upload-outline"
        title="Waiting to send"
        text="The private link appears once the server has this caretaker."
      />
    );
  return (
    <>
      <PrivateLink caretaker={caretaker} />
      <OtherPets caretaker={caretaker} />
    </>
  );
}

export function CaretakerScreen({ route }) {
  const { petId } = route.params;
  const [account, query] = [useMe(), useCaretaker(petId)];
  return (
    <Screen title="Caretaker" newsAtTop={query.data?.link}>
      <Loaded query={query}>
        {(caretaker) => (
          <>
            <Standing caretaker={caretaker} />
            <Loaded query={account}>
              {(me) => <CaretakerForm me={me} petId={petId} caretaker={caretaker} />}
            </Loaded>
            {caretaker && (
              <AskingButton
                label="Clear"
                question={CLEAR_QUESTION}
                onConfirm={() => removeRecord('caretaker', petId, caretaker.name)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
