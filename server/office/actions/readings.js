import { sql } from 'kysely';
import { boolean } from 'yup';
import { REQUIRED } from '#rules/schemas/check.js';
import { line } from '#rules/schemas/fields.js';
import { lock } from '../../db/write.js';
import { showReading } from '../../readings/history.js';
import { notFound, Refusal } from '../../refusal.js';
import { choice, id } from '../fields.js';
import { listing } from '../listing.js';
import { tellAboutReading } from '../notices.js';

const ALREADY = {
  accepted: { en: 'This reading is already accepted', hr: 'Ovo je očitanje već prihvaćeno' },
  rejected: { en: 'This reading is already rejected', hr: 'Ovo je očitanje već odbijeno' },
};

const sentReadings = ({ db }) =>
  db
    .selectFrom('readings')
    .innerJoin('contracts', 'contracts.id', 'readings.contractId')
    .innerJoin('customers', 'customers.id', 'contracts.customerId')
    .innerJoin('meteringPoints', 'meteringPoints.id', 'readings.meteringPointId')
    .selectAll('readings')
    .select(['contracts.number as contractNumber', 'customers.number as customerNumber'])
    .select(['code as meterCode', 'kind'])
    // A literal, since only that lets the planner use the partial indexes.
    .where('source', '=', sql.lit('app'));

/** A rejection is final, but a reading that was accepted by mistake can still be rejected. */
async function decide(ctx, id, decision) {
  await lock(ctx, `reading ${id}`);
  const reading = await sentReadings(ctx).where('readings.id', '=', id).executeTakeFirst();
  if (!reading) throw notFound();
  if ([decision.state, 'rejected'].includes(reading.state)) {
    throw new Refusal(409, 'already_decided', ALREADY[reading.state]);
  }
  await ctx.db.updateTable('readings').set(decision).where('id', '=', id).execute();
  if (reading.userId) await tellAboutReading(ctx, { ...reading, ...decision });
  return { id, state: decision.state };
}

export const readingActions = [
  ...listing({
    name: 'readings',
    about: 'the readings that customers sent',
    table: 'readings',
    time: 'readAt',
    filters: {
      state: choice(['submitted', 'accepted', 'rejected'], 'only those in this state'),
      flagged: boolean().label('only those flagged for review'),
    },
    query: (ctx, { state, flagged }) =>
      sentReadings(ctx)
        .$if(Boolean(state), (query) => query.where('state', '=', state))
        .$if(flagged !== undefined, (query) => query.where('needsReview', '=', flagged)),
    show: (rows) => rows.map((row) => ({ ...row, ...showReading(row) })),
    columns: `id customerNumber contractNumber meterCode kind day readAt valueHigh valueLow state
      needsReview rejectReason photoFileId`,
  }),
  {
    command: 'readings accept <id>',
    route: 'POST /readings/:id/accept',
    summary: 'Accept a reading, and tell the customer',
    input: { id: id("the reading's id") },
    run: (ctx, { id }) => decide(ctx, id, { state: 'accepted' }),
  },
  {
    command: 'readings reject <id>',
    route: 'POST /readings/:id/reject',
    summary: 'Reject a reading, and tell the customer why',
    input: {
      id: id("the reading's id"),
      reason: line(300).required(REQUIRED).label('what the customer is told'),
    },
    run: (ctx, { id, reason }) => decide(ctx, id, { state: 'rejected', rejectReason: reason }),
  },
];
