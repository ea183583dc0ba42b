import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';
import { MAX } from '../../common/sizes.js';

const [image] = await decode.all({ buffer: workerData });
if (image.width * image.height > MAX.photoPixels) throw new Error('The image is too large');
const { data, width, height } = await image.decode();
parentPort.postMessage({ data, width, height }, [data.buffer]);
