import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useServerData';
import { useOutbox } from '../../state/outbox';
import { layout, space, tones } from '../../styles/theme';
import { counted } from '../../utils/format';
import { Icon, Tap, Text } from '../ui';

function describe(edits, isOnline) {
  const refused = edits.filter((edit) => edit.problem).length;
  if (refused)
    return {
      tone: 'danger',
      icon: 'alert-circle-outline',
      text: `${counted(refused, 'change')} could not be saved`,
    };
  if (isOnline) return null;
  const detail = edits.length
    ? `${counted(edits.length, 'change')} waiting to send.`
    : 'Showing what was last loaded.';
  return { tone: 'caution', icon: 'cloud-off-outline', text: `Offline. ${detail}` };
}

export function ConnectionStrip({ navigation }) {
  const strip = describe(
    useOutbox((outbox) => outbox.edits),
    useIsOnline(),
  );
  if (!strip) return null;
  const { color, backgroundColor } = tones[strip.tone];
  return (
    <Tap
      aria-live="polite"
      style={[styles.strip, { backgroundColor }]}
      onPress={() => navigation.navigate('Unsent')}
    >
      <Icon name={strip.icon} size={20} color={color} />
      <Text kind="detail" color={color} style={layout.fill}>
        {strip.text}
      </Text>
      <Icon name="chevron-right" size={20} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  strip: { ...layout.tightRow, paddingHorizontal: space.m, paddingVertical: space.s },
});
