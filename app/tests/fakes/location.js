import { Platform } from 'react-native';

const { phone } = globalThis;
const { location, backgroundLocation } = phone.permissions;

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 };
export const ActivityType = { Other: 1, AutomotiveNavigation: 2, Fitness: 3 };

export const getForegroundPermissionsAsync = location.read;
export const requestForegroundPermissionsAsync = location.request;
export const getBackgroundPermissionsAsync = backgroundLocation.read;

export const requestBackgroundPermissionsAsync = () =>
  location.status === 'granted' ? backgroundLocation.request() : backgroundLocation.read();

function needPermission() {
  if (location.status !== 'granted') throw new Error('Not authorized to use location services');
}

export async function getCurrentPositionAsync() {
  needPermission();
  if (!phone.position) throw new Error('Current location is unavailable');
  return phone.position;
}

export async function watchPositionAsync(options, listener) {
  needPermission();
  return phone.listen('position', listener);
}

export async function startLocationUpdatesAsync(name, options) {
  needPermission();
  if (Platform.OS === 'android' && options.foregroundService && !phone.isInFront)
    throw new Error('A foreground service cannot be started in the background');
  phone.registeredTasks.set(name, { type: 'location', options });
}

export const hasStartedLocationUpdatesAsync = async (name) => phone.registeredTasks.has(name);

export async function stopLocationUpdatesAsync(name) {
  if (!phone.registeredTasks.delete(name)) throw new Error(`Task '${name}' not found`);
}
