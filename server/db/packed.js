import { sql } from 'kysely';

// Rows packed into one JSON text, a list for each column. The database builds that several times
// quicker than objects, and it crosses several times quicker than rows.

const FUNCTIONS = {
  postgres: { object: sql`json_build_object`, list: sql`json_agg` },
  sqlite: { object: sql`json_object`, list: sql`json_group_array` },
};

/**
 * A subquery for the rows of `query`, in its order. `fields` are column names, or
 * `[name, expression]` pairs. Ordering the aggregates instead would sort what an index has sorted.
 */
export function packRows({ engine }, query, fields) {
  const { object, list } = FUNCTIONS[engine];
  const pairs = fields.map((field) => (Array.isArray(field) ? field : [field, sql.ref(field)]));
  const rows = query.select(pairs.map(([name, value]) => value.as(name)));
  const lists = pairs.map(([name]) => sql`${sql.lit(name)}, ${list}(${sql.ref(name)})`);
  return sql`(select ${object}(${sql.join(lists)}) from ${rows} as packed)`;
}

/** The rows of a `packRows`. On SQLite a boolean in them is 0 or 1. */
export function unpackRows(text) {
  const columns = Object.entries(JSON.parse(text));
  const [[, first]] = columns;
  return (first ?? []).map((_, index) => {
    const row = {};
    for (const [name, values] of columns) row[name] = values[index];
    return row;
  });
}
