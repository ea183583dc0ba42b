import { StyleSheet, View } from 'react-native';
import { layout, radius, space, tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ label, icon, tone }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Icon name={icon} size={14} color={color} />
      <Text kind="small" color={color}>
        {label}
      </Text>
    </View>
  );
}

export const WaitingChip = () => (
  <Chip label="Waiting to send" icon="cloud-upload-outline" tone="caution" />
);

const styles = StyleSheet.create({
  chip: {
    ...layout.tightRow,
    gap: space.xs,
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
});
