import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { layout, sizes } from '../../styles/theme';
import { Lines } from '../ui';
import { useField } from './Field';

export function Toggle({ label, hint, value, onChange }) {
  return (
    <View style={layout.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.label}
        onPress={() => onChange(!value)}
      >
        <Lines title={label} detail={hint} />
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

export function ToggleField({ form, name, ...rest }) {
  const { value, onChange } = useField(form, name);
  return <Toggle value={value} onChange={onChange} {...rest} />;
}

const styles = StyleSheet.create({ label: { ...layout.row, flex: 1, minHeight: sizes.target } });
