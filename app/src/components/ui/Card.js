import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export function Card({ title, style, children, ...rest }) {
  const Box = rest.onPress ? Tap : View;
  return (
    <Box style={[styles.card, style]} {...rest}>
      {title && <SectionTitle title={title} />}
      {children}
    </Box>
  );
}

export function SectionTitle({ title, children }) {
  return (
    <View style={layout.tightRow}>
      <Text kind="section" level={2} style={layout.fill}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A card of rows with a rule between them. */
export function RowGroup({ title, footer, children }) {
  return (
    <Card title={title}>
      <View style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
      </View>
      {footer}
    </Card>
  );
}

/** An icon, a title over a detail, and at the right its children, or an arrow if it can be pressed. */
export function Row({ icon, color, title, detail, children, ...rest }) {
  const Box = rest.onPress ? Tap : View;
  return (
    <Box style={styles.row} {...rest}>
      {icon && <Icon name={icon} color={color} />}
      <Lines title={title} detail={detail} />
      {children ?? (rest.onPress && <Icon name="chevron-right" />)}
    </Box>
  );
}

export function Lines({ title, detail, kind = 'label', children }) {
  return (
    <View style={layout.lines}>
      <Text kind={kind}>{title}</Text>
      {Boolean(detail) && <Text kind="detail">{detail}</Text>}
      {children}
    </View>
  );
}

/** The foot of a card: `[icon, text]` pairs under a rule. */
export function Facts({ facts, children }) {
  return (
    <View style={[layout.wrap, styles.ruled, styles.facts]}>
      {children}
      {facts.filter(Boolean).map(([icon, text]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={18} color={colors.sage} />
          <Text kind="detail" style={styles.factText}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, gap: 12, borderRadius: radius.card, backgroundColor: colors.white },
  rows: { marginVertical: -space.s },
  row: { ...layout.row, paddingVertical: 12 },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
  facts: { paddingTop: 12, columnGap: space.m },
  fact: { ...layout.tightRow, gap: 6, maxWidth: '100%' },
  factText: { flexShrink: 1 },
});
