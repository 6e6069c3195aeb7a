import { sql } from 'kysely';

const statementNames = new Map();

/** The name under which PostgreSQL keeps the plan of a prepared query's text. */
export const statementName = (text) => statementNames.get(text);

class Placeholder {
  constructor(fill) {
    this.fill = fill;
  }
}

const placeholder = (fill) => sql.val(new Placeholder(fill));

/** Stands for `values[name]` in a prepared query. */
export const param = (name) => placeholder((values) => values[name]);

/** `column in (…)` for the list of UUIDs in `values[name]`, with one text for every length. */
export function isAmong({ engine }, column, name) {
  if (engine === 'sqlite') {
    const ids = placeholder((values) => JSON.stringify(values[name]));
    return sql`${sql.ref(column)} in (select value from json_each(${ids}))`;
  }
  // The subselect hides the list's length, for which PostgreSQL would otherwise plan every call.
  return sql`${sql.ref(column)} = any((select ${param(name)}::uuid[])::uuid[])`;
}

/**
 * For the queries that most requests make: building, compiling and planning one costs more than
 * running it, so each is done once. `build(ctx)` answers a query with `param`s for what varies.
 * The result is `run(ctx, values)`, which answers the rows.
 */
export function prepared(build) {
  const byEngine = {};
  function compile(ctx) {
    const query = build(ctx).compile();
    if (!statementNames.has(query.sql)) statementNames.set(query.sql, `p${statementNames.size}`);
    return query;
  }
  return async (ctx, values) => {
    const query = (byEngine[ctx.engine] ??= compile(ctx));
    const parameters = query.parameters.map((each) =>
      each instanceof Placeholder ? each.fill(values) : each,
    );
    return (await ctx.db.executeQuery({ ...query, parameters })).rows;
  };
}
