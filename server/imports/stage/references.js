import { sql } from 'kysely';
import { quoted } from '../problems.js';
import { isNew } from './changes.js';
import { keep } from './tables.js';

/**
 * Answers a query of a kind's `staged` rows, each joined to what its `column` names, as `named`.
 * That is a row of `lookUp(numbers)`, or one that this import adds to `changes`.
 */
async function withNamed(ctx, kind, { column, lookUp, changes, columns }) {
  const { db } = ctx;
  const numbers = db.selectFrom(kind.staged).select(`${column} as wanted`).distinct().as('numbers');
  const stored = lookUp(db.selectFrom(numbers));
  const added = changes && db.selectFrom(changes).select(columns).where(isNew);
  await keep(ctx, 'named', added ? stored.unionAll(added) : stored);
  return db
    .selectFrom(`${kind.staged} as staged`)
    .leftJoin('named', 'named.number', `staged.${column}`);
}

export const withContracts = (ctx, kind) =>
  withNamed(ctx, kind, {
    column: 'contractNumber',
    columns: ['number', 'id', 'meteringPointId', 'kind'],
    changes: ctx.kinds.includes('contracts') && 'changedContracts',
    lookUp: (numbers) =>
      numbers
        .innerJoin('contracts', 'contracts.number', 'wanted')
        .innerJoin('meteringPoints', 'meteringPoints.id', 'meteringPointId')
        .select(['number', 'contracts.id', 'meteringPointId', 'kind']),
  });

export const withBills = (ctx, kind) =>
  withNamed(ctx, kind, {
    column: 'billNumber',
    columns: ['number', 'id'],
    changes: ctx.kinds.includes('bills') && 'changedBills',
    lookUp: (numbers) => numbers.innerJoin('bills', 'number', 'wanted').select(['number', 'id']),
  });

const unknown = (column, thing) => ({
  column,
  when: sql`named.id is null`,
  reason: (row) => `Unknown ${thing} ${quoted(row[column])}. Import it first, or along with this.`,
});

export const UNKNOWN_CONTRACT = unknown('contractNumber', 'contract');
export const UNKNOWN_BILL = unknown('billNumber', 'bill');

/** A rule against a figure that only an electricity meter has. */
export const notForGas = (column) => ({
  column,
  when: sql`named.kind = 'gas' and ${sql.ref(`staged.${column}`)} > 0`,
  reason: () => 'The contract is for gas, whose meter has no such register',
});
