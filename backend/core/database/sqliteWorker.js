import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { answerCalls } from '../threads.js';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  'wal_autocheckpoint = 4000',
  'cache_size = -28000',
];

let file;
const statements = new LRUCache({ max: 600, memoMethod: (sql) => file.prepare(sql) });

const ACTIONS = {
  open(path) {
    file = new Database(path, { timeout: 3000 });
    for (const pragma of PRAGMAS) file.pragma(pragma);
  },

  execute(sql, parameters) {
    // After a full disk, SQLite has already rolled back, and that first error is the one to report.
    if (sql === 'rollback' && !file.inTransaction) return {};
    const statement = statements.memo(sql);
    if (!statement.reader) return { changes: statement.run(parameters).changes };
    // Rows cross as arrays, which copy between threads much faster than objects.
    const rows = statement.raw().all(parameters);
    return { rows, columns: statement.columns().map((column) => column.name) };
  },

  commitAll(queries) {
    file.transaction(() => queries.forEach((query) => ACTIONS.execute(...query))).immediate();
    return {};
  },

  close() {
    file?.close();
  },
};

answerCalls((action, ...inputs) => ACTIONS[action](...inputs));
