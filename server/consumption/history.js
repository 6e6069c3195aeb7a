import { sql } from 'kysely';
import { addMonths } from '#rules/calendar.js';
import { UNIT_OF_KIND } from '#rules/meters.js';
import { fromThousandths } from '#rules/quantity.js';
import { packRows, unpackRows } from '../db/packed.js';
import { authorize, contractFinder, historyUpToContract } from '../meters/access.js';

const MONTHS = 60;
const QUANTITIES = ['quantity', 'high', 'low', 'exported'];
const FIGURES = [...QUANTITIES, 'costCents'];
const BEST_FIRST = ['actual', 'estimated', 'partial'];

export function monthColumns(ctx) {
  const months = historyUpToContract(ctx, 'consumption').orderBy('month');
  const fields = ['month', 'quality', ...FIGURES, ['isOwn', sql`earlier.id = contracts.id`]];
  return [packRows(ctx, months, fields).as('months')];
}

/** Two contracts' shares of one month. A figure that either lacks is unknown, not zero. */
function addUp(a, b) {
  const quality = BEST_FIRST.findLast((each) => each === a.quality || each === b.quality);
  const sum = (name) => [name, a[name] === null || b[name] === null ? null : a[name] + b[name]];
  return { month: a.month, quality, ...Object.fromEntries(FIGURES.map(sum)) };
}

function showMonth(row) {
  const entry = { month: row.month, quality: row.quality };
  for (const name of QUANTITIES) if (row[name] !== null) entry[name] = fromThousandths(row[name]);
  if (row.costCents !== null) entry.costCents = row.costCents;
  return entry;
}

/** `rows` are oldest first. */
function showMonths(rows) {
  const tooOld = rows.length > 0 && addMonths(rows.at(-1).month, -MONTHS);
  const months = [];
  for (const row of rows.filter(({ month }) => month > tooOld)) {
    months.push(months.at(-1)?.month === row.month ? addUp(months.pop(), row) : row);
  }
  return months.map(showMonth);
}

/** A holder's history runs on from their earlier contracts there; a guest sees the one contract. */
export function showConsumption({ role, kind, months }) {
  const visible = unpackRows(months).filter(({ isOwn }) => isOwn || role === 'holder');
  return { unit: UNIT_OF_KIND[kind], entries: showMonths(visible) };
}

const withMonths = contractFinder(monthColumns);

export const viewConsumption = async (ctx, user, contractId) =>
  showConsumption(await authorize(ctx, user, contractId, 'view', withMonths));
