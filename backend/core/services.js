import { migrate } from './database/migrate.js';
import { createLog } from './log.js';

async function withEffects(commit) {
  const effects = [];
  const result = await commit((effect) => effects.push(effect));
  for (const effect of effects) effect();
  return result;
}

/** As `transact`, for work that makes only precompiled inserts, which then take one round trip. */
export const insertTogether = (services, work) =>
  withEffects(async (afterCommit) => {
    const queries = [];
    const result = await work({
      ...services,
      insert: (query) => queries.push(query),
      // A turn later, so that the database can already be working on what comes next.
      afterCommit: (effect) => afterCommit(() => setImmediate(effect)),
    });
    await services.db.executeQuery(services.engine.joinInserts(queries));
    return result;
  });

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
    transact: (work) =>
      withEffects((afterCommit) =>
        db.transaction().execute((trx) =>
          work({
            ...services,
            db: trx,
            transact: undefined,
            insert: (query) => trx.executeQuery(query),
            afterCommit,
          }),
        ),
      ),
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
