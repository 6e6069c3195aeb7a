import { sql } from 'kysely';
import { keep, sameKey } from './tables.js';

// A target says how staged rows reach one table:
// - `table`, and `changes`, the temporary table for those of its rows that are new or differ
// - `key`: the columns that identify a row; `scope`: which stored rows belong to imports
// - `updated`: the columns that follow the file; `inserted`: those written only once
// - `merged`: for an updated column, its value in terms of the `wanted` and the `stored` row
// - `noted`: more selections for the table of changes
// Every other column is the app's, and no import touches it.

export const isNew = sql.ref('isNew');

/** Compares the rows of the query `wanted` with the target's table, and keeps what differs. */
export function findChanges(ctx, target, wanted) {
  const { table, key, scope, updated, inserted = [], merged = {}, noted = [] } = target;
  const valueOf = (column) => merged[column] ?? sql.ref(`wanted.${column}`);
  const isAbsent = sql`${sql.ref(`stored.${key[0]}`)} is null`;
  const differences = updated.map(
    (column) => sql`${valueOf(column)} is distinct from ${sql.ref(`stored.${column}`)}`,
  );
  const onKey = sameKey('stored', 'wanted', key);
  const changes = ctx.db
    .selectFrom(wanted.as('wanted'))
    .leftJoin(`${table} as stored`, (join) => (scope ? onKey(join).on(scope) : onKey(join)))
    .select([...key, ...inserted, ...updated].map((column) => valueOf(column).as(column)))
    .select([isAbsent.as('isNew'), ...noted])
    .where((eb) => eb.or([isAbsent, ...differences]));
  return keep(ctx, target.changes, changes);
}

export async function countChanges({ db }, { changes }) {
  const [{ all, added }] = await db
    .selectFrom(changes)
    .select([db.fn.countAll().as('all'), db.fn.countAll().filterWhere(isNew).as('added')])
    .execute();
  return { added, changed: all - added };
}

export function updateChanged({ db }, { table, changes, key, scope, updated }) {
  const ofChange = (column) => sql.ref(`${changes}.${column}`);
  return db
    .updateTable(`${table} as stored`)
    .from(changes)
    .set(Object.fromEntries(updated.map((column) => [column, ofChange(column)])))
    .where((eb) => eb.and(key.map((column) => eb(`stored.${column}`, '=', ofChange(column)))))
    .where(sql`not ${isNew}`)
    .$if(Boolean(scope), (query) => query.where(scope))
    .execute();
}

/** Inserts in the order of the key, which fills its index page by page. */
export function insertNew({ db }, { table, changes, key, updated, inserted = [] }) {
  const columns = [...key, ...inserted, ...updated];
  const added = db.selectFrom(changes).select(columns).where(isNew);
  return db
    .insertInto(table)
    .columns(columns)
    .expression(key.reduce((query, column) => query.orderBy(column), added))
    .execute();
}

export async function applyChanges(ctx, target) {
  await updateChanged(ctx, target);
  await insertNew(ctx, target);
}
