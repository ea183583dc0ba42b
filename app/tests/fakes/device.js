// The little that the app asks of expo-crypto, expo-device, expo-localization and expo-network.
export { randomUUID } from 'node:crypto';

const { phone } = globalThis;

export const isDevice = true;
export const getLocales = () => [{ languageTag: 'en-GB', regionCode: 'GB' }];
export const getCalendars = () => [{ calendar: 'gregory', timeZone: 'Europe/London' }];
export const addNetworkStateListener = (listener) => phone.listen('network', listener);
