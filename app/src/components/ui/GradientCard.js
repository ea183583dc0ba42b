import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export function GradientCard({ children }) {
  return (
    <LinearGradient
      colors={[colors.olive, colors.blueDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.l, gap: space.s, borderRadius: radius.card },
});
