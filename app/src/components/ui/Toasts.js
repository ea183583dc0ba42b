import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { hideToast, useToast } from '../../state/toast';
import { colors, layout, sizes } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Toasts() {
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  const { key, text, isProblem } = toast;
  return (
    <View role="status" style={styles.overlay}>
      <Snackbar
        key={key}
        visible
        duration={2500 + text.length * 50}
        onDismiss={hideToast}
        style={{ backgroundColor: isProblem ? colors.red : colors.oliveDark }}
      >
        <View style={layout.tightRow}>
          <Icon
            name={isProblem ? 'alert-circle-outline' : 'check-circle-outline'}
            size={20}
            color={colors.white}
          />
          <Text kind="detail" color={colors.white} style={layout.fill}>
            {text}
          </Text>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: 68,
    width: '100%',
    maxWidth: sizes.form,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
