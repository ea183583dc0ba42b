const WORKER_URL = '/static/common/browser/notificationWorker.js';

const onScreen = new Map();

/** 'granted', 'denied' or 'default'. A browser with no notifications counts as denying them. */
export const notificationPermission = () => globalThis.Notification?.permission ?? 'denied';

async function activeWorker() {
  const registration = await navigator.serviceWorker.register(WORKER_URL);
  const worker = registration.installing ?? registration.waiting;
  while (!registration.active) {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  return registration;
}

/** Shows a browser notification, replacing any with the same `tag`. A tap leads to `url`. */
export async function notify({ title, body, tag, url, onTap }) {
  if (notificationPermission() !== 'granted') return;
  const options = { body, tag, renotify: true, requireInteraction: true, data: { url } };
  try {
    const notification = new Notification(title, options);
    onScreen.set(tag, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onTap?.();
    };
  } catch {
    // Browsers on phones show notifications only through a service worker.
    await (await activeWorker()).showNotification(title, options);
  }
}

export async function closeNotifications() {
  const registration = await navigator.serviceWorker?.getRegistration(WORKER_URL);
  const fromWorker = (await registration?.getNotifications?.()) ?? [];
  for (const notification of [...onScreen.values(), ...fromWorker]) notification.close();
  onScreen.clear();
}
