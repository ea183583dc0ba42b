import { CompiledQuery } from 'kysely';

/** Gives the query compiled for this many items, with fresh parameters. */
function compiledPerCount(build) {
  const compiled = new Map();
  return ({ db, engine }, items, parameters) => {
    const key = engine.name + items.length;
    if (!compiled.has(key)) compiled.set(key, build(db, items, engine).compile().sql);
    return CompiledQuery.raw(compiled.get(key), parameters);
  };
}

/** For a query on the scan path whose only parameters are one list of values. */
export function precompiledLookup(build) {
  const queryFor = compiledPerCount(build);
  return async (services, values) =>
    values.length ? (await services.db.executeQuery(queryFor(services, values, values))).rows : [];
}

/** For an insert on the scan path whose rows all have the same keys in the same order. */
export function precompiledInsert(build) {
  const queryFor = compiledPerCount(build);
  return async (inside, rows) => {
    const parameters = [];
    for (const row of rows) for (const column in row) parameters.push(row[column]);
    if (rows.length) await inside.insert(queryFor(inside, rows, parameters));
  };
}
