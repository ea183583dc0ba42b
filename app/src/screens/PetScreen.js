import { spellTagCode } from '@lost-pet/common/tagCode';
import { Search } from '../components/lost/Search';
import { PetSummary } from '../components/pets/PetSummary';
import { Protection } from '../components/pets/Protection';
import { Button, ButtonRow, Card, Loaded, Row, RowGroup, Screen, Text } from '../components/ui';
import { useEntries, usePet } from '../hooks/usePets';
import { spellMoment } from '../utils/format';

function PetDetail({ pet, open }) {
  const entries = useEntries(pet.id).data;
  return (
    <>
      <Card>
        <PetSummary pet={pet} side={96} />
        {Boolean(pet.message) && <Text>{pet.message}</Text>}
        <ButtonRow>
          <Button
            grows
            look="secondary"
            icon="pencil-outline"
            label="Edit"
            onPress={open('EditPet')}
          />
          <Button
            grows
            look={pet.lostAlert?.kind === 'lost' ? 'remove' : 'danger'}
            icon="bullhorn-outline"
            label={pet.lostAlert?.kind === 'lost' ? 'Alert another city' : 'Report Lost'}
            onPress={open('ReportLost')}
          />
        </ButtonRow>
      </Card>
      {pet.status === 'lost' && <Search pet={pet} />}
      <RowGroup>
        <Row
          icon="history"
          title="Scan History"
          detail={pet.latestScan ? `Last: ${spellMoment(pet.latestScan.at)}` : 'No scans yet'}
          onPress={open('ScanHistory')}
        />
        <Row
          icon="medical-bag"
          title="Medical Record"
          detail={
            entries?.length
              ? entries
                  .slice(0, 3)
                  .map((entry) => entry.title)
                  .join(', ')
              : 'Allergies, medications, vaccines, vet'
          }
          onPress={open('Medical')}
        />
        <Row
          icon="account-heart-outline"
          title="Caretaker"
          detail="A backup contact while you travel"
          onPress={open('Caretaker')}
        />
        <Row icon="walk" title="Walks" onPress={open('PetWalks')} />
        <Row icon="account-key-outline" title="Entrusted walkers" onPress={open('Walkers')} />
      </RowGroup>
      <Protection pet={pet} />
      <RowGroup title="Tags">
        {pet.tags.map(({ code }) => (
          <Row
            key={code}
            icon="qrcode"
            title={spellTagCode(code)}
            detail="Active"
            onPress={open('Tag', { code })}
          />
        ))}
        <Row
          icon="qrcode-plus"
          title="Activate Tag"
          detail={pet.tags.length ? 'Add a second or replacement tag' : 'No tag yet'}
          onPress={open('ActivateTag')}
        />
        <Row icon="eye-outline" title="See what a finder sees" onPress={open('Preview')} />
      </RowGroup>
    </>
  );
}

export function PetScreen({ route, navigation }) {
  const { petId } = route.params;
  const query = usePet(petId);
  const open = (screen, params) => () => navigation.navigate(screen, { petId, ...params });
  return (
    <Screen title={query.data?.name ?? 'Pet'}>
      <Loaded query={query}>{(pet) => <PetDetail pet={pet} open={open} />}</Loaded>
    </Screen>
  );
}
