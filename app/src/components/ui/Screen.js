import { useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useDevice';
import { colors, layout, space } from '../../styles/theme';
import { IconButton } from './Button';
import { Text } from './Text';

const SLOW_MS = 600;

function SlowSpinner() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSlow, SLOW_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <ActivityIndicator aria-label="Updating" size={18} style={styles.spinner} />;
}

const Activity = () =>
  useIsFetching({ predicate: ({ meta }) => !meta?.isFleeting }) > 0 && <SlowSpinner />;

/**
 * A header over content that scrolls, unless the content `fills` the screen and scrolls itself.
 * It returns to the top whenever `newsAtTop` changes.
 */
export function Screen({ title, isTab, fills, newsAtTop, children }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  useEffect(() => {
    if (newsAtTop) scroller.current.scrollTo({ y: 0 });
  }, [newsAtTop]);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <View style={[styles.screen, !isTab && { paddingBottom: bottom }]}>
      <View style={styles.header}>
        <View style={[layout.column, styles.bar]}>
          {!isTab && (
            <IconButton label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />
          )}
          <Text kind="heading" level={1} color={colors.olive} style={styles.title}>
            {title}
          </Text>
          <Activity />
          {isTab && !isWide && (
            <IconButton
              label="Settings"
              icon="cog-outline"
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </View>
      </View>
      {fills ? (
        children
      ) : (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          contentContainerStyle={[layout.column, styles.content]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { borderBottomWidth: 1, borderColor: colors.rule, backgroundColor: colors.white },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.s },
  title: { flex: 1, padding: space.s },
  spinner: { padding: space.s },
  content: { padding: space.m, paddingBottom: 2 * space.l, gap: space.m },
});
