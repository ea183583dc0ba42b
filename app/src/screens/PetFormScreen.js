import { PetForm } from '../components/pets/PetForm';
import { AskingButton, Loaded, Screen } from '../components/ui';
import { useMe } from '../hooks/useAccount';
import { usePet } from '../hooks/usePets';
import { removeRecord } from '../hooks/useServerData';

const OwnersPetForm = ({ pet }) => (
  <Loaded query={useMe()}>{(me) => <PetForm me={me} pet={pet} />}</Loaded>
);

export function AddPetScreen() {
  return (
    <Screen title="Add Pet">
      <OwnersPetForm />
    </Screen>
  );
}

const deleteQuestion = ({ name }) => ({
  title: `Delete ${name}?`,
  text: 'Its medical record, scans and walks are erased. Its tags are unlinked and retired, and can never be activated again.',
  label: 'Delete',
});

export function EditPetScreen({ route }) {
  return (
    <Screen title="Edit Pet">
      <Loaded query={usePet(route.params.petId)}>
        {(pet) => (
          <>
            <OwnersPetForm pet={pet} />
            <AskingButton
              label="Delete pet"
              question={deleteQuestion(pet)}
              onConfirm={() => removeRecord('pet', pet.id, pet.name)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
