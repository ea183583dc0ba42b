import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';
import { Text } from '../ui';

/** One of a form's values, with `onChange` and its `problem`. */
export function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    attach: field.ref,
    problem: fieldState.error?.message,
  };
}

/** A label above a control, and a problem or else a hint beneath it. */
export function Field({ label, hint, problem, children }) {
  return (
    <View style={styles.field}>
      {label && <Text kind="label">{label}</Text>}
      {children}
      {problem ? (
        <Text kind="detail" color={colors.red} role="alert">
          {problem}
        </Text>
      ) : (
        hint && <Text kind="detail">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
