import { sql } from 'kysely';
import { conflict } from '../errors.js';

export const rowById = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

/** Reads a row and holds it until the transaction ends. */
export const lockRow = ({ db, engine }, table, id) =>
  engine.locked(db.selectFrom(table).selectAll().where('id', '=', id)).executeTakeFirst();

export const insertRow = (db, table, row) =>
  db.insertInto(table).values(storable(row)).returningAll().executeTakeFirstOrThrow();

/** Sets the columns that are not undefined, and returns the row. */
export function updateRow(db, table, id, changes) {
  const columns = storable(changes);
  if (!Object.keys(columns).length) return rowById(db, table, id);
  return db.updateTable(table).set(columns).where('id', '=', id).returningAll().executeTakeFirst();
}

export async function countRows(db, table, column, value) {
  const { count } = await db
    .selectFrom(table)
    .select(db.fn.countAll().as('count'))
    .where(column, '=', value)
    .executeTakeFirstOrThrow();
  return count;
}

/** The record that an earlier send of the same request made, if there is one. */
export async function earlierSend(db, table, id, sender) {
  const row = id && (await rowById(db, table, id));
  if (row && Object.entries(sender).some(([column, value]) => row[column] !== value)) {
    throw conflict('That id is already in use. Send the request again with a new one.');
  }
  return row;
}

// SQLite has no booleans, so both databases hold 0 and 1.
const storable = (row) =>
  Object.fromEntries(
    Object.entries(row)
      .filter(([, value]) => value !== undefined)
      .map(([column, value]) => [column, typeof value === 'boolean' ? Number(value) : value]),
  );

/** Narrows a query to one page, newest first, with one row more to show whether another follows. */
export function newestFirst(query, table, timeColumn, { cursor, limit }) {
  const [time, id] = [`${table}.${timeColumn}`, `${table}.id`];
  return query
    .$if(Boolean(cursor), (rest) =>
      rest.where(sql`(${sql.ref(time)}, ${sql.ref(id)}) < (${cursor.time}, ${cursor.id})`),
    )
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1);
}

export async function readPage(query, table, timeColumn, page, present = (row) => row) {
  const rows = await newestFirst(query, table, timeColumn, page).execute();
  const last = rows.length > page.limit && rows[page.limit - 1];
  return {
    items: rows.slice(0, page.limit).map((row) => present(row)),
    next: last ? `${last[timeColumn]}_${last.id}` : null,
  };
}
