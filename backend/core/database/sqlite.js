import { mkdirSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { LocalBus } from '../bus.js';
import { OperatorError } from '../errors.js';

// A write transaction holds the whole database, so there is nothing more to lock.
const engine = {
  name: 'sqlite',
  // Each length is a statement kept in memory, and there is no round trip to save.
  itemsPerStatement: 16,
  types: { id: 'text', bytes: 'blob' },
  locked: (select) => select,
  unclaimed: (select) => select,
  lockSchema: async () => {},
  isConstraintError: (error) => error.code?.startsWith('SQLITE_CONSTRAINT'),
};

function openFile({ dataDir, databaseFile }) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const file = new Database(databaseFile, { timeout: 3000 });
    file.pragma('journal_mode = WAL');
    file.pragma('synchronous = FULL');
    file.pragma('foreign_keys = ON');
    file.pragma('temp_store = MEMORY');
    file.pragma('wal_autocheckpoint = 4000');
    return file;
  } catch (error) {
    throw new OperatorError(
      `The database in DATA_DIR (${dataDir}) did not open: ${error.message}.`,
    );
  }
}

export function openDatabase(settings) {
  const file = openFile(settings);
  const statements = new LRUCache({
    max: 600,
    // A deferred transaction fails at once if another process writes first; an immediate one waits.
    memoMethod: (sql) => file.prepare(sql === 'begin' ? 'begin immediate' : sql),
  });
  const database = { prepare: (sql) => statements.memo(sql), close: () => file.close() };
  return {
    db: new Kysely({ dialect: new SqliteDialect({ database }) }),
    engine,
    bus: new LocalBus(),
  };
}
