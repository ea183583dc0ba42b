import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { palette } from '../../common/palette.js';
import { MAX } from '../../common/sizes.js';
import { invalid, Refusal } from '../core/errors.js';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];
const LARGE_SIDE = 2000;
const SMALL_SIDE = 360;
/** What the public page can spend on its photo on a slow connection. */
const SMALL_BYTES = 30_000;

const twoAtATime = pLimit(2);

const unreadable = () =>
  invalid('photo', 'That file is not a photo we can read. Use a JPEG, PNG, WebP, GIF or HEIC.');

// sharp has no HEIC decoder, and the JavaScript one would hold up scans for seconds.
async function decodeHeic(file) {
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), { workerData: file });
  const [{ data, width, height }] = await once(worker, 'message');
  return [data, { raw: { width, height, channels: 4 } }];
}

async function render(sharp, source) {
  const { data, info } = await sharp(...source)
    .autoOrient()
    .resize(LARGE_SIDE, LARGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: palette.white })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  // Both sizes start from bare pixels, so no metadata can reach them.
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });

  const large = await pixels().jpeg({ quality: 80, progressive: true }).toBuffer();
  let small;
  for (const quality of [74, 50, 30, 12]) {
    small = await pixels()
      .resize(SMALL_SIDE, SMALL_SIDE)
      .jpeg({ quality, mozjpeg: true })
      .toBuffer();
    if (small.length <= SMALL_BYTES) break;
  }
  return { small, large };
}

/** Turns an upload into upright JPEGs with no metadata: a small square and a large copy. */
export async function renderSizes(file) {
  // Loaded on first use, which keeps the start and the commands quick.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    const header = await sharp(file, { limitInputPixels: false }).metadata();
    if (!PHOTO_FORMATS.includes(header.format)) throw unreadable();
    if (header.width * header.height > MAX.photoPixels) {
      throw new Refusal(413, 'That photo is over 120 megapixels. Choose a smaller one.');
    }
    return await twoAtATime(async () =>
      render(
        sharp,
        header.compression === 'hevc' ? await decodeHeic(file) : [file, { failOn: 'error' }],
      ),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
