import { StyleSheet, View } from 'react-native';
import { layout, radius, space, tones } from '../../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` holds the props of its one button. */
export function Banner({ title, text, icon = 'alert-outline', tone = 'caution', action, role }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View role={role} style={[styles.banner, { backgroundColor, borderColor: color }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={layout.lines}>
        {title && (
          <Text kind="name" color={color}>
            {title}
          </Text>
        )}
        {text && (
          <Text kind="detail" color={color}>
            {text}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <Button look="text" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

export const Problem = ({ text }) =>
  text && <Banner role="alert" tone="danger" icon="alert-circle-outline" text={text} />;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderLeftWidth: 4,
    borderRadius: radius.control,
  },
  action: {
    alignItems: 'flex-start',
    marginLeft: -5,
    marginBottom: -space.s,
    marginTop: -space.xs,
  },
});
