import { EntryForm } from '../components/pets/EntryForm';
import { AskingButton, Loaded, Screen } from '../components/ui';
import { useEntries, usePet } from '../hooks/usePets';
import { oneOf, removeRecord } from '../hooks/useServerData';
import { goBack } from '../navigation/routes';

const DELETE_QUESTION = {
  title: 'Delete this entry?',
  text: 'Its label photo is deleted too.',
  label: 'Delete',
};

export function AddEntryScreen({ route }) {
  return (
    <Screen title="Add Entry">
      <Loaded query={usePet(route.params.petId)}>{(pet) => <EntryForm petId={pet.id} />}</Loaded>
    </Screen>
  );
}

export function EditEntryScreen({ route }) {
  const { petId, entryId } = route.params;
  return (
    <Screen title="Edit Entry">
      <Loaded query={oneOf(useEntries(petId), entryId)} onGone={goBack}>
        {(entry) => (
          <>
            <EntryForm petId={petId} entry={entry} />
            <AskingButton
              label="Delete entry"
              question={DELETE_QUESTION}
              onConfirm={() => removeRecord('entry', entryId, entry.title)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
