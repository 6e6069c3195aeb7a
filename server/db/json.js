import { sql } from 'kysely';

// One JSON text crosses from the database several times quicker than the same values as rows.
// `fields` are column names such as 'bills.id', or `[key, expression]` pairs.

const FUNCTIONS = {
  postgres: { object: 'json_build_object', list: 'json_agg' },
  sqlite: { object: 'json_object', list: 'json_group_array' },
};

const asPair = (field) =>
  Array.isArray(field) ? field : [field.split('.').at(-1), sql.ref(field)];

export function jsonObject({ engine }, fields) {
  const pairs = fields.map(asPair).map(([key, value]) => sql`${sql.lit(key)}, ${value}`);
  return sql`${sql.raw(FUNCTIONS[engine].object)}(${sql.join(pairs)})`;
}

/** The rows of `query` as a list of objects. `order` is columns or SQL terms. */
export function jsonList(ctx, query, fields, order) {
  const terms = order.map((term) => (typeof term === 'string' ? sql.ref(term) : term));
  const gather = sql.raw(FUNCTIONS[ctx.engine].list);
  const list = sql`coalesce(${gather}(${jsonObject(ctx, fields)} order by ${sql.join(terms)}), '[]')`;
  const subquery = query.select(list.as('list'));
  // SQLite forgets that a subquery's text is JSON, and would nest it as a string.
  return ctx.engine === 'sqlite' ? sql`json(${subquery})` : subquery;
}
