import { MAX } from '@lost-pet/common/sizes';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const LONGEST_SIDE = 2000;

async function shrink({ uri, width, height, mimeType }) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    image.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  // JPEG would turn a clear background black.
  const format = /png|gif|webp/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await (await image.renderAsync()).saveAsync({ format, compress: 0.8 })).uri;
}

async function pick(launch, onPicked) {
  const { assets } = await launch({ mediaTypes: ['images'] }).catch(() => {
    throw new Error('That could not be opened as a photo. Use a JPEG, PNG, WebP, GIF or HEIC.');
  });
  if (!assets) return null;
  const [photo] = assets;
  if (photo.fileSize > MAX.photoBytes)
    throw new Error('That photo is over 25 MB. Choose a smaller one.');
  if (photo.width * photo.height > MAX.photoPixels)
    throw new Error('That photo is over 120 megapixels. Choose a smaller one.');
  onPicked?.(photo.uri);
  // Most browsers cannot decode HEIC. The server can, and has the last word on anything else.
  return shrink(photo).catch(() => photo.uri);
}

/**
 * Each gives a local address for a photo fit to upload, or null when the person cancels.
 * `onPicked` gets the original first, so that a quick Save does not miss the photo.
 */
export const choosePhoto = (onPicked) => pick(ImagePicker.launchImageLibraryAsync, onPicked);

export async function takePhoto(onPicked) {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error('The camera is not allowed. Allow it in your settings, or choose a photo.');
  }
  return pick(ImagePicker.launchCameraAsync, onPicked);
}
