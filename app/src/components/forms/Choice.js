import { StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '../../styles/theme';
import { Icon, Tap, Text } from '../ui';
import { Field, useField } from './Field';

/** One of a few `{value, label, icon}` options, all in view. */
export function Choice({ label, options, value, onChange, problem }) {
  return (
    <Field label={label} problem={problem}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tap
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              style={[styles.option, isChosen && styles.chosen]}
              onPress={() => onChange(option.value)}
            >
              <Icon name={isChosen ? 'check-circle' : option.icon} size={20} />
              <Text style={styles.label}>{option.label}</Text>
            </Tap>
          );
        })}
      </View>
    </Field>
  );
}

export function ChoiceField({ form, name, ...rest }) {
  return <Choice {...useField(form, name)} {...rest} />;
}

const styles = StyleSheet.create({
  option: {
    ...layout.tightRow,
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: 10,
    borderWidth: 2,
    borderColor: colors.rule,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.olive, backgroundColor: colors.oliveWash },
  label: { flexShrink: 1 },
});
