import { CompiledQuery } from 'kysely';

/** Runs the query compiled for this many items, with fresh parameters. */
function compiledPerCount(build, parametersOf) {
  const compiled = new Map();
  return async ({ db, engine }, items) => {
    const rows = [];
    for (let first = 0; first < items.length; first += engine.itemsPerStatement) {
      const part = items.slice(first, first + engine.itemsPerStatement);
      const key = engine.name + part.length;
      if (!compiled.has(key)) compiled.set(key, build(db, part).compile().sql);
      rows.push(...(await db.executeQuery(CompiledQuery.raw(compiled.get(key), parametersOf(part)))).rows);
    }
    return rows;
  };
}

/** For a query on the scan path whose only parameters are one list of values. */
export function precompiledLookup(build) {
  const lookUp = compiledPerCount(build, (values) => values);
  return (services, values) => lookUp(services, [...new Set(values)]);
}

/** For an insert on the scan path whose rows all have the same keys in the same order. */
export const precompiledInsert = (build) =>
  compiledPerCount(build, (rows) => {
    const parameters = [];
    for (const row of rows) for (const column in row) parameters.push(row[column]);
    return parameters;
  });
