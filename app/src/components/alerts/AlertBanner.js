import { StyleSheet, View } from 'react-native';
import { alertRoute } from '../../navigation/routes';
import { dismissBanner, useBanners } from '../../state/alertFeed';
import { colors, layout, space } from '../../styles/theme';
import { Icon, IconButton, Tap, Text } from '../ui';

export function openAlert(navigation, alert) {
  dismissBanner(alert.id);
  navigation.navigate(...alertRoute(alert));
}

/** The newest alert, above every screen until it is opened or dismissed. */
export function AlertBanner({ navigation }) {
  const alert = useBanners(({ banners }) => banners.at(-1));
  if (!alert) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Tap style={styles.news} onPress={() => openAlert(navigation, alert)}>
        <Icon name="bell-ring" color={colors.white} />
        <View style={layout.lines}>
          <Text kind="name" color={colors.white}>
            {alert.title}
          </Text>
          <Text kind="detail" color={colors.white} numberOfLines={2}>
            {alert.body}
          </Text>
        </View>
      </Tap>
      <IconButton
        label="Dismiss"
        icon="close"
        color={colors.white}
        onPress={() => dismissBanner(alert.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...layout.tightRow, paddingRight: space.s, backgroundColor: colors.blueDark },
  news: { ...layout.row, flex: 1, paddingLeft: space.m, paddingVertical: 12 },
});
