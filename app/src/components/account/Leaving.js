import { signInInput } from '@lost-pet/common/inputs';
import { useState } from 'react';
import { deleteAccount, signOut } from '../../hooks/useAccount';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useOutbox } from '../../state/outbox';
import { useRecorder } from '../../state/walkRecorder';
import { colors } from '../../styles/theme';
import { counted } from '../../utils/format';
import { PasswordField } from '../forms';
import { AskFirst, Dialog, Problem, Row, RowGroup, Text } from '../ui';

const CONSEQUENCES = [
  'Your pets, their photos, medical records and scans are erased.',
  'Your tags are retired and can never be used again.',
  'Your walks, points and credit are erased.',
  "Sightings that you reported of other people's pets become anonymous.",
];

function DeleteDialog({ onClose }) {
  const form = useCheckedForm(
    () => signInInput.pick({ password: true }),
    { password: '' },
    deleteAccount,
  );
  const confirm = {
    look: 'danger',
    label: 'Delete',
    busy: form.isSubmitting,
    onPress: form.submit,
  };
  return (
    <Dialog title="Delete your account?" confirm={confirm} onClose={onClose}>
      {CONSEQUENCES.map((consequence) => (
        <Text key={consequence}>{consequence}</Text>
      ))}
      <PasswordField form={form} />
      <Problem text={form.problem} />
    </Dialog>
  );
}

export function Leaving() {
  const [asking, setAsking] = useState(null);
  const editCount = useOutbox(({ edits }) => edits.length);
  const isWalking = useRecorder(({ walk }) => Boolean(walk));
  const unsent = [
    editCount && counted(editCount, 'unsent change'),
    isWalking && 'the walk in progress',
  ]
    .filter(Boolean)
    .join(' and ');
  const onClose = () => setAsking(null);
  return (
    <>
      <RowGroup title="Account">
        <Row
          icon="logout"
          title="Sign out"
          detail="This device gets no more alerts."
          onPress={unsent ? () => setAsking('signOut') : signOut}
        />
        <Row
          icon="delete-outline"
          color={colors.red}
          title="Delete account"
          detail="Erases your data and retires your tags."
          onPress={() => setAsking('delete')}
        />
      </RowGroup>
      {asking === 'signOut' && (
        <AskFirst
          title="Sign out now?"
          text={`You will lose ${unsent}.`}
          label="Sign out"
          onConfirm={signOut}
          onClose={onClose}
        />
      )}
      {asking === 'delete' && <DeleteDialog onClose={onClose} />}
    </>
  );
}
