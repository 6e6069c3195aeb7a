import { sql } from 'kysely';
import { MAX_WHOLE_DIGITS } from '#rules/meterValue.js';
import { toThousandths } from '#rules/quantity.js';
import { Fault } from '../problems.js';
import { identifier, optional } from '../read/cells.js';
import { moment } from '../read/dates.js';
import { quantity } from '../read/numbers.js';
import { applyChanges, countChanges, findChanges } from '../stage/changes.js';
import { check } from '../stage/checks.js';
import { newId } from '../stage/newId.js';
import { notForGas, UNKNOWN_CONTRACT, withContracts } from '../stage/references.js';

const TARGET = {
  table: 'readings',
  changes: 'changedReadings',
  key: ['contractId', 'day'],
  // What a customer sent on the same day is another reading, and stays.
  scope: sql`stored.source = 'import'`,
  inserted: ['id', 'meteringPointId', 'source', 'state'],
  updated: ['readAt', 'valueHigh', 'valueLow'],
};

export const readings = {
  staged: 'stagedReadings',
  key: ['contractNumber', 'day'],
  subject: 'contract and day',
  columns: {
    contractNumber: identifier,
    readAt: moment,
    valueHigh: quantity,
    valueLow: optional(quantity),
  },
  derived: { id: 'uuid', day: 'text' },

  complete(row, { inAYear }) {
    const { day, instant } = row.readAt;
    if (day > inAYear) throw new Fault('This is over a year ahead', { column: 'readAt' });
    for (const column of ['valueHigh', 'valueLow']) {
      if (row[column] >= toThousandths(10 ** MAX_WHOLE_DIGITS)) {
        throw new Fault(`A meter shows at most ${MAX_WHOLE_DIGITS} digits`, { column });
      }
    }
    Object.assign(row, { readAt: instant, id: newId(), day });
  },

  async plan(ctx) {
    const rows = await withContracts(ctx, this);
    await check(ctx, rows.select('contractNumber'), [UNKNOWN_CONTRACT, notForGas('valueLow')]);
    const wanted = rows
      .select(['staged.id', 'named.id as contractId', 'meteringPointId', 'day', ...TARGET.updated])
      .select([sql.lit('import').as('source'), sql.lit('accepted').as('state')]);
    await findChanges(ctx, TARGET, wanted);
    return countChanges(ctx, TARGET);
  },

  merge: (ctx) => applyChanges(ctx, TARGET),
};
