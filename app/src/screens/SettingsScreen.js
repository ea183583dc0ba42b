import { Switch } from 'react-native-paper';
import { ConfirmBanner } from '../components/account/AccountBanners';
import { Leaving } from '../components/account/Leaving';
import { ProfileForm } from '../components/account/ProfileForm';
import { RoleCard } from '../components/account/RoleCard';
import { Loaded, Row, RowGroup, Screen } from '../components/ui';
import { saveProfile, useMe, useServerSetup } from '../hooks/useAccount';
import { useNotificationPermission } from '../hooks/useAlerts';
import { showProblem } from '../state/toast';

function AlertSettings({ me }) {
  const { permission, ask } = useNotificationPermission();
  const isAllowed = permission === 'granted';
  const mailNote =
    useServerSetup().data?.sendsMail === false
      ? 'This server sends no e-mail.'
      : 'They reach you when the app is closed.';
  return (
    <RowGroup title="Alerts">
      <Row
        icon="bell-outline"
        title="Notifications"
        detail={isAllowed ? 'Allowed on this device.' : 'Not allowed. Tap to turn them on.'}
        onPress={isAllowed ? undefined : () => ask()}
      />
      <Row
        icon="at"
        title={me.email}
        detail={me.emailVerified ? 'Confirmed' : 'Not confirmed yet'}
      />
      <Row icon="email-outline" title="E-mail alerts" detail={mailNote}>
        <Switch
          aria-label="E-mail alerts"
          value={me.emailAlerts}
          onValueChange={(emailAlerts) => saveProfile({ emailAlerts }).catch(showProblem)}
        />
      </Row>
    </RowGroup>
  );
}

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Loaded query={useMe()}>
        {(me) => (
          <>
            <ConfirmBanner me={me} />
            <ProfileForm me={me} />
            <AlertSettings me={me} />
            <RoleCard me={me} />
          </>
        )}
      </Loaded>
      <Leaving />
    </Screen>
  );
}
