import { NO_MAIL_SERVER, useResendConfirmation, useServerSetup } from '../../hooks/useAccount';
import { useNotificationPermission } from '../../hooks/useAlerts';
import { Banner } from '../ui';

export function ConfirmBanner({ me }) {
  const resend = useResendConfirmation();
  const setup = useServerSetup().data;
  if (me.emailVerified || !setup) return null;
  return (
    <Banner
      tone="info"
      icon="email-outline"
      title="Confirm your e-mail"
      text={
        setup.sendsMail
          ? `Open the link sent to ${me.email}, so that scans reach you when the app is closed.`
          : NO_MAIL_SERVER
      }
      action={{ label: 'Resend confirmation', busy: resend.isPending, onPress: () => resend.run() }}
    />
  );
}

export function AccountBanners({ me }) {
  const { permission, ask } = useNotificationPermission();
  return (
    <>
      {permission === 'denied' && (
        <Banner
          icon="bell-off-outline"
          title="Notifications are off"
          text="Scan alerts will not arrive on this device unless you are looking at the app."
          action={{ label: 'Turn them on', onPress: () => ask() }}
        />
      )}
      <ConfirmBanner me={me} />
      {me.suspended && (
        <Banner
          tone="danger"
          title="This account is suspended"
          text="It cannot send lost alerts or sightings. Your tags still work."
        />
      )}
    </>
  );
}
