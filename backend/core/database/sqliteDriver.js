import pLimit from 'p-limit';
import { startThread } from '../threads.js';

function toRow(columns, values) {
  const row = {};
  values.forEach((value, index) => {
    row[columns[index]] = value instanceof Uint8Array ? Buffer.from(value) : value;
  });
  return row;
}

export const asOneTransaction = (queries) => ({
  ...queries[0],
  steps: queries.map(({ sql, parameters }) => [sql, parameters]),
});

/** A Kysely driver that keeps SQLite on its own thread, so pages go out while a commit waits for the disk. */
export class SqliteThreadDriver {
  #inTurn = pLimit(1);
  #thread = startThread(new URL('./sqliteWorker.js', import.meta.url));
  #release;

  open = (path) => this.#thread.call('open', path);

  async executeQuery({ sql, parameters = [], steps }) {
    const call = steps ? ['commitAll', steps] : ['execute', sql, parameters];
    const { columns, rows = [], changes = 0 } = await this.#thread.call(...call);
    return { rows: rows.map((values) => toRow(columns, values)), numAffectedRows: BigInt(changes) };
  }

  async init() {}

  acquireConnection() {
    return new Promise((acquired) => {
      this.#inTurn(() => {
        acquired(this);
        return new Promise((release) => (this.#release = release));
      });
    });
  }

  async releaseConnection() {
    this.#release();
  }

  // A deferred transaction fails at once if another process writes first; an immediate one waits.
  beginTransaction = () => this.executeQuery({ sql: 'begin immediate' });
  commitTransaction = () => this.executeQuery({ sql: 'commit' });
  rollbackTransaction = () => this.executeQuery({ sql: 'rollback' });

  async destroy() {
    await this.#thread.call('close');
    await this.#thread.stop();
  }
}
