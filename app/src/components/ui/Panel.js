import { StyleSheet } from 'react-native';
import { layout, space } from '../../styles/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** Stands in for content: an icon, a title, one sentence and at most one button. */
export function Panel({ icon, color, title, text, action }) {
  return (
    <Card style={styles.panel}>
      <Icon name={icon} size={48} color={color} />
      <Text kind="heading" level={2} style={styles.words}>
        {title}
      </Text>
      <Text kind="detail" style={styles.words}>
        {text}
      </Text>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: space.l },
  words: { ...layout.centred, maxWidth: '100%' },
});
