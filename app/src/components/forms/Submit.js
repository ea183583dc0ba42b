import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useOutbox } from '../../state/outbox';
import { AskFirst, Button, Problem } from '../ui';
import { Field } from './Field';

/** A form's last part: its problem, the progress of its photo, and its button. */
export function Submit({ form, label = 'Save', ...button }) {
  const uploaded = useOutbox((outbox) => outbox.uploaded);
  return (
    <>
      <Problem text={form.problem} />
      {form.isSubmitting && uploaded !== null && (
        <Field hint={`Uploading the photo: ${Math.round(uploaded * 100)}%`}>
          <View>
            <ProgressBar aria-label="Upload" progress={uploaded} />
          </View>
        </Field>
      )}
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} {...button} />
    </>
  );
}

/** Asks before the screen is left with unsaved changes. */
export function LeaveGuard({ form }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <AskFirst
        title="Discard your changes?"
        text="They have not been saved."
        label="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
