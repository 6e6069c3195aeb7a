import { sql } from 'kysely';

// One JSON text crosses from the database several times quicker than the same values as rows.
// `fields` are column names, or `[key, expression]` pairs.

const asPair = (field) => (Array.isArray(field) ? field : [field, sql.ref(field)]);

export function jsonObject({ engine }, fields) {
  const pairs = fields.map(asPair).map(([key, value]) => sql`${sql.lit(key)}, ${value}`);
  const build = sql.raw(engine === 'postgres' ? 'json_build_object' : 'json_object');
  return sql`${build}(${sql.join(pairs)})`;
}

/** The rows of `query` as a list of objects. `order` is columns or SQL terms. */
export function jsonList(ctx, query, fields, order) {
  const terms = sql.join(order.map((term) => (typeof term === 'string' ? sql.ref(term) : term)));
  if (ctx.engine === 'sqlite') {
    const list = sql`json_group_array(${jsonObject(ctx, fields)} order by ${terms})`;
    // SQLite forgets that a subquery's text is JSON, and would nest it as a string.
    return sql`json(${query.select(list.as('list'))})`;
  }
  // Ordered in a subquery, rows come straight from an index; an ordered aggregate always sorts.
  // The names are raw so that they stay camelCase.
  const columns = fields.map(asPair).map(([key, value]) => value.as(sql.raw(`"${key}"`)));
  const rows = query.select(columns).orderBy(terms);
  return sql`(select coalesce(json_agg(item), '[]') from ${rows} as item)`;
}
