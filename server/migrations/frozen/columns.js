// Column modifiers. Released migrations run these, so add to this folder but never change it.
export const key = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const withDefault = (value) => (column) => column.notNull().defaultTo(value);
export const refersTo = (target) => (column) => column.notNull().references(target);
export const mayReferTo = (target) => (column) => column.references(target);

export const addIndex = (db, table, columns) =>
  db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns);
