import { fromThousandths } from '#rules/quantity.js';
import { groupBy } from '../groupBy.js';

export const showReading = (row) => ({
  id: row.id,
  meterId: row.contractId,
  readAt: row.readAt,
  day: row.day,
  source: row.source,
  valueHigh: fromThousandths(row.valueHigh),
  valueLow: row.valueLow === null ? null : fromThousandths(row.valueLow),
  state: row.state,
  needsReview: row.needsReview,
  rejectReason: row.rejectReason,
});

/** For each contract id, its readings, newest first. */
export async function readingsOf({ db }, contractIds) {
  if (contractIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('readings')
    .selectAll()
    .where('contractId', 'in', contractIds)
    .orderBy('readAt', 'desc')
    .orderBy('id')
    .execute();
  return groupBy(rows.map(showReading), ({ meterId }) => meterId);
}

const RECENT_READINGS = 24;

/** What a phone keeps of one contract's readings. */
export const recentReadings = (readings = []) => ({
  readings: readings.slice(0, RECENT_READINGS),
  hasOlderReadings: readings.length > RECENT_READINGS,
});
