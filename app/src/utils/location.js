import * as Location from 'expo-location';
import { locationDenied, locationUnknown } from './locationProblems';
import { toFix } from './track';

export const mayLocate = async () => (await Location.getForegroundPermissionsAsync()).granted;

export async function askToLocate() {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) throw locationDenied();
}

export async function currentPlace() {
  await askToLocate();
  return Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(toFix, () =>
    Promise.reject(locationUnknown()),
  );
}
