import { addMonths } from '#rules/calendar.js';
import { UNIT_OF_KIND } from '#rules/meters.js';
import { fromThousandths } from '#rules/quantity.js';
import { groupBy } from '../groupBy.js';

const MONTHS = 60;

/** Adds up the rows of one month. A figure that any of them lacks is unknown, not zero. */
function showMonth(rows) {
  const total = (name) =>
    rows.some((row) => row[name] === null) ? null : rows.reduce((sum, row) => sum + row[name], 0);
  const entry = {
    month: rows[0].month,
    quality: rows.find(({ quality }) => quality !== 'actual')?.quality ?? 'actual',
  };
  for (const name of ['quantity', 'high', 'low', 'exported']) {
    if (total(name) !== null) entry[name] = fromThousandths(total(name));
  }
  if (total('costCents') !== null) entry.costCents = total('costCents');
  return entry;
}

/**
 * For each contract from `contractsOf`, `{ unit, entries }`. A holder's history runs on from
 * their own earlier contracts at the metering point; a guest sees the one contract.
 */
export async function consumptionOf({ db }, contracts) {
  if (contracts.length === 0) return new Map();
  const ids = contracts.map(({ id }) => id);
  const rows = await db
    .selectFrom('contracts as shown')
    .innerJoin('contracts as earlier', (join) =>
      join
        .onRef('earlier.customerId', '=', 'shown.customerId')
        .onRef('earlier.meteringPointId', '=', 'shown.meteringPointId')
        .onRef('earlier.startDate', '<=', 'shown.startDate'),
    )
    .innerJoin('consumption', 'consumption.contractId', 'earlier.id')
    .selectAll('consumption')
    .select('shown.id as shownId')
    .where('shown.id', 'in', ids)
    .orderBy('month')
    .execute();
  const rowsByContract = groupBy(rows, ({ shownId }) => shownId);

  const history = ({ id, role, kind }) => {
    const visible = (rowsByContract.get(id) ?? []).filter(
      ({ contractId }) => role === 'holder' || contractId === id,
    );
    const tooOld = visible.length > 0 && addMonths(visible.at(-1).month, -MONTHS);
    const recent = visible.filter(({ month }) => month > tooOld);
    const entries = [...groupBy(recent, ({ month }) => month).values()].map(showMonth);
    return [id, { unit: UNIT_OF_KIND[kind], entries }];
  };
  return new Map(contracts.map(history));
}
