import { OperatorError } from '../errors.js';
import { migrations } from '../migrations/index.js';

/** Brings the database up to date in one transaction, so a crash or a second start changes nothing twice. */
export function migrate(db, engine) {
  return db.transaction().execute(async (trx) => {
    await engine.lockSchema(trx);
    await trx.schema
      .createTable('formatVersions')
      .ifNotExists()
      .addColumn('version', 'integer', (column) => column.primaryKey())
      .execute();
    const applied = await trx.selectFrom('formatVersions').select('version').execute();
    const current = Math.max(0, ...applied.map(({ version }) => version));
    if (current > migrations.length) {
      throw new OperatorError(
        `This database was written by a newer version (format ${current}; this one reads up to ${migrations.length}), so upgrade lost-pet before starting it.`,
      );
    }
    for (let version = current + 1; version <= migrations.length; version += 1) {
      await migrations[version - 1](trx, engine);
      await trx.insertInto('formatVersions').values({ version }).execute();
    }
  });
}
