import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import icon from '../../../assets/icon.png';
import { layout, radius } from '../../styles/theme';
import { Text } from '../ui';

export function Brand() {
  return (
    <View style={layout.tightRow}>
      <View aria-hidden>
        <Image source={icon} accessibilityLabel="" style={styles.icon} />
      </View>
      <Text kind="section" style={layout.fill}>
        Lost Pet Tracking
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { width: 44, height: 44, borderRadius: radius.card } });
