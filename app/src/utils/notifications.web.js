import {
  closeNotifications,
  notificationPermission,
  notify,
} from '@lost-pet/common/browser/notify';

let tapListener;

export const readNotificationPermission = async () =>
  notificationPermission().replace('default', 'undetermined');

export async function askForNotifications() {
  if ((await globalThis.Notification?.requestPermission()) === 'granted') return;
  throw new Error("Allow notifications for this site in your browser's settings.");
}

export const showNotification = ({ title, body, data }) =>
  notify({
    title,
    body,
    tag: data.id,
    url: `${location.origin}${data.kind === 'scan' ? `/scans/${data.id}` : '/alerts'}`,
    onTap: () => tapListener?.(data),
  });

export const clearNotifications = closeNotifications;

export function onNotificationTap(listener) {
  tapListener = listener;
  return () => (tapListener = null);
}
