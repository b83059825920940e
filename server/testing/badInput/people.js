const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const idsIn = (value) => JSON.stringify(value).match(IDS) ?? [];

/** Reads the whole database, to tell who is concerned with an id without knowing any feature. */
export async function readPeople(db) {
  const tables = new Map();
  for (const { name } of await db.introspection.getTables()) {
    tables.set(name, await db.selectFrom(name).selectAll().execute());
  }
  const users = new Set(tables.get('users').map(({ id }) => id));
  const named = new Map();
  for (const row of [...tables.values()].flat()) {
    named.set(row.id, [...(named.get(row.id) ?? []), ...idsIn(row)]);
  }
  const roleHolders = new Map(tables.get('userRoles').map(({ role, userId }) => [role, userId]));
  const follow = (ids) => ids.flatMap((id) => [id, ...(named.get(id) ?? [])]);

  return {
    idsOf: (table) => tables.get(table)?.map(({ id }) => id) ?? [],
    roleHolders: [...roleHolders.values()],
    /** The users that the rows behind these ids name, directly or through one more row. */
    concernedWith: (value) =>
      [...new Set(follow(follow(idsIn(value))))].filter((id) => users.has(id)),
  };
}
