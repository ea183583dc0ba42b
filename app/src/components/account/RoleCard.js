import { HELPER_ROLES } from '@lost-pet/common/inputs';
import { useRoleRequest } from '../../hooks/useAccount';
import { Button, ButtonRow, Card, Chip, Text } from '../ui';

export function RoleCard({ me: { role, requestedRole } }) {
  const request = useRoleRequest();
  const choices = requestedRole
    ? [[null, 'Withdraw the request']]
    : HELPER_ROLES.filter((other) => other !== role).map((other) => [
        other,
        `Ask to be a ${other}`,
      ]);
  return (
    <Card title="Walker or partner">
      {role !== 'owner' && <Chip tone="good" icon="check" label={`You are a ${role}`} />}
      <Text kind="detail">
        {requestedRole
          ? `Your request to be a ${requestedRole} is waiting for the operator.`
          : 'Walkers and partner businesses can be entrusted with pets, and are alerted when one slips loose in their city.'}
      </Text>
      <ButtonRow>
        {choices.map(([wanted, label]) => (
          <Button
            key={label}
            grows
            look="secondary"
            label={label}
            busy={request.isPending}
            onPress={() => request.run(wanted)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
