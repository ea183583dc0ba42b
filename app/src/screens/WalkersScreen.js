import { emailInput } from '@lost-pet/common/inputs';
import { EmailField, Submit } from '../components/forms';
import { Button, Card, Loaded, Row, RowGroup, Screen, Text } from '../components/ui';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { useEntrust, useWalkers, useWithdrawTrust } from '../hooks/usePets';
import { capitalised } from '../utils/format';

export function WalkersScreen({ route }) {
  const { petId } = route.params;
  const [entrust, withdraw] = [useEntrust(), useWithdrawTrust()];
  const form = useCheckedForm(
    () => emailInput,
    { email: '' },
    ({ email }) => entrust.call({ petId, email }),
  );
  const rowOf = ({ id, email, role }) => (
    <Row key={id} title={email} detail={capitalised(role)}>
      <Button
        look="remove"
        label="Withdraw"
        aria-label={`Withdraw ${email}`}
        onPress={() => withdraw.run({ petId, walkerId: id })}
      />
    </Row>
  );
  return (
    <Screen title="Entrusted walkers">
      <Card>
        <Text kind="detail">
          A walker or partner can record walks with this pet, report that it slipped loose, and see
          its map while it is lost.
        </Text>
        <EmailField form={form} label="Their e-mail" autoComplete="off" />
        <Submit form={form} label="Entrust" />
      </Card>
      <Loaded query={useWalkers(petId)}>
        {(walkers) =>
          walkers.length > 0 && <RowGroup title="Entrusted to">{walkers.map(rowOf)}</RowGroup>
        }
      </Loaded>
    </Screen>
  );
}
