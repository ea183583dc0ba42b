import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../core/errors.js';
import { loadSettings, withServices } from './environment.js';

export async function backup(file) {
  const settings = loadSettings();
  if (settings.databaseUrl)
    throw new OperatorError('With DATABASE_URL set, back up with pg_dump instead.');
  if (!existsSync(settings.databaseFile)) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}, so run this where the server runs or set DATA_DIR.`,
    );
  }
  if (resolve(file).replace(/-(wal|shm)$/, '') === settings.databaseFile) {
    throw new OperatorError('That is the live database, so choose another file.');
  }
  // Written beside the target and renamed, so a failed run leaves the last backup whole.
  const partial = `${file}.${process.pid}.partial`;
  try {
    const copy = await open(partial, 'w', 0o600);
    await withServices(({ db }) => sql`vacuum into ${resolve(partial)}`.execute(db), settings);
    await copy.sync();
    await copy.close();
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw error.code ? new OperatorError(`${file} cannot be written (${error.code}).`) : error;
  }
  console.log(`The database was copied to ${file}.`);
}
