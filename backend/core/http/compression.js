import { constants } from 'node:zlib';

export const encodings = ['br', 'gzip'];

// Tuned for answers of a few KB, where setting up a large window costs more than compressing.
export const zlibOptions = {
  level: constants.Z_BEST_SPEED,
  windowBits: 13,
  memLevel: 6,
  chunkSize: 4000,
};

export const brotliOptions = {
  chunkSize: 4000,
  params: { [constants.BROTLI_PARAM_QUALITY]: 0, [constants.BROTLI_PARAM_LGWIN]: 16 },
};
