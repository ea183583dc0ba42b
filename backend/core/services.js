import { migrate } from './database/migrate.js';
import { createLog } from './log.js';

/**
 * Opens what every domain works with. `transact(work)` hands `work` the same services bound to one
 * transaction, plus `afterCommit(effect)` for what must not happen unless it commits.
 */
export async function openServices(settings, { now = Date.now, log = createLog() } = {}) {
  const { openDatabase } = await (settings.databaseUrl
    ? import('./database/postgres.js')
    : import('./database/sqlite.js'));
  const { db, engine, bus } = await openDatabase(settings, log);

  const services = {
    settings,
    db,
    engine,
    bus,
    now,
    log,
    async transact(work) {
      const effects = [];
      const afterCommit = (effect) => effects.push(effect);
      const result = await db
        .transaction()
        .execute((trx) => work({ ...services, db: trx, transact: undefined, afterCommit }));
      for (const effect of effects) effect();
      return result;
    },
    async close() {
      await bus.close();
      await db.destroy();
    },
  };

  try {
    await migrate(db, engine);
  } catch (error) {
    await services.close();
    throw error;
  }
  return services;
}
