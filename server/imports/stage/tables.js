import { sql } from 'kysely';

// Temporary tables. Nothing here takes a lock that a customer's request could wait for.

/** Neither engine gathers statistics on a temporary table unasked, and joins need them. */
export const analyze = ({ db }, table) => sql`analyze ${sql.table(table)}`.execute(db);

export async function countRows({ db }, table) {
  const [{ count }] = await db.selectFrom(table).select(db.fn.countAll().as('count')).execute();
  return count;
}

/** Keeps the result of `query` as a temporary table, in place of any earlier one. */
export async function keep(ctx, table, query) {
  await ctx.db.schema.dropTable(table).ifExists().execute();
  await ctx.db.schema.createTable(table).temporary().as(query).execute();
  await analyze(ctx, table);
}

/** Makes a kind's staging table, and fills it from `batches` of rows. */
export async function stage(ctx, kind, batches) {
  const fromFile = Object.entries(kind.columns).map(([name, { type }]) => [name, type]);
  const columns = [['place', 'bigint'], ...fromFile, ...Object.entries(kind.derived ?? {})];
  const table = ctx.db.schema.createTable(kind.staged).temporary();
  await columns.reduce((made, [name, type]) => made.addColumn(name, type), table).execute();
  const names = columns.map(([name]) => name);
  await ctx.load(kind.staged, names, batches);
  await analyze(ctx, kind.staged);
}

/** Joins the tables `a` and `b` where they agree on the columns of `key`. */
export const sameKey = (a, b, key) => (join) =>
  key.reduce((on, column) => on.onRef(`${a}.${column}`, '=', `${b}.${column}`), join);

export const differs = (a, b) => sql`${sql.ref(a)} is distinct from ${sql.ref(b)}`;

/** Yields the rows of `query` a page at a time. They have a `place`, which orders them. */
export async function* inPages(ctx, query, size) {
  await keep(ctx, 'paged', query);
  await ctx.db.schema.createIndex('pagedByPlace').on('paged').column('place').execute();
  const page = ctx.db.selectFrom('paged').selectAll().orderBy('place').limit(size);
  let rows = await page.execute();
  while (rows.length > 0) {
    yield rows;
    rows = await page.where('place', '>', rows.at(-1).place).execute();
  }
}
