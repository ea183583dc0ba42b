import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, layout, radius, space } from '../../styles/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const filled = (ground, color = colors.white) => ({
  color,
  backgroundColor: ground,
  borderColor: ground,
});
const outlined = (color) => ({ color, backgroundColor: colors.white, borderColor: color });

const LOOKS = {
  primary: filled(colors.olive),
  secondary: outlined(colors.olive),
  danger: filled(colors.red),
  remove: outlined(colors.red),
  text: { ...filled('transparent', colors.blueDark), paddingHorizontal: space.xs },
  disabled: filled(colors.stoneTint, colors.faint),
};

export function Button({
  label,
  icon,
  look = 'primary',
  busy = false,
  disabled = false,
  grows,
  ...rest
}) {
  const { color, ...box } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, box, grows && styles.grows]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text kind="name" color={color} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({ label, icon, color, ...rest }) {
  return (
    <Tap aria-label={label} style={styles.iconButton} {...rest}>
      <Icon name={icon} color={color} />
    </Tap>
  );
}

/** Buttons side by side, which wrap when their labels need the room. */
export function ButtonRow({ children }) {
  return <View style={layout.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    ...layout.tightRow,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  grows: { flexGrow: 1, minWidth: '40%' },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
