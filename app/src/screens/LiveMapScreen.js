import { MarkFound } from '../components/lost/Search';
import { MapAndList } from '../components/map/MapAndList';
import { Panel, Screen } from '../components/ui';
import { usePetRoute } from '../hooks/useLost';
import { usePet } from '../hooks/usePets';

export function LiveMapScreen({ route }) {
  const query = usePetRoute(route.params.petId);
  // An entrusted walker sees the map too, but the pet is not among their own.
  const ownPet = usePet(route.params.petId).data;
  const empty =
    ownPet?.status === 'safe' ? (
      <Panel
        icon="home-heart"
        title={`${ownPet.name} is safe`}
        text="There is no search under way."
      />
    ) : (
      <Panel
        icon="binoculars"
        title="No sightings yet"
        text="This map updates by itself as they come in."
      />
    );
  return (
    <Screen title="Live Map" fills>
      <MapAndList
        query={query}
        events={query.data}
        isRoute
        opensScans={Boolean(ownPet)}
        header={ownPet?.status === 'lost' && <MarkFound pet={ownPet} />}
        empty={empty}
        emptyText="Scans and sightings of a lost pet join into a route here."
      />
    </Screen>
  );
}
