import { delMany, get, keys, set } from 'idb-keyval';

// localStorage is too small for photos.
export const keepPhoto = async (uri, name) => set(name, await (await fetch(uri)).arrayBuffer());

export async function keptPhotoPart(name) {
  const bytes = await get(name);
  if (!bytes) throw new Error('Its photo is no longer in this browser.');
  return new Blob([bytes]);
}

export const dropPhotos = async (namePrefix) =>
  delMany((await keys()).filter((name) => name.startsWith(namePrefix)));
