import { whatsappLink } from '@lost-pet/common/phone';
import { useState } from 'react';
import { useRenewLink } from '../../hooks/usePets';
import {
  AskingButton,
  Button,
  ButtonRow,
  Card,
  Chip,
  Dialog,
  QrCode,
  ShareButtons,
  Text,
} from '../ui';

const LINK_CHIPS = {
  not_opened: { label: 'Link not opened yet', icon: 'link-off', tone: 'caution' },
  opened: { label: 'Link opened', icon: 'link', tone: 'info' },
  email_on: { label: 'E-mail alerts on', icon: 'email-check-outline', tone: 'good' },
  email_failing: {
    label: 'E-mail is not getting through',
    icon: 'email-alert-outline',
    tone: 'danger',
  },
};

const PHASE_CHIPS = {
  before: { label: 'Cover not started', icon: 'clock-outline', tone: 'quiet' },
  during: { label: 'Covering now', icon: 'shield-check', tone: 'good' },
  after: { label: 'Cover has ended', icon: 'clock-alert-outline', tone: 'caution' },
};

const RENEW_QUESTION = {
  title: 'Make a new link?',
  text: 'The old link and its e-mail alerts stop at once. You will need to send the new one.',
  label: 'Replace link',
};

export function PrivateLink({ caretaker: { petId, name, phone, link, linkState, phase } }) {
  const renew = useRenewLink();
  const [showsCode, setShowsCode] = useState(false);
  const message = `Here is your private page for looking after my pet. Open it and turn alerts on: ${link}`;
  return (
    <Card title={`${name}'s private link`}>
      <ButtonRow>
        <Chip {...PHASE_CHIPS[phase]} />
        <Chip {...LINK_CHIPS[linkState]} />
      </ButtonRow>
      <Text kind="detail">
        {phase === 'after'
          ? 'Extend the dates, and the same link works again.'
          : 'It alerts them to every scan during the cover. They install nothing and need no account.'}
      </Text>
      <Button icon="whatsapp" label="Send by WhatsApp" url={whatsappLink(phone, message)} />
      <ButtonRow>
        <ShareButtons text={link} message={message} />
        <Button
          grows
          look="secondary"
          icon="qrcode"
          label="QR code"
          onPress={() => setShowsCode(true)}
        />
        <AskingButton
          grows
          look="secondary"
          icon="refresh"
          label="New link"
          question={RENEW_QUESTION}
          onConfirm={() => renew.call(petId)}
        />
      </ButtonRow>
      {showsCode && (
        <Dialog
          title={`Let ${name} scan this`}
          cancelLabel="Done"
          onClose={() => setShowsCode(false)}
        >
          <QrCode text={link} label="QR code of the private link" />
        </Dialog>
      )}
    </Card>
  );
}
