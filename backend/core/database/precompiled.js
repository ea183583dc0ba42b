/** Runs the query compiled for this many items, with fresh parameters. */
function compiledPerCount(build, parametersOf) {
  const compiled = new Map();
  return async (db, items) => {
    if (!items.length) return [];
    const key = `${db.getExecutor().adapter.constructor.name} ${items.length}`;
    if (!compiled.has(key)) compiled.set(key, build(db, items).compile());
    const { rows } = await db.executeQuery({
      ...compiled.get(key),
      parameters: parametersOf(items),
    });
    return rows;
  };
}

/** For a query on the scan path whose only parameters are one list of values. */
export const precompiledLookup = (build) => compiledPerCount(build, (values) => values);

/** For an insert on the scan path whose rows all have the same keys in the same order. */
export const precompiledInsert = (build) =>
  compiledPerCount(build, (rows) => {
    const parameters = [];
    for (const row of rows) for (const column in row) parameters.push(row[column]);
    return parameters;
  });
