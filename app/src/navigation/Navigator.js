import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { enableScreens } from 'react-native-screens';
import { openAlert } from '../components/alerts/AlertBanner';
import { useIsWide } from '../hooks/useDevice';
import { useStayInTouch } from '../hooks/useStayInTouch';
import { SCREENS } from '../screens';
import { resumeTracking } from '../state/walkRecorder';
import { layout } from '../styles/theme';
import { onNotificationTap } from '../utils/notifications';
import { linking } from './address';
import { Frame } from './Frame';
import { rememberRoute, routeToResume } from './lastRoute';
import { BottomBar } from './Menus';
import { PATHS, TABS } from './routes';

// Off by default on the web, where the keyboard would then reach screens that are not in front.
enableScreens();

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

const DOCUMENT_TITLE = {
  formatter: (options) => [options?.title, 'Lost Pet Tracking'].filter(Boolean).join(' · '),
};

// Another pet or scan is another screen, so nothing typed carries over.
const subjectOf = ({ params }) => Object.values(params ?? {}).join();

function Tabs() {
  const isWide = useIsWide();
  const queryClient = useQueryClient();
  // Tabs stay mounted, so coming back to one would otherwise show what it had.
  const focus = () => queryClient.invalidateQueries({}, { cancelRefetch: false });
  return (
    <Tab.Navigator
      screenListeners={{ focus }}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWide && <BottomBar {...props} />}
    >
      {Object.keys(TABS).map((name) => (
        <Tab.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator({ account }) {
  const navigation = useNavigationContainerRef();
  const [start, setStart] = useState(null);
  const [isReady, setReady] = useState(false);
  useStayInTouch(account);

  useEffect(() => {
    routeToResume(account)
      .then((initialState) => setStart({ initialState }))
      .then(resumeTracking);
  }, [account]);

  useEffect(() => {
    if (!isReady) return undefined;
    return onNotificationTap((alert) => {
      if (alert.userId === account.userId) openAlert(navigation, alert);
    });
  }, [isReady, account, navigation]);

  const remember = () => rememberRoute(account, navigation.getRootState());
  function onReady() {
    setReady(true);
    remember();
  }

  if (useIsRestoring() || !start) return null;
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
      onStateChange={remember}
      {...start}
    >
      <Stack.Navigator
        layout={(props) => <Frame {...props} />}
        screenOptions={{ headerShown: false, cardStyle: layout.fill }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.keys(PATHS).map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name]} getId={subjectOf} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
