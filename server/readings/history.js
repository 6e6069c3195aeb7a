import { sql } from 'kysely';
import { fromThousandths } from '#rules/quantity.js';
import { lastAccepted } from '#rules/readings.js';
import { packRows, unpackRows } from '../db/packed.js';
import { authorize, contractFinder, historyUpToContract } from '../meters/access.js';

export const showReading = (row) => ({
  id: row.id,
  meterId: row.contractId,
  readAt: row.readAt,
  day: row.day,
  source: row.source,
  valueHigh: fromThousandths(row.valueHigh),
  valueLow: row.valueLow === null ? null : fromThousandths(row.valueLow),
  state: row.state,
  needsReview: Boolean(row.needsReview),
  rejectReason: row.rejectReason,
});

const FIELDS = [
  ...['contractId', 'readAt', 'day', 'source', 'valueHigh', 'valueLow'],
  ...['state', 'needsReview', 'rejectReason'],
  ['id', sql.ref('readings.id')],
];

export function readingColumns(ctx) {
  const readings = historyUpToContract(ctx, 'readings')
    .orderBy('readAt', 'desc')
    .orderBy('readings.id');
  return [packRows(ctx, readings, FIELDS).as('readings')];
}

/** Newest first. The dial runs on when a contract is renewed, and so does a holder's history. */
const showReadings = ({ role, readings }) =>
  role === 'holder' ? unpackRows(readings).map(showReading) : [];

const withReadings = contractFinder(readingColumns);

/** `authorize`, answering `{ contract, readings }`. */
export async function authorizeWithReadings(ctx, user, contractId, action) {
  const contract = await authorize(ctx, user, contractId, action, withReadings);
  return { contract, readings: showReadings(contract) };
}

const RECENT_READINGS = 24;

/** What a phone keeps of a contract's readings: the newest, back to the last accepted ones. */
export function recentReadings(contract) {
  const readings = showReadings(contract);
  const needed = Object.values(lastAccepted(readings)).map((each) => readings.indexOf(each) + 1);
  const count = Math.max(RECENT_READINGS, ...needed);
  return { readings: readings.slice(0, count), hasOlderReadings: readings.length > count };
}
