import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand } from '../components/account/Brand';
import { Icon, Tap, Text } from '../components/ui';
import { useUnreadCount } from '../hooks/useAlerts';
import { colors, layout, radius, shadow, space } from '../styles/theme';
import { activeTab } from './lastRoute';
import { tabRoute, TABS } from './routes';

function useTabItems() {
  const unread = useUnreadCount();
  return Object.entries(TABS).map(([name, { icon }]) => {
    const badge = name === 'Alerts' && unread > 0 && (unread > 99 ? '99+' : String(unread));
    return {
      name,
      icon,
      badge,
      label: badge ? `${name}, ${badge} unread` : name,
      route: tabRoute(name),
    };
  });
}

export function BottomBar({ state, navigation }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {useTabItems().map(({ name, icon, badge, label }) => {
        const isActive = state.routes[state.index].name === name;
        return (
          <Tap
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.pill, isActive && styles.active]}>
              <Icon name={icon} color={isActive ? colors.olive : colors.white} />
              {badge && (
                <Badge size={18} style={styles.corner}>
                  {badge}
                </Badge>
              )}
            </View>
            <Text kind="small" color={colors.white} maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const SETTINGS_ITEM = {
  name: 'Settings',
  label: 'Settings',
  icon: 'cog-outline',
  route: ['Settings'],
};

export function Sidebar({ state, navigation }) {
  const current = state.routes.at(-1).name === 'Settings' ? 'Settings' : activeTab(state);
  return (
    <View role="navigation" aria-label="Sections" style={styles.sidebar}>
      <Brand />
      <View role="tablist" aria-orientation="vertical" style={layout.tightStack}>
        {[...useTabItems(), SETTINGS_ITEM].map(({ name, icon, badge, label, route }) => (
          <Tap
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={name === current}
            style={[styles.item, name === current && styles.active]}
            onPress={() => navigation.navigate(...route)}
          >
            <Icon name={icon} />
            <Text kind={name === current ? 'name' : 'body'} style={layout.fill}>
              {name}
            </Text>
            {badge && <Badge style={styles.inline}>{badge}</Badge>}
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.olive },
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  pill: { paddingHorizontal: space.m, paddingVertical: 3, borderRadius: radius.chip },
  active: { backgroundColor: colors.greenTint },
  corner: { position: 'absolute', top: -2, right: space.xs, fontSize: 11, fontWeight: '600' },
  sidebar: {
    ...shadow,
    zIndex: 1,
    width: 250,
    padding: space.m,
    paddingTop: space.l,
    gap: space.l,
    borderTopRightRadius: 24,
    borderBottomRightRadius: 24,
    backgroundColor: colors.white,
  },
  item: { ...layout.row, padding: 12, borderRadius: radius.control },
  inline: { alignSelf: 'center', fontSize: 12, fontWeight: '600' },
});
