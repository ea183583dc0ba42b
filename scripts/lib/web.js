import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesIn, ROOT, runExpo, whenStale } from './setup.js';

const WEB = join(ROOT, 'web');

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export const buildWebWhenStale = () =>
  whenStale('web', ['app', 'common', 'package-lock.json', 'scripts/lib/web.js'], async () => {
    console.log('Building the web app. This takes about a minute.');
    await rm(WEB, { recursive: true, force: true });
    await runExpo(['export', '--platform', 'web', '--output-dir', WEB]);
    await Promise.all(
      filesIn(WEB)
        .filter((file) => /\.(js|css|ttf|wasm)$/.test(file))
        .map(precompress),
    );
  });
