const SLOT = '\0slot:';
const slots = new Proxy({}, { get: (_, name) => SLOT + name });

/**
 * For the busiest queries, where building the SQL costs more than running it. `build(db, values)` is
 * called once with stand-ins for the values, so it must not branch on them. Gives `(db, values) => rows`.
 */
export function precompiled(build) {
  const byDialect = new WeakMap();

  function compile(db) {
    const query = build(db, slots).compile();
    const readerOf = (parameter) => {
      const name = String(parameter).startsWith(SLOT) && parameter.slice(SLOT.length);
      return name ? (values) => values[name] : () => parameter;
    };
    return { query, readers: query.parameters.map(readerOf) };
  }

  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, compile(db));
    const { query, readers } = byDialect.get(adapter);
    const parameters = readers.map((read) => read(values));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
