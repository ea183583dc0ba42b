import { EventEmitter } from 'node:events';
import { createNetwork } from './network';

/** A permission that has not been asked for. `answer` is what the person will say. */
function createPermission(status = 'undetermined') {
  const permission = {
    status,
    answer: 'granted',
    read: async () => ({
      status: permission.status,
      granted: permission.status === 'granted',
      canAskAgain: permission.status !== 'denied',
      expires: 'never',
    }),
    request() {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.read();
    },
  };
  return permission;
}

const positionOf = ({ lat, lng, t, acc }) => ({
  timestamp: t,
  coords: { latitude: lat, longitude: lng, accuracy: acc ?? null },
});

/** What the operating system holds for the other fakes, and what a person can do to it. */
export function createPhone() {
  const events = new EventEmitter();
  const phone = {
    isInFront: false,
    isKeychainLocked: false,
    config: { extra: { developmentPort: '3000', hasMapKey: { ios: false, android: false } } },
    permissions: {
      notifications: createPermission('granted'),
      location: createPermission(),
      backgroundLocation: createPermission(),
      camera: createPermission(),
    },
    keychain: new Map(),
    storage: new Map(),
    files: new Map(),
    folders: new Set(),
    channels: new Map(),
    /** Every notification that was shown, and those still in the tray by identifier. */
    notified: [],
    tray: new Map(),
    lastTap: null,
    pushTokenCalls: [],
    /** The system remembers registered tasks. Their code lasts only as long as the process. */
    registeredTasks: new Map(),
    definedTasks: new Map(),
    position: null,
    nextPhoto: null,
    maps: [],
    opened: [],
    network: createNetwork((uri) => phone.files.get(uri)),

    listen(event, listener) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
    appState: {
      addEventListener: (type, listener) => phone.listen(`appState ${type}`, listener),
    },
    linking: {
      // Android 11 hides apps for schemes that the manifest does not list, and it lists only https.
      canOpenURL: async (url) => url.startsWith('https:'),
      openURL: async (url) => phone.opened.push(url),
      openSettings: async () => phone.opened.push('settings'),
    },

    endProcess() {
      phone.isInFront = false;
      phone.network.freeze();
      phone.definedTasks.clear();
      events.removeAllListeners();
    },
    leaveApp() {
      phone.isInFront = false;
      events.emit('appState change', 'background');
    },
    returnToApp() {
      phone.isInFront = true;
      events.emit('appState change', 'active');
    },
    setOnline(isConnected) {
      phone.network.isUp = isConnected;
      if (!isConnected) phone.network.dropSockets();
      events.emit('network', { isConnected, isInternetReachable: isConnected });
    },
    emptyCache() {
      for (const uri of phone.files.keys()) if (uri.includes('/cache/')) phone.files.delete(uri);
    },
    tapNotification(request) {
      phone.tray.delete(request.identifier);
      phone.lastTap = {
        actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
        notification: { date: Date.now(), request },
      };
      events.emit('notificationTap', phone.lastTap);
    },
    showToCamera: (data) => events.emit('barcode', { type: 'qr', data }),
    /** Runs the registered tasks of a type, and gives their results. */
    runTasks: (type, data = null) =>
      Promise.all(
        [...phone.registeredTasks]
          .filter(([, task]) => task.type === type)
          .map(([taskName]) =>
            phone.definedTasks.get(taskName)({ data, error: null, executionInfo: { taskName } }),
          ),
      ),
    /** A watch hears of `{lat, lng, t, acc}` fixes only in the foreground; a task always does. */
    async moveAlong(fixes) {
      const locations = fixes.map(positionOf);
      phone.position = locations.at(-1);
      if (phone.isInFront) locations.forEach((location) => events.emit('position', location));
      await phone.runTasks('location', { locations });
    },
  };
  return phone;
}
