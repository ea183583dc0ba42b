import { Directory, File, Paths } from 'expo-file-system';

// The picker's files are in a cache that the phone may empty, so unsent photos are kept here.
function folder() {
  const directory = new Directory(Paths.document, 'unsent-photos');
  directory.create({ idempotent: true });
  return directory;
}

const fileOf = (name) => new File(folder(), `${name}.jpg`);

export const keepPhoto = (uri, name) => new File(uri).copy(fileOf(name));

/** A kept photo in the shape that FormData takes. */
export async function keptPhotoPart(name) {
  const file = fileOf(name);
  if (!file.exists) throw new Error('Its photo is no longer on this phone.');
  return { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' };
}

export async function dropPhotos(namePrefix) {
  for (const file of folder().list()) if (file.name.startsWith(namePrefix)) file.delete();
}
