import { brotliCompressSync, gzipSync } from 'node:zlib';
import { brotliOptions, zlibOptions } from '../core/http/compression.js';
import { languages } from '../core/languages/index.js';
import { renderPage } from '../core/pages/templates.js';
import { answerCalls } from '../core/threads.js';

const ENCODERS = {
  br: (html) => brotliCompressSync(html, brotliOptions),
  gzip: (html) => gzipSync(html, zlibOptions),
  identity: (html) => Buffer.from(html),
};

answerCalls((language, encoding, json) => {
  const data = JSON.parse(json);
  data.words = languages[language];
  // Copied out of Node's shared pool, all of which would otherwise cross to the main thread.
  return new Uint8Array(ENCODERS[encoding](renderPage('finder/tag', data)));
});
