import { sql } from 'kysely';
import { UNIT_OF_KIND } from '#rules/meters.js';
import { fromThousandths } from '#rules/quantity.js';
import { Fault } from '../problems.js';
import { identifier, oneOf, optional } from '../read/cells.js';
import { month } from '../read/dates.js';
import { money, quantity } from '../read/numbers.js';
import { applyChanges, countChanges, findChanges } from '../stage/changes.js';
import { check } from '../stage/checks.js';
import { notForGas, UNKNOWN_CONTRACT, withContracts } from '../stage/references.js';

const TARGET = {
  table: 'consumption',
  changes: 'changedConsumption',
  key: ['contractId', 'month'],
  updated: ['quantity', 'high', 'low', 'exported', 'costCents', 'quality'],
};

const WRONG_UNITS = Object.entries(UNIT_OF_KIND).map(([kind, unit]) => ({
  column: 'unit',
  when: sql`named.kind = ${sql.lit(kind)} and unit <> ${sql.lit(unit)}`,
  reason: (row) => `The contract is for ${kind}, which is measured in ${unit}, not ${row.unit}`,
}));

function checkSplit(row) {
  const { high, low } = row;
  if (high === null && low === null) return;
  const sum = (high ?? 0) + (low ?? 0);
  if (sum !== row.quantity) {
    const [parts, whole] = [sum, row.quantity].map(fromThousandths);
    throw new Fault(`high plus low is ${parts}, but quantity is ${whole}`, { column: 'quantity' });
  }
  // One register alone is no split.
  if (high === null || low === null) row.high = row.low = null;
}

export const consumption = {
  staged: 'stagedConsumption',
  key: ['contractNumber', 'month'],
  subject: 'contract and month',
  columns: {
    contractNumber: identifier,
    month,
    quantity,
    unit: optional(oneOf({ kWh: [], m3: ['Sm3'] })),
    high: optional(quantity),
    low: optional(quantity),
    exported: optional(quantity),
    cost: optional(money),
    quality: optional(
      oneOf({
        actual: ['stvarno', 'očitano'],
        estimated: ['procjena', 'procijenjeno'],
        partial: ['djelomično'],
      }),
    ),
  },

  complete(row, { inAYear }) {
    if (row.month > inAYear) throw new Fault('This is over a year ahead', { column: 'month' });
    checkSplit(row);
    row.quality ??= 'actual';
  },

  async plan(ctx) {
    const rows = await withContracts(ctx, this);
    await check(ctx, rows.select(['contractNumber', 'unit']), [
      UNKNOWN_CONTRACT,
      ...WRONG_UNITS,
      notForGas('low'),
      notForGas('exported'),
    ]);
    const wanted = rows
      .select(['named.id as contractId', 'month', 'quantity', 'high', 'low', 'exported'])
      .select(['cost as costCents', 'quality']);
    await findChanges(ctx, TARGET, wanted);
    return countChanges(ctx, TARGET);
  },

  merge: (ctx) => applyChanges(ctx, TARGET),
};
