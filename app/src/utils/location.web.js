import { locationDenied, locationUnknown } from './locationProblems';
import { toFix } from './track';

export const FRESH_FIX = { enableHighAccuracy: true, maximumAge: 0 };

export const mayLocate = async () =>
  (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';

export const currentPlace = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      (error) =>
        reject(error.code === error.PERMISSION_DENIED ? locationDenied() : locationUnknown()),
      { ...FRESH_FIX, timeout: 20_000 },
    ),
  );

export async function askToLocate() {
  if (!(await mayLocate())) await currentPlace();
}
