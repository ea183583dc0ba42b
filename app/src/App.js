import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Boundary, Panel, Toasts } from './components/ui';
import { forgetAddress } from './navigation/address';
import { Navigator } from './navigation/Navigator';
import { SignInScreen } from './screens/SignInScreen';
import { savedQueriesOf } from './state/savedQueries';
import { restoreSession, useSession } from './state/session';
import { colors, HEADING_FONT, layout, paperTheme } from './styles/theme';

const Failure = ({ text, onRetry }) => (
  <Panel
    icon="alert-circle-outline"
    color={colors.red}
    title="The app could not open"
    text={text}
    action={{ label: 'Retry', onPress: onRetry }}
  />
);

/** Saved screens that no longer draw are dropped, and the app starts again at Home. Unsent work stays. */
function SignedIn({ account }) {
  const [restarts, setRestarts] = useState(0);
  const savedQueries = useMemo(() => savedQueriesOf(account), [account]);
  async function restart() {
    account.queryClient.clear();
    await Promise.all(['seen/queries', 'seen/route'].map(account.storage.remove));
    forgetAddress();
    setRestarts(restarts + 1);
  }
  const fallback = restarts > 0 && (
    <Failure text="Nothing that you saved is lost." onRetry={restart} />
  );
  return (
    <PersistQueryClientProvider client={account.queryClient} persistOptions={savedQueries}>
      <Boundary key={restarts} fallback={fallback} onFailure={() => fallback || restart()}>
        <Navigator account={account} />
      </Boundary>
    </PersistQueryClientProvider>
  );
}

function Session() {
  const account = useSession((session) => session.account);
  const [isLocked, setLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) restoreSession().catch(() => setLocked(true));
  }, [isLocked]);

  if (account) return <SignedIn key={account.token} account={account} />;
  if (account === null) return <SignInScreen />;
  return (
    isLocked && (
      <Failure
        text="Your sign-in could not be read. Unlock the phone and try again."
        onRetry={() => setLocked(false)}
      />
    )
  );
}

export function App() {
  const [hasFont, fontProblem] = useFonts({ [HEADING_FONT]: Jost_600SemiBold });
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style="dark" />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.app}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          {Boolean(hasFont || fontProblem) && <Session />}
        </KeyboardAvoidingView>
        <Toasts />
      </SafeAreaView>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.white } });
