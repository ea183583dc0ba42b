import { HOUR } from '@lost-pet/common/time';
import { useNavigation } from '@react-navigation/native';
import { saveProfile, useMe, useResendConfirmation } from '../../hooks/useAccount';
import { useMailState, useNotificationPermission, useTestAlert } from '../../hooks/useAlerts';
import { useNow } from '../../hooks/useDevice';
import { useCaretaker } from '../../hooks/usePets';
import { showProblem } from '../../state/toast';
import { colors } from '../../styles/theme';
import { protectionChecks } from '../../utils/protection';
import { Button, Row, RowGroup } from '../ui';

export function Protection({ pet }) {
  const navigation = useNavigation();
  const { permission, ask } = useNotificationPermission();
  const [resend, test] = [useResendConfirmation(), useTestAlert()];
  const facts = {
    pet,
    permission,
    me: useMe().data,
    mailState: useMailState(),
    caretaker: useCaretaker(pet.id).data,
    now: useNow(HOUR),
  };
  if (!facts.me || !permission) return null;

  const fixesInPlace = {
    notify: ask,
    resend: resend.run,
    mailOn: () => saveProfile({ emailAlerts: true }).catch(showProblem),
  };
  const apply = (fix) =>
    fixesInPlace[fix] ? fixesInPlace[fix]() : navigation.navigate(fix, { petId: pet.id });
  const testButton = (
    <Button
      look="secondary"
      icon="bell-ring-outline"
      label="Send a test alert"
      busy={test.isPending}
      onPress={() => test.run(pet.id)}
    />
  );
  return (
    <RowGroup title="Is my pet protected?" footer={testButton}>
      {protectionChecks(facts).map(({ isOk, title, detail, fix }) => (
        <Row
          key={title}
          icon={isOk ? 'check-circle' : 'alert-circle'}
          color={isOk ? colors.green : colors.amber}
          title={title}
          detail={detail}
          onPress={fix && (() => apply(fix))}
        />
      ))}
    </RowGroup>
  );
}
