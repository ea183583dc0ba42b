import { hash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesIn, ROOT, runExpo, whenStale } from './setup.js';

const WEB = join(ROOT, 'web');
const GLYPH_MAP =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Cuts the icon font, nearly half of a first load, down to the icons that the app names. */
async function trimIconFont() {
  const { default: subsetFont } = await import('subset-font');
  const glyphs = createRequire(join(ROOT, 'app/index.js'))(GLYPH_MAP);
  const sources = await Promise.all(
    filesIn(join(ROOT, 'app/src')).map((file) => readFile(file, 'utf8')),
  );
  const named = sources
    .join()
    .match(/(?<=['"])[a-z-]+(?=['"])/g)
    .map((name) => glyphs[name])
    .filter(Number.isInteger);
  const font = filesIn(WEB).find((file) => file.includes('MaterialCommunityIcons'));
  const trimmed = await subsetFont(await readFile(font), String.fromCodePoint(...named));

  // Browsers cache a file for good under the hash in its name, so the name must follow the content.
  const [before, after] = [basename(font).split('.')[1], hash('md5', trimmed)];
  await rm(font);
  await writeFile(font.replace(before, after), trimmed);
  for (const script of filesIn(WEB).filter((file) => file.endsWith('.js'))) {
    await writeFile(script, (await readFile(script, 'utf8')).replaceAll(before, after));
  }
}

export const buildWebWhenStale = () =>
  whenStale('web', ['app', 'common', 'package-lock.json', 'scripts/lib/web.js'], async () => {
    console.log('Building the web app. This takes about a minute.');
    await rm(WEB, { recursive: true, force: true });
    await runExpo(['export', '--platform', 'web', '--output-dir', WEB]);
    await trimIconFont();
    await Promise.all(
      filesIn(WEB)
        .filter((file) => /\.(js|css|ttf|wasm)$/.test(file))
        .map(precompress),
    );
  });
