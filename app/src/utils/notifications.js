import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  // Without the sound, Android shows no banner.
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Pet alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** 'granted', 'denied' or 'undetermined'. */
export const readNotificationPermission = async () =>
  (await Notifications.getPermissionsAsync()).status;

/** Asks, or opens the phone's settings once it will no longer ask. */
export async function askForNotifications() {
  await createChannel();
  const { canAskAgain } = await Notifications.getPermissionsAsync();
  await (canAskAgain ? Notifications.requestPermissionsAsync() : Linking.openSettings());
}

/** A newer version of an alert replaces the older one. */
export async function showNotification(content) {
  if ((await readNotificationPermission()) !== 'granted') return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: content.data.id,
    content: { ...content, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();

/** Hands over the data of each tapped notification, starting with one that launched the app. */
export function onNotificationTap(listener) {
  function take(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
