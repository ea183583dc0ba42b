import { Platform } from 'react-native';

const { phone } = globalThis;
const permission = phone.permissions.notifications;
const isAndroid = Platform.OS === 'android';

export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };

let handler = null;

export function setNotificationHandler(newHandler) {
  handler = newHandler;
}

/** Android 13 says 'denied' until it has been asked, though it still can be. */
export async function getPermissionsAsync() {
  const answer = await permission.read();
  return isAndroid && !answer.granted ? { ...answer, status: 'denied' } : answer;
}

export const requestPermissionsAsync = permission.request;

export async function setNotificationChannelAsync(id, channel) {
  if (isAndroid) phone.channels.set(id, channel);
}

/** An app in front shows only what its handler allows, and Android no banner without a sound. */
async function isPresented(request) {
  if (!phone.isInFront) return true;
  const wish = await handler?.handleNotification({ date: Date.now(), request });
  return wish?.shouldShowBanner && (!isAndroid || wish.shouldPlaySound);
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (trigger !== null && !('type' in trigger || 'channelId' in trigger))
    throw new TypeError('The `trigger` object you provided is invalid.');
  const request = {
    identifier,
    content: JSON.parse(JSON.stringify(content)),
    trigger: isAndroid && trigger ? { type: 'channel', ...trigger } : null,
  };
  if (permission.status === 'granted' && (await isPresented(request))) {
    phone.notified.push(request);
    phone.tray.set(identifier, request);
  }
  return identifier;
}

export const dismissAllNotificationsAsync = async () => phone.tray.clear();

export const getLastNotificationResponse = () => phone.lastTap;

export function clearLastNotificationResponse() {
  phone.lastTap = null;
}

export const addNotificationResponseReceivedListener = (listener) =>
  phone.listen('notificationTap', listener);

export const getDevicePushTokenAsync = async () => phone.pushTokenCalls.push('device');
export const getExpoPushTokenAsync = async () => phone.pushTokenCalls.push('expo');
