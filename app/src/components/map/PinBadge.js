import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';
import { Text } from '../ui';

export const PIN_SIDE = 30;

export const pinColor = ({ isSelected }) => (isSelected ? colors.ink : colors.olive);

export function PinBadge({ label, isSelected }) {
  return (
    <View style={[styles.badge, { backgroundColor: pinColor({ isSelected }) }]}>
      <Text kind="small" color={colors.white} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: PIN_SIDE,
    height: PIN_SIDE,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: PIN_SIDE / 2,
  },
});
