import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { IconButton } from '../ui';
import { Field, useField } from './Field';

export function Input({ label, multiline, ...rest }) {
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      multiline={multiline}
      numberOfLines={multiline ? 4 : 1}
      style={multiline ? styles.lines : styles.line}
      contentStyle={multiline && styles.linesContent}
      {...rest}
    />
  );
}

export function TextField({ form, name, label, hint, button, ...input }) {
  const { value, onChange, attach, problem } = useField(form, name);
  return (
    <Field label={label} hint={hint} problem={problem}>
      <View>
        <Input
          ref={attach}
          label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={input.multiline ? undefined : form.submit}
          error={Boolean(problem)}
          aria-invalid={Boolean(problem)}
          {...input}
        />
        {button && (
          <View style={styles.button}>
            <IconButton {...button} />
          </View>
        )}
      </View>
    </Field>
  );
}

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

export const EmailField = (props) => (
  <TextField
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    {...AS_TYPED}
    {...props}
  />
);

export function PasswordField(props) {
  const [isShown, setShown] = useState(false);
  const button = {
    label: isShown ? 'Hide password' : 'Show password',
    icon: isShown ? 'eye-off-outline' : 'eye-outline',
    onPress: () => setShown(!isShown),
  };
  return (
    <TextField
      name="password"
      label="Password"
      autoComplete="current-password"
      secureTextEntry={!isShown}
      contentStyle={styles.beforeButton}
      button={button}
      {...AS_TYPED}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: 48 },
  lines: { minHeight: 96 },
  linesContent: { paddingTop: 12, paddingBottom: 12 },
  beforeButton: { paddingRight: 48 },
  button: { position: 'absolute', top: 2, right: 2, zIndex: 2 },
});
