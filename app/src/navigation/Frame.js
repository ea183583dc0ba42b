import { StyleSheet, View } from 'react-native';
import { ConnectionStrip } from '../components/account/ConnectionStrip';
import { AlertBanner } from '../components/alerts/AlertBanner';
import { useMe, useServerSetup } from '../hooks/useAccount';
import { useIsWide } from '../hooks/useDevice';
import { useEntrustedPets, usePets } from '../hooks/usePets';
import { colors, layout } from '../styles/theme';
import { Sidebar } from './Menus';

/** What surrounds every signed-in screen. */
export function Frame({ state, navigation, children }) {
  // Always loaded, so that forms and walks can start with no connection.
  useMe();
  usePets();
  useEntrustedPets();
  useServerSetup();
  return (
    <View style={styles.frame}>
      {useIsWide() && <Sidebar state={state} navigation={navigation} />}
      <View role="main" aria-label="Lost Pet Tracking" style={layout.fill}>
        <AlertBanner navigation={navigation} />
        <ConnectionStrip navigation={navigation} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
});
