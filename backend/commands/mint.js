import { open, rm } from 'node:fs/promises';
import { OperatorError } from '../core/errors.js';
import { CAPS } from '../core/limits.js';
import { isPublicAddress } from '../core/settings.js';
import { tagCsv, tagSheets } from '../tags/printFiles.js';
import { mintTags } from '../tags/tags.js';
import { loadSettings, withServices } from './environment.js';

// An earlier run's file may be the only list of its codes, so it is never overwritten.
async function createFile(path) {
  try {
    return await open(path, 'wx');
  } catch ({ code }) {
    throw new OperatorError(
      code === 'EEXIST'
        ? `${path} already exists, so choose another name.`
        : `${path} cannot be written (${code}).`,
    );
  }
}

export async function mint(typedCount, { pdf, csv, trial }) {
  const count = /^\d+$/.test(typedCount) ? Number(typedCount) : 0;
  if (count < 1 || count > CAPS.tagsPerMint) {
    throw new OperatorError(
      `The number of tags must be a whole number from 1 to ${CAPS.tagsPerMint}.`,
    );
  }
  const settings = loadSettings();
  const { publicUrl } = settings;
  const wanted = [
    { path: pdf, render: tagSheets },
    { path: csv, render: tagCsv },
  ].filter(({ path }) => path);
  if (wanted.length && !trial && !isPublicAddress(publicUrl)) {
    throw new OperatorError(
      `Tags printed for ${publicUrl} are dead outside this network, so set PUBLIC_URL or add --trial.`,
    );
  }

  const files = [];
  try {
    for (const each of wanted) files.push({ ...each, handle: await createFile(each.path) });
    const codes = await withServices(({ db }) => mintTags(db, count), settings);
    for (const { handle, render } of files) await handle.writeFile(render(publicUrl, codes));
    console.log(codes.join('\n'));
  } catch (error) {
    await Promise.all(files.map(({ path }) => rm(path)));
    throw error;
  } finally {
    await Promise.all(files.map(({ handle }) => handle.close()));
  }
}
