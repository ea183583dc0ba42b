import { Screen } from '../components/ui';
import { Recorder } from '../components/walks/Recorder';
import { WalkHistory } from '../components/walks/WalkHistory';
import { usePet } from '../hooks/usePets';

export function WalksScreen() {
  return (
    <Screen title="Walks" isTab fills>
      <WalkHistory>
        <Recorder />
      </WalkHistory>
    </Screen>
  );
}

export function PetWalksScreen({ route }) {
  const { petId } = route.params;
  const pet = usePet(petId).data;
  return (
    <Screen title={pet ? `${pet.name}'s walks` : 'Walks'} fills>
      <WalkHistory petId={petId} />
    </Screen>
  );
}
