import { requiredText } from '@lost-pet/common/fields';
import { MAX } from '@lost-pet/common/sizes';
import { z } from 'zod';
import { Submit, TextField } from '../components/forms';
import { Poster } from '../components/lost/Poster';
import { Search } from '../components/lost/Search';
import { Card, Loaded, Screen, Text } from '../components/ui';
import { useMe } from '../hooks/useAccount';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { useReportLost } from '../hooks/useLost';
import { usePet } from '../hooks/usePets';

const withCity = z.object({ city: requiredText(MAX.city, 'Set your city') });

function Report({ pet }) {
  const report = useReportLost();
  const homeCity = useMe().data?.city ?? '';
  const isSent = pet.lostAlert?.kind === 'lost';
  const form = useCheckedForm(
    () => withCity,
    { city: isSent ? '' : (pet.lostCity ?? homeCity) },
    ({ city }) => report.call({ petId: pet.id, city }),
  );
  return (
    <>
      {pet.status === 'lost' && <Search pet={pet} />}
      <Card title={isSent ? 'Alert another city' : `Alert your neighbours about ${pet.name}`}>
        <TextField
          form={form}
          name="city"
          label="City"
          hint="Everyone there with an account gets the alert."
        />
        <Submit
          form={form}
          look={isSent ? 'remove' : 'danger'}
          icon="bullhorn-outline"
          label={isSent ? 'Send alert' : 'Report Lost'}
        />
      </Card>
      <Poster pet={pet} title="What neighbours see">
        <Text kind="detail">They do not see your numbers, your tag or the map.</Text>
      </Poster>
    </>
  );
}

export function ReportLostScreen({ route }) {
  return (
    <Screen title="Report Lost">
      <Loaded query={usePet(route.params.petId)}>{(pet) => <Report pet={pet} />}</Loaded>
    </Screen>
  );
}
