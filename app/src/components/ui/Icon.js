import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../../styles/theme';

export function Icon({ name, size = 24, color = colors.olive }) {
  return <Glyph aria-hidden name={name} size={size} color={color} />;
}

export function IconSquare({ name, tone = 'good' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.square, { backgroundColor }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 48,
    height: 48,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
