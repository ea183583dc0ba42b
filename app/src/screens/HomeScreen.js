import { HOUR } from '@lost-pet/common/time';
import { AccountBanners } from '../components/account/AccountBanners';
import { PetSummary } from '../components/pets/PetSummary';
import { SetupTiles, Tile } from '../components/pets/SetupTiles';
import {
  Button,
  Card,
  Facts,
  GradientCard,
  Loaded,
  Panel,
  Screen,
  SectionTitle,
  Text,
} from '../components/ui';
import { useMe } from '../hooks/useAccount';
import { useNow } from '../hooks/useDevice';
import { usePets } from '../hooks/usePets';
import { colors } from '../styles/theme';
import { counted, spellMoment } from '../utils/format';

function summarise(pets) {
  const lost = pets.filter((pet) => pet.status === 'lost');
  const tagCount = pets.flatMap((pet) => pet.tags).length;
  if (lost.length) return `The search for ${lost.map((pet) => pet.name).join(' and ')} is on.`;
  return tagCount
    ? `Watching ${counted(tagCount, 'tag')} for you.`
    : 'One scan of a tag can bring your pet home.';
}

function Greeting({ pets }) {
  const hour = new Date(useNow(HOUR)).getHours();
  return (
    <GradientCard>
      <Text kind="title" color={colors.white}>
        Good {hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening'}
      </Text>
      <Text color={colors.white}>{summarise(pets)}</Text>
    </GradientCard>
  );
}

function LatestScan({ pets, navigate }) {
  const [pet] = pets
    .filter((each) => each.latestScan)
    .sort((a, b) => b.latestScan.at.localeCompare(a.latestScan.at));
  if (!pet) return null;
  const { id, at, lat } = pet.latestScan;
  const detail = `${spellMoment(at)} · ${lat === null ? 'location not shared' : 'see where'}`;
  return (
    <Tile
      icon="map-marker-radius-outline"
      tone="info"
      title={`Latest scan: ${pet.name}`}
      detail={detail}
      onPress={() => navigate('Scan', { scanId: id })}
    />
  );
}

function Pets({ pets, navigate }) {
  const add = { label: 'Add pet', icon: 'plus', onPress: () => navigate('AddPet') };
  if (!pets.length)
    return (
      <Panel
        icon="paw"
        title="Add your first pet"
        text="It takes a minute. Then activate its tag."
        action={add}
      />
    );
  return (
    <>
      <SectionTitle title="Your pets">
        <Button look="text" {...add} />
      </SectionTitle>
      {pets.map((pet) => (
        <Card key={pet.id} testID="pet-card" onPress={() => navigate('Pet', { petId: pet.id })}>
          <PetSummary pet={pet} />
          <Facts
            facts={[
              ['qrcode', pet.tags.length ? 'Tag active' : 'No tag yet'],
              [
                'clock-outline',
                pet.latestScan ? `Last scan: ${spellMoment(pet.latestScan.at)}` : 'No scans',
              ],
            ]}
          />
        </Card>
      ))}
    </>
  );
}

export function HomeScreen({ navigation: { navigate } }) {
  const me = useMe().data;
  return (
    <Screen title="Home" isTab>
      <Loaded query={usePets()}>
        {(pets) => (
          <>
            <Greeting pets={pets} />
            <LatestScan pets={pets} navigate={navigate} />
            {!pets.length && <Pets pets={pets} navigate={navigate} />}
            {me && <SetupTiles me={me} pets={pets} />}
            {me && <AccountBanners me={me} />}
            {pets.length > 0 && <Pets pets={pets} navigate={navigate} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
