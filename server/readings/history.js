import { fromThousandths } from '#rules/quantity.js';
import { lastAccepted } from '#rules/readings.js';
import { isAmong, prepared } from '../db/prepared.js';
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

const selectReadings = prepared((ctx) =>
  ctx.db
    .selectFrom('readings')
    .selectAll()
    .where(isAmong(ctx, 'contractId', 'contractIds'))
    .orderBy('readAt', 'desc')
    .orderBy('id'),
);

/** For each contract id, its readings, newest first. */
export async function readingsOf(ctx, contractIds) {
  const rows = await selectReadings(ctx, { contractIds });
  return groupBy(rows.map(showReading), ({ meterId }) => meterId);
}

export const readingsOfContract = async (ctx, id) => (await readingsOf(ctx, [id])).get(id) ?? [];

const RECENT_READINGS = 24;

/** What a phone keeps of one contract's readings: the newest, back to the last accepted ones. */
export function recentReadings(readings = []) {
  const needed = Object.values(lastAccepted(readings)).map((each) => readings.indexOf(each) + 1);
  const count = Math.max(RECENT_READINGS, ...needed);
  return { readings: readings.slice(0, count), hasOlderReadings: readings.length > count };
}
