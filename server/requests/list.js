import { param } from '../db/prepared.js';

const showRequest = ({ id, type, contractId, payload, state, note, createdAt, closedAt }) => ({
  id,
  type,
  meterId: contractId,
  payload: JSON.parse(payload),
  state,
  note,
  createdAt,
  closedAt,
});

const requestsBy = ({ db }, user) =>
  db.selectFrom('requests').selectAll().where('userId', '=', user.id);

/** A user's requests, newest first. */
export async function requestsOf(ctx, user) {
  const rows = await requestsBy(ctx, user).orderBy('createdAt', 'desc').orderBy('id').execute();
  return rows.map(showRequest);
}

export async function findRequest(ctx, user, submissionKey) {
  const row = await requestsBy(ctx, user)
    .where('submissionKey', '=', submissionKey)
    .executeTakeFirst();
  return row && showRequest(row);
}

/** For a `contractFinder`: the id of the transfer that the user is waiting for, if any. */
export const openTransferColumns = ({ db }) => [
  db
    .selectFrom('requests')
    .select('requests.id')
    .whereRef('requests.contractId', '=', 'contracts.id')
    .where('requests.closedAt', 'is', null)
    .where('requests.userId', '=', param('userId'))
    .as('openTransferId'),
];
