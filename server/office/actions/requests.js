import { REQUIRED } from '#rules/schemas/check.js';
import { lock } from '../../db/write.js';
import { groupBy } from '../../groupBy.js';
import { notFound, Refusal } from '../../refusal.js';
import { COMPLETIONS } from '../completions.js';
import { choice, id, paragraphs } from '../fields.js';
import { listing } from '../listing.js';
import { tellAboutRequest } from '../notices.js';

const alreadyClosed = () =>
  new Refusal(409, 'already_closed', {
    en: 'This request is already closed',
    hr: 'Ovaj je zahtjev već zatvoren',
  });

const sentRequests = ({ db }, { state, type }) =>
  db
    .selectFrom('requests')
    .innerJoin('customers', 'customers.id', 'requests.customerId')
    .innerJoin('users', 'users.id', 'requests.userId')
    .leftJoin('contracts', 'contracts.id', 'requests.contractId')
    .leftJoin('meteringPoints', 'meteringPoints.id', 'contracts.meteringPointId')
    .selectAll('requests')
    .select(['customers.number as customerNumber', 'customers.fullName as customerName'])
    .select(['provenUserId', 'users.email as senderEmail'])
    .select(['contracts.number as contractNumber', 'code as meterCode'])
    .$if(Boolean(state), (query) => query.where('state', '=', state))
    .$if(Boolean(type), (query) => query.where('type', '=', type));

async function showRequests(rows, { db }) {
  const ids = rows.map(({ id }) => id);
  const files = await db
    .selectFrom('requestFiles')
    .selectAll()
    .where('requestId', 'in', ids)
    .orderBy('fileId')
    .execute();
  const filesOf = groupBy(files, ({ requestId }) => requestId);
  return rows.map((row) => ({
    ...JSON.parse(row.payload),
    ...row,
    senderIsProven: row.provenUserId === row.userId,
    fileIds: filesOf.get(row.id)?.map(({ fileId }) => fileId) ?? [],
  }));
}

async function move(ctx, state, { id, note }) {
  await lock(ctx, `request ${id}`);
  const request = await ctx.db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!request) throw notFound();
  if (request.closedAt) throw alreadyClosed();

  const closedAt = state === 'inReview' ? null : ctx.clock.now();
  const changes = { state, note: note || null, closedAt };
  const isRepeat = request.state === state && request.note === changes.note;
  if (isRepeat) return { id, state };

  const complete = state === 'completed' ? COMPLETIONS[request.type] : undefined;
  const outcome = await complete?.(ctx, request, JSON.parse(request.payload));
  await ctx.db.updateTable('requests').set(changes).where('id', '=', id).execute();
  await tellAboutRequest(ctx, { ...request, ...changes }, outcome);
  return { id, state };
}

const note = () => paragraphs(1000, 'what the customer is told');

const moving = (verb, state, summary, noteField = note()) => ({
  command: `requests ${verb} <id>`,
  route: `POST /requests/:id/${verb}`,
  summary,
  input: { id: id("the request's id"), note: noteField },
  run: (ctx, input) => move(ctx, state, input),
});

export const requestActions = [
  ...listing({
    name: 'requests',
    about: 'address changes and ownership transfers',
    table: 'requests',
    time: 'createdAt',
    filters: {
      state: choice(['submitted', 'inReview', 'completed', 'rejected'], 'only those in this state'),
      type: choice(Object.keys(COMPLETIONS), 'only those of this type'),
    },
    query: sentRequests,
    show: showRequests,
    columns: `id type state createdAt closedAt note customerNumber customerName senderEmail
      senderIsProven street houseNumber postcode city contractNumber meterCode newOwnerName
      newOwnerOib transferDate valueHigh valueLow fileIds`,
    typed: ['street', 'houseNumber', 'city', 'newOwnerName', 'newOwnerOib'],
  }),
  moving('review', 'inReview', 'Mark a request as in review, and tell the customer'),
  moving('complete', 'completed', 'Carry out a request, and tell the customer'),
  moving(
    'reject',
    'rejected',
    'Reject a request, and tell the customer why',
    note().required(REQUIRED),
  ),
];
