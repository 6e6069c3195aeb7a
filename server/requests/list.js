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
