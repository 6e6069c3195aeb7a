import { addIndex, belongsTo, mayBelongTo, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('guests')
    .addColumn('id', 'uuid', primary)
    .addColumn('contractId', 'uuid', belongsTo('contracts'))
    // An invitation ends with the link of the holder who made it.
    .addColumn('linkId', 'uuid', belongsTo('links'))
    .addColumn('inviteEmail', 'text', required)
    .addColumn('guestUserId', 'uuid', mayBelongTo('users'))
    // 'invited', 'active' or 'revoked'
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'guests', ['contractId', 'inviteEmail']).unique().execute();
  for (const column of ['guestUserId', 'inviteEmail', 'linkId']) {
    await addIndex(db, 'guests', [column]).execute();
  }
}
