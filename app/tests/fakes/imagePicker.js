import { randomUUID } from 'node:crypto';

const { phone } = globalThis;

export const requestCameraPermissionsAsync = phone.permissions.camera.request;

/** The file only describes `phone.nextPhoto`, so the server refuses it unless it is re-encoded. */
export async function launchImageLibraryAsync() {
  if (!phone.nextPhoto) return { canceled: true, assets: null };
  const uri = `file:///cache/ImagePicker/${randomUUID()}`;
  phone.files.set(uri, JSON.stringify(phone.nextPhoto));
  return { canceled: false, assets: [{ type: 'image', uri, ...phone.nextPhoto }] };
}

export async function launchCameraAsync() {
  if (phone.permissions.camera.status !== 'granted') throw new Error('Missing camera permission');
  return launchImageLibraryAsync();
}
