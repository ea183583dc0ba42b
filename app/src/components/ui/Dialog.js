import { useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Problem } from './Banner';
import { Button, ButtonRow } from './Button';
import { Text } from './Text';

/** `confirm` holds the props of the button beside Cancel. */
export function Dialog({ title, onClose, confirm, cancelLabel = 'Cancel', children }) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.dialog}>
          <Text kind="heading" level={2} color={confirm?.look === 'danger' && colors.red}>
            {title}
          </Text>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          <ButtonRow>
            <Button grows look="secondary" label={cancelLabel} onPress={onClose} />
            {confirm && <Button grows {...confirm} />}
          </ButtonRow>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Asks before something that cannot be undone, and stays open to show a failure. */
export function AskFirst({ title, text, label, look = 'danger', onConfirm, onClose, cancelLabel }) {
  const [{ busy, problem }, setProgress] = useState({});
  async function onPress() {
    setProgress({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setProgress({ problem: error.message });
    }
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      cancelLabel={cancelLabel}
      confirm={{ look, label, busy, onPress }}
    >
      <Text>{text}</Text>
      <Problem text={problem} />
    </Dialog>
  );
}

/** A button that asks its `question` first. */
export function AskingButton({ question, onConfirm, ...button }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button look="remove" {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <AskFirst {...question} onConfirm={onConfirm} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '88%',
    padding: space.m,
    gap: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
  content: { gap: 12 },
});
