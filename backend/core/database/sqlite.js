import { mkdirSync } from 'node:fs';
import { Kysely, SqliteDialect } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import { LocalBus } from '../bus.js';
import { OperatorError } from '../errors.js';
import { asOneTransaction, SqliteThreadDriver } from './sqliteDriver.js';

// A write transaction holds the whole database, so there is nothing more to lock.
const engine = {
  name: 'sqlite',
  writersAtOnce: 1,
  types: { id: 'text', bytes: 'blob' },
  locked: (select) => select,
  unclaimed: (select) => select,
  lockSchema: async () => {},
  jsonArrayFrom,
  isConstraintError: (error) => error.code?.startsWith('SQLITE_CONSTRAINT'),
  joinInserts: asOneTransaction,
};

export async function openDatabase({ dataDir, databaseFile }) {
  const driver = new SqliteThreadDriver();
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    await driver.open(databaseFile);
  } catch (error) {
    await driver.destroy();
    throw new OperatorError(
      `The database in DATA_DIR (${dataDir}) did not open: ${error.message}.`,
    );
  }
  const dialect = Object.assign(new SqliteDialect({}), { createDriver: () => driver });
  return { db: new Kysely({ dialect }), engine, bus: new LocalBus() };
}
