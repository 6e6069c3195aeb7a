import { sql } from 'kysely';
import { MAX_PROBLEMS } from '../limits.js';
import { headerOf, quoted } from '../problems.js';
import { isNew } from './changes.js';
import { countRows, differs, keep, sameKey } from './tables.js';

/**
 * Reports the rows of `query` that break any of `rules`, in one pass. The query calls the staged
 * table `staged`, and selects what the reasons need. A rule is `{ column, when, reason(row) }`.
 */
export async function check(ctx, query, rules) {
  const cases = rules.map(({ when }, index) => sql`when ${when} then ${sql.lit(index)}`);
  const rows = await query
    .select(['staged.place', sql`case ${sql.join(cases, sql` `)} end`.as('rule')])
    .where((eb) => eb.or(rules.map(({ when }) => eb.parens(when))))
    .orderBy('staged.place')
    .limit(MAX_PROBLEMS + 1)
    .execute();
  for (const row of rows) {
    const { column, reason } = rules[row.rule];
    ctx.problems.add(row.place, column, reason(row));
  }
}

/**
 * Reports rows that have the `key` of an earlier one but differ from it in one of `columns`.
 * Only rows that fill the column `filled` count, if one is named. Leaves the table `repeated`,
 * with each such key and the place where it comes `first`, and answers whether that has any.
 */
export async function checkAgreement(ctx, table, { key, columns, filled, subject }) {
  const { db, problems } = ctx;
  const counting = (query) => (filled ? query.where(`staged.${filled}`, '<>', '') : query);
  const staged = counting(db.selectFrom(`${table} as staged`));
  const repeated = staged
    .select([...key, db.fn.min('place').as('first')])
    .groupBy(key)
    .having(sql`count(*) > 1`);
  await keep(ctx, 'repeated', repeated);
  if ((await countRows(ctx, 'repeated')) === 0) return false;

  const pairs = staged
    .innerJoin('repeated', sameKey('repeated', 'staged', key))
    .innerJoin(`${table} as earlier`, 'earlier.place', 'repeated.first')
    .select('repeated.first');
  const rules = columns.map((column) => ({
    column,
    when: differs(`staged.${column}`, `earlier.${column}`),
    reason: ({ first, place }) =>
      `This conflicts with ${problems.pointTo(first, place)}, ` +
      `which has the same ${subject} but another ${headerOf(column)}`,
  }));
  await check(ctx, pairs, rules);
  return true;
}

/** Leaves one staged row for each key. A repeat is reported unless it says the same. */
export async function dropRepeats(ctx, { staged, key, columns, subject }) {
  const others = Object.keys(columns).filter((column) => !key.includes(column));
  if (!(await checkAgreement(ctx, staged, { key, columns: others, subject }))) return;
  const later = ctx.db
    .selectFrom(`${staged} as staged`)
    .innerJoin('repeated', sameKey('repeated', 'staged', key))
    .select('staged.place')
    .whereRef('staged.place', '>', 'repeated.first');
  await ctx.db.deleteFrom(staged).where('place', 'in', later).execute();
}

/**
 * Reports new rows of a target whose identifier is a stored row's but for leading zeros. A file
 * that went through a spreadsheet has lost them, and would add every such row a second time.
 * Only rows that agree on the columns `alike` are compared, which an index has to find.
 */
export function checkZeros(ctx, { table, changes, key: [key] }, { column, alike }) {
  const bare = (row) => sql`ltrim(${sql.ref(`${row}.${key}`)}, '0')`;
  const pairs = ctx.db
    .selectFrom(`${changes} as staged`)
    .innerJoin(`${table} as stored`, sameKey('stored', 'staged', alike))
    .select([`staged.${key} as given`, `stored.${key} as known`])
    .where(isNew);
  const reason = ({ given, known }) =>
    `${quoted(given)} is stored as ${quoted(known)}, and would be added a second time. ` +
    'A spreadsheet drops leading zeros unless the column is formatted as text.';
  return check(ctx, pairs, [{ column, when: sql`${bare('staged')} = ${bare('stored')}`, reason }]);
}
