import { CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import pg from 'pg';
import { OperatorError } from '../errors.js';
import { PostgresBus } from './postgresBus.js';

const SCHEMA_LOCK = 7_105_738;

/** Joins inserts into one statement, which commits or fails as a whole. */
function joinInserts(queries) {
  const parameters = [];
  const steps = queries.map((query, index) => {
    const renumbered = query.sql.replace(
      /\$(\d+)/g,
      (slot, number) => `$${Number(number) + parameters.length}`,
    );
    parameters.push(...query.parameters);
    return `step${index} as (${renumbered})`;
  });
  return CompiledQuery.raw(`with ${steps.join()} select`, parameters);
}

const engine = {
  name: 'postgres',
  writersAtOnce: 2,
  types: { id: 'uuid', bytes: 'bytea' },
  locked: (select) => select.forNoKeyUpdate(),
  unclaimed: (select) => select.forUpdate().skipLocked(),
  lockSchema: (trx) => sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(trx),
  joinInserts,
  jsonArrayFrom,
  isConstraintError: (error) => /^(23|40P01)/.test(error.code),
};

// Times and counts are 64-bit, which pg would hand over as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export async function openDatabase({ databaseUrl }, log) {
  const connection = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  };
  const pool = new pg.Pool({ ...connection, max: 10 });
  const noteDrop = (err) => log.warn({ err }, 'A database connection dropped');
  // A client that is in use reports a drop on itself, and an idle one on the pool as well.
  pool.on('connect', (client) => client.on('error', noteDrop));
  pool.on('error', () => {});

  const bus = new PostgresBus(pool, connection, log);
  try {
    await bus.listen();
  } catch (error) {
    await pool.end();
    throw new OperatorError(
      `The database at DATABASE_URL did not answer: ${error.message || error.code}.`,
    );
  }
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), engine, bus };
}
