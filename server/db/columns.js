// Shorthands for migrations. Days, months and instants are ISO text on both engines.

export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const unique = (column) => column.notNull().unique();
export const defaulting = (value) => (column) => column.notNull().defaultTo(value);

/** A row that is deleted along with the one it points at. */
export const belongsTo = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

/** The same, where pointing is optional. */
export const mayBelongTo = (table) => (column) =>
  column.references(`${table}.id`).onDelete('cascade');

/** An optional pointer that is cleared when its target is deleted. */
export const mayPointAt = (table) => (column) =>
  column.references(`${table}.id`).onDelete('set null');

export const addIndex = (db, table, columns) =>
  db.schema
    .createIndex(`${table}By${columns.map((c) => c[0].toUpperCase() + c.slice(1)).join('')}`)
    .on(table)
    .columns(columns);
