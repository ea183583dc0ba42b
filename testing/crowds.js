import { newId, newSecret } from '../backend/core/secrets.js';

export const times = (count, make) => Array.from({ length: count }, (unused, index) => make(index));

export async function insertAll(db, table, rows) {
  for (let first = 0; first < rows.length; first += 1000)
    await db
      .insertInto(table)
      .values(rows.slice(first, first + 1000))
      .execute();
  return rows;
}

/** Accounts written straight to the database, for crowds too large to register one by one. */
export const addNeighbours = (db, cityKey, count, more) =>
  insertAll(
    db,
    'users',
    times(count, () => ({
      id: newId(),
      email: `${newId()}@example.com`,
      passwordHash: '',
      city: cityKey,
      cityKey,
      timeZone: 'Europe/London',
      pushToken: newSecret(),
      createdAt: Date.now(),
      ...more,
    })),
  );
