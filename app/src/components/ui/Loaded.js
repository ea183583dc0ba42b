import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { goHome } from '../../navigation/routes';
import { colors, space } from '../../styles/theme';
import { Panel } from './Panel';

export const Spinner = () => <ActivityIndicator aria-label="Loading" style={styles.spinner} />;

/** Shows a query's data, even stale, or why there is none. It leaves a screen whose subject is gone. */
export function Loaded({ query, onGone = goHome, children }) {
  const navigation = useNavigation();
  const isGone = query.isGone || query.error?.status === 404;
  const mustLeave = useIsFocused() && isGone;
  useEffect(() => {
    if (mustLeave) onGone(navigation);
  }, [mustLeave, onGone, navigation]);

  if (isGone) return null;
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused || query.error?.isUnreachable) {
    return (
      <Panel
        icon="cloud-off-outline"
        title="Needs a connection"
        text="This will load when you are back online."
      />
    );
  }
  if (!query.error) return <Spinner />;
  const retry = { label: 'Retry', busy: query.isFetching, onPress: () => query.refetch() };
  return (
    <Panel
      icon="alert-circle-outline"
      color={colors.red}
      title="This did not load"
      text={query.error.message}
      action={retry}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.l } });
